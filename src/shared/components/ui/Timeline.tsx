import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createStyleHook, radius, spacing, typography} from '../../../theme';
import {useFontScale} from '../../hooks/useFontScale';
import {Icon} from './Icon';
import {Text} from './Text';

const MARKER_SIZE = 18;

export interface TimelineStep {
  title: string;
  state: 'done' | 'current' | 'upcoming' | 'cancelled';
  time?: string;
  description?: string;
}

interface TimelineProps {
  steps: readonly TimelineStep[];
}

export function Timeline({steps}: TimelineProps) {
  return (
    <View>
      {steps.map((step, index) => (
        <TimelineRow
          key={index}
          {...step}
          isLast={index === steps.length - 1}
        />
      ))}
    </View>
  );
}

function TimelineRow({
  title,
  state,
  time,
  description,
  isLast,
}: TimelineStep & {isLast: boolean}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const lineHeight = typography.body.lineHeight * useFontScale();

  return (
    <View accessible style={styles.row}>
      <View
        style={[styles.track, {paddingTop: (lineHeight - MARKER_SIZE) / 2}]}>
        <View
          role="img"
          aria-label={t(`common.timeline.${state}`)}
          style={[styles.marker, styles[state]]}>
          {state === 'done' && (
            <Icon name="checkmark-sharp" size={12} color="onPrimary" />
          )}
          {state === 'cancelled' && (
            <Icon name="close-sharp" size={12} color="onPrimary" />
          )}
          {state === 'current' && <View style={styles.dot} />}
        </View>
        {!isLast && (
          <View style={[styles.connector, state === 'done' && styles.done]} />
        )}
      </View>
      <View style={[styles.text, !isLast && styles.spaced]}>
        <View style={styles.titleLine}>
          <Text
            variant={
              state === 'current' || state === 'cancelled'
                ? 'bodyStrong'
                : 'body'
            }
            color={state === 'upcoming' ? 'secondaryText' : 'text'}>
            {title}
          </Text>
          {time ? <Text variant="caption">{time}</Text> : null}
        </View>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.md},
    track: {alignItems: 'center', gap: 2},
    marker: {
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
    },
    done: {backgroundColor: colors.primary},
    cancelled: {backgroundColor: colors.danger},
    current: {borderWidth: 2, borderColor: colors.primary},
    upcoming: {borderWidth: 2, borderColor: colors.border},
    dot: {
      width: 10,
      height: 10,
      borderRadius: radius.full,
      backgroundColor: colors.primary,
    },
    connector: {flex: 1, width: 2, backgroundColor: colors.border},
    text: {flex: 1},
    spaced: {paddingBottom: 14},
    titleLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
  }),
);
