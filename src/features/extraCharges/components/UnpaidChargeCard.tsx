import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {UnpaidCharge} from '../../../services/api';
import {Avatar, Card, Row, Text} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {spacing} from '../../../theme';
import {summarizeLines} from '../utils/extraCharges.utils';
import {ChargeStatusBadge} from './ChargeStatusBadge';

interface UnpaidChargeCardProps {
  extraCharge: UnpaidCharge;
  onPress: () => void;
}

export function UnpaidChargeCard({
  extraCharge,
  onPress,
}: UnpaidChargeCardProps) {
  const {customerName, reference, createdAt, total} = extraCharge;
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormatters();

  return (
    <Card onPress={onPress}>
      <Row
        leading={<Avatar name={customerName} />}
        title={customerName || t('common.deletedAccount')}
        subtitle={joinDetails(reference, formatDate(createdAt))}
        numberOfLines={2}
        trailing={<Text variant="heading">{formatMoney(total)}</Text>}
      />
      <View style={styles.summary}>
        <Text variant="caption" numberOfLines={2} style={styles.lines}>
          {summarizeLines(extraCharge)}
        </Text>
        <ChargeStatusBadge extraCharge={extraCharge} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1},
});
