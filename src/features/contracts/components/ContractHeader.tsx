import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ContractRead} from '../../../services/api';
import {BackHeader, Text} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {spacing} from '../../../theme';
import {ContractStatusBadge} from './ContractStatusBadge';
import {UsageRing} from './UsageRing';

interface ContractHeaderProps {
  contract: ContractRead;
}

export function ContractHeader({contract}: ContractHeaderProps) {
  const {t} = useTranslation();
  const {formatDateRange} = useFormatters();
  const {visitsUsed, visitsIncluded, openVisitCount} = contract;

  return (
    <BackHeader
      variant="brand"
      title={t('contracts.name')}
      accessory={<ContractStatusBadge contract={contract} />}>
      <View style={styles.summary}>
        <View style={styles.text}>
          <Text variant="display" color="onHeader">
            {t('contracts.visitsUsed', {
              used: visitsUsed,
              count: visitsIncluded,
            })}
          </Text>
          <Text variant="caption" color="onHeaderSecondary">
            {joinDetails(
              formatDateRange(contract.startDate, contract.endDate),
              openVisitCount > 0 &&
                t('contracts.scheduledCount', {count: openVisitCount}),
            )}
          </Text>
        </View>
        <UsageRing usedCount={visitsUsed} totalCount={visitsIncluded} />
      </View>
    </BackHeader>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
  text: {flex: 1},
});
