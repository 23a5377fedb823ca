import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ContractRead} from '../../../services/api';
import {
  Avatar,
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

interface ContractCardProps {
  contract: ContractRead;
  /** For a list that spans customers. */
  hasCustomerName?: boolean;
}

/** Opens the contract when pressed. */
export function ContractCard({contract, hasCustomerName}: ContractCardProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDateRange} = useFormatters();
  const {id, status, visitsUsed, visitsIncluded, isVisitDue, isEnding} =
    contract;
  const usageText = t('contracts.visitsUsed', {
    used: visitsUsed,
    count: visitsIncluded,
  });

  return (
    <Card
      onPress={() => navigation.navigate('ContractDetail', {contractId: id})}>
      <Row
        leading={
          hasCustomerName ? (
            <Avatar name={contract.customerName} />
          ) : (
            <IconTile
              icon="shield-checkmark-outline"
              tone={status === 'active' ? 'info' : 'neutral'}
            />
          )
        }
        title={
          hasCustomerName
            ? contract.customerName || t('common.deletedAccount')
            : t('contracts.name')
        }
        subtitle={t('common.unitCount', {count: contract.unitIds.length})}
        numberOfLines={2}
        trailing={<ContractStatusBadge contract={contract} />}
      />
      <SegmentedProgress
        current={visitsUsed}
        total={visitsIncluded}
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
