import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ContractRead} from '../../../services/api';
import {IconTile, SubmitButton, Text} from '../../../shared/components';
import {spacing} from '../../../theme';
import {useNextVisitText} from '../hooks/useNextVisitText';

interface DueVisitSummaryProps {
  contract: ContractRead;
}

/** For a brand header. */
export function DueVisitSummary({contract}: DueVisitSummaryProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const nextVisitText = useNextVisitText(contract);

  return (
    <>
      <View accessible style={styles.row}>
        <IconTile icon="time-outline" tone="warning" />
        <View style={styles.text}>
          <Text variant="heading" color="onHeader">
            {t('contracts.visitDue')}
          </Text>
          <Text variant="caption" color="onHeaderSecondary">
            {nextVisitText}
          </Text>
        </View>
      </View>
      <SubmitButton
        variant="inverse"
        icon="calendar-outline"
        label={t('contracts.schedule.title')}
        onPress={() =>
          navigation.navigate('ScheduleVisit', {contractId: contract.id})
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  text: {flex: 1},
});
