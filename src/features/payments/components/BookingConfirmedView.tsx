import {useTranslation} from 'react-i18next';
import type {RequestStatus, ServiceRequestDetail} from '../../../services/api';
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

// The screen can stay open while the request advances.
const STEP_INDEXES: Partial<Record<RequestStatus, number>> = {
  assigned: 1,
  on_the_way: 1,
  in_progress: 2,
  completed: 3,
};

function getStepState(
  index: number,
  currentIndex: number,
): TimelineStep['state'] {
  if (index === currentIndex) {
    return 'current';
  }
  return index < currentIndex ? 'done' : 'upcoming';
}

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
  const steps = [
    t(`payments.booked.${audience}.assign`),
    t('payments.booked.travel'),
    t('payments.booked.report'),
  ].map((title, index) => ({
    title,
    state: getStepState(index, STEP_INDEXES[serviceRequest.status] ?? 0),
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
