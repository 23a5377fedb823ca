import {useTranslation} from 'react-i18next';
import type {ServiceRequestDetail} from '../../../services/api';
import {
  Card,
  IconTile,
  ListCard,
  Row,
  Screen,
  SectionHeader,
  SuccessHero,
  Timeline,
  type TimelineStep,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {useCurrentUser} from '../../auth';
import {useServiceTitle} from '../../serviceTypes';
import {calculateAmountDue} from '../utils/amounts.utils';
import {AddressRow} from './AddressRow';
import {ViewRequestButton} from './ViewRequestButton';

const STEP_NAMES = ['assign', 'travel', 'report'] as const;

interface BookingConfirmedViewProps {
  serviceRequest: ServiceRequestDetail;
}

export function BookingConfirmedView({
  serviceRequest,
}: BookingConfirmedViewProps) {
  const {id, reference, total, property} = serviceRequest;
  const {t} = useTranslation();
  const {formatMoney, formatSlot} = useFormatters();
  const serviceTitle = useServiceTitle(serviceRequest);
  const audience = useCurrentUser().role === 'customer' ? 'customer' : 'staff';
  const steps = STEP_NAMES.map<TimelineStep>((name, index) => ({
    title: t(`payments.booked.${audience}.${name}`),
    state: index === 0 ? 'current' : 'upcoming',
  }));

  function describePayment(): string {
    if (serviceRequest.isPaidOnSite) {
      return t('payments.booked.payOnSite', {
        amount: formatMoney(calculateAmountDue(serviceRequest)),
      });
    }
    return total > 0
      ? t('payments.amountPaid', {amount: formatMoney(total)})
      : t('payments.booked.nothingToPay');
  }

  return (
    <Screen
      header={
        <SuccessHero
          title={t(`payments.booked.${audience}.title`)}
          subtitle={joinDetails(describePayment(), reference)}
        />
      }
      footer={<ViewRequestButton requestId={id} />}>
      <ListCard>
        <Row
          leading={<IconTile icon="calendar-outline" tone="info" />}
          title={formatSlot(serviceRequest)}
          subtitle={serviceTitle}
        />
        <AddressRow property={property} />
      </ListCard>
      <SectionHeader title={t('payments.booked.nextSteps')} />
      <Card>
        <Timeline steps={steps} />
      </Card>
    </Screen>
  );
}
