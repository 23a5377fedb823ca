import type {UnpaidCharge} from '../../../services/api';
import {Avatar, Card, Note, Row, Text} from '../../../shared/components';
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
  const {formatDate, formatMoney} = useFormatters();

  return (
    <Card onPress={onPress}>
      <Row
        leading={<Avatar name={customerName} />}
        title={customerName}
        subtitle={joinDetails(reference, formatDate(createdAt))}
        trailing={<Text variant="heading">{formatMoney(total)}</Text>}
      />
      <Note
        icon="construct-outline"
        text={summarizeLines(extraCharge)}
        trailing={<ChargeStatusBadge extraCharge={extraCharge} />}
      />
    </Card>
  );
}
