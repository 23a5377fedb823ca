import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Grid, Text} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {createStyleHook} from '../../../theme';

interface EngineerSlotsProps {
  startTimes: string[];
  bookedStartTimes: string[];
}

/** Five times fit on one line of a small phone, unless one of them has minutes. */
function getColumnCount(startTimes: string[]): number {
  const hasMinutes = startTimes.some(time => !time.endsWith(':00'));
  return startTimes.length === 5 && !hasMinutes ? 5 : 4;
}

export function EngineerSlots({
  startTimes,
  bookedStartTimes,
}: EngineerSlotsProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatTime} = useFormatters();

  return (
    <Grid columnCount={getColumnCount(startTimes)}>
      {startTimes.map(startTime => {
        const state = bookedStartTimes.includes(startTime) ? 'booked' : 'free';
        const time = formatTime(startTime);
        return (
          <View
            key={startTime}
            role="img"
            aria-label={t(`dispatch.fit.slot.${state}`, {time})}
            style={[styles.slot, styles[state]]}>
            <Text
              variant="badge"
              color={state === 'booked' ? 'onHeader' : 'secondaryText'}>
              {time}
            </Text>
          </View>
        );
      })}
    </Grid>
  );
}

const useStyles = createStyleHook(({colors, isDark}) =>
  StyleSheet.create({
    slot: {
      flexGrow: 1,
      alignItems: 'center',
      padding: 2,
      borderWidth: 1,
      borderRadius: 6,
    },
    free: {borderStyle: 'dashed', borderColor: colors.controlBorder},
    booked: {
      borderColor: isDark ? colors.primary : colors.header,
      backgroundColor: isDark ? colors.primaryMuted : colors.header,
    },
  }),
);
