import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ContractRead} from '../../../services/api';
import {
  Card,
  IconTile,
  Note,
  Row,
  SegmentedProgress,
  Text,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {spacing} from '../../../theme';
import {ContractStatusBadge} from './ContractStatusBadge';

const MAX_SEGMENT_COUNT = 12;

interface ContractCardProps {
  contract: ContractRead;
  /** Defaults to "Maintenance contract". */
  title?: string;
}

/** Opens the contract when pressed. */
export function ContractCard({contract, title}: ContractCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDateRange} = useFormatters();
  const {id, status, visitsUsed, visitsIncluded, isVisitDue, isEnding} =
    contract;
  const segmentCount = Math.min(visitsIncluded, MAX_SEGMENT_COUNT);
  const usageText = t('contracts.visitsUsed', {
    used: visitsUsed,
    count: visitsIncluded,
  });

  return (
    <Card
      onPress={() => navigation.navigate('ContractDetail', {contractId: id})}>
      <Row
        leading={
          <IconTile
            icon="shield-checkmark-outline"
            tone={status === 'active' ? 'info' : 'neutral'}
          />
        }
        title={title ?? t('contracts.name')}
        subtitle={t('common.unitCount', {count: contract.unitIds.length})}
        trailing={<ContractStatusBadge contract={contract} />}
      />
      <SegmentedProgress
        current={Math.floor((visitsUsed * segmentCount) / visitsIncluded)}
        total={segmentCount}
        accessibilityLabel={usageText}
      />
      <View style={styles.usage}>
        <Text variant="label">
          {joinDetails(
            usageText,
            contract.openVisitCount > 0 &&
              t('contracts.scheduledCount', {count: contract.openVisitCount}),
          )}
        </Text>
        {(isEnding || isVisitDue) && (
          <Text variant="captionStrong" color="warning">
            {t(`contracts.filters.${isEnding ? 'ending' : 'due'}`)}
          </Text>
        )}
      </View>
      <Note
        icon="calendar-outline"
        text={formatDateRange(contract.startDate, contract.endDate)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  usage: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
