import {useTranslation} from 'react-i18next';
import {
  Card,
  Note,
  Notice,
  QueryView,
  SectionHeader,
  SelectionRow,
} from '../../../shared/components';
import {PriceBreakdown} from '../../payments';
import {useServiceName} from '../../serviceTypes';
import type {Booking} from '../hooks/useBooking';
import {countRemainingVisits} from '../utils/contract.utils';

interface PriceSectionProps {
  booking: Booking;
}

export function PriceSection({booking}: PriceSectionProps) {
  const {t} = useTranslation();
  const getServiceName = useServiceName();
  const {draft, serviceType, contract, canUseContract, isFree} = booking;

  return (
    <>
      <SectionHeader title={t('payments.price')} />
      {contract && canUseContract && (
        <Card>
          <SelectionRow
            role="switch"
            icon="shield-checkmark-outline"
            title={t('booking.contract.use')}
            subtitle={t('booking.contract.useHint', {
              count: countRemainingVisits(contract),
            })}
            isSelected={draft.isContractUsed}
            onPress={() =>
              booking.updateDraft({isContractUsed: !draft.isContractUsed})
            }
          />
        </Card>
      )}
      <QueryView query={booking.quoteQuery} isCompact>
        {({priceLines, total}) =>
          booking.scope.isFollowUp ? (
            <Notice
              tone="success"
              icon="checkmark-circle-outline"
              message={t('requests.followUp.free')}
            />
          ) : (
            <PriceBreakdown
              lines={priceLines}
              total={total}
              serviceName={serviceType && getServiceName(serviceType)}
            />
          )
        }
      </QueryView>
      <Note
        icon="build-outline"
        text={t(
          `booking.schedule.${booking.isForCaller ? 'officePartsNote' : 'partsNote'}`,
        )}
      />
      {!isFree && !booking.isForCaller && (
        <Note icon="refresh-outline" text={t('booking.schedule.refundNote')} />
      )}
    </>
  );
}
