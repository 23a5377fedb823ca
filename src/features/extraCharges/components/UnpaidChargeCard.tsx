import {useTranslation} from 'react-i18next';
import type {UnpaidCharge} from '../../../services/api';
import {Avatar, Card, Row, Text, WrappingRow} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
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
      <WrappingRow trailing={<ChargeStatusBadge extraCharge={extraCharge} />}>
        <Text variant="caption" numberOfLines={2}>
          {summarizeLines(extraCharge)}
        </Text>
      </WrappingRow>
    </Card>
  );
}
