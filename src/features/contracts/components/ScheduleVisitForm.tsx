import {useTranslation} from 'react-i18next';
import type {ContractDetail, ServiceTypeRead} from '../../../services/api';
import {
  BackHeader,
  FormTextField,
  Note,
  QueryView,
  Screen,
  SectionHeader,
  SubmitButton,
} from '../../../shared/components';
import {useDisclosure} from '../../../shared/hooks/useDisclosure';
import {useStackNavigation} from '../../../shared/navigation';
import {useCurrentUser} from '../../auth';
import {PriceBreakdown} from '../../payments';
import {useServiceName} from '../../serviceTypes';
import {SlotPickerSheet} from '../../slots';
import {MAX_NOTE_LENGTH, useVisitBooking} from '../hooks/useVisitBooking';
import {useVisitSelection} from '../hooks/useVisitSelection';
import {ContractCustomerCard} from './ContractCustomerCard';
import {VisitUnitsSection} from './VisitUnitsSection';

interface ScheduleVisitFormProps {
  contract: ContractDetail;
  serviceType: ServiceTypeRead;
}

export function ScheduleVisitForm({
  contract,
  serviceType,
}: ScheduleVisitFormProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const getServiceName = useServiceName();
  const {role} = useCurrentUser();
  const slotSheet = useDisclosure();
  const selection = useVisitSelection(contract);
  const {form, quoteQuery, mutation, bookSlot} = useVisitBooking(
    {
      contractId: contract.id,
      serviceTypeId: serviceType.id,
      unitIds: selection.unitIds,
    },
    requestId => {
      slotSheet.close();
      navigation.replace('BookingConfirmed', {requestId});
    },
  );

  return (
    <Screen
      header={<BackHeader title={t('contracts.schedule.title')} />}
      footer={
        <SubmitButton
          icon="calendar-outline"
          label={t('contracts.schedule.chooseSlot')}
          isDisabled={!quoteQuery.data}
          onPress={form.handleSubmit(slotSheet.open)}
        />
      }>
      {role !== 'customer' && (
        <ContractCustomerCard name={contract.customerName} />
      )}
      <VisitUnitsSection selection={selection} />
      {selection.unitIds.length > 0 && (
        <>
          <SectionHeader title={t('contracts.schedule.price')} />
          <QueryView query={quoteQuery} isCompact>
            {quote => (
              <PriceBreakdown
                lines={quote.priceLines}
                total={quote.total}
                serviceName={getServiceName(serviceType)}
              />
            )}
          </QueryView>
          <Note
            icon="shield-checkmark-outline"
            text={t('contracts.schedule.included', {
              number: Math.min(
                contract.visitsUsed + contract.openVisitCount + 1,
                contract.visitsIncluded,
              ),
              total: contract.visitsIncluded,
            })}
          />
          <FormTextField
            control={form.control}
            name="note"
            label={t('contracts.schedule.note')}
            placeholder={t('contracts.schedule.notePlaceholder')}
            characterLimit={MAX_NOTE_LENGTH}
            isOptional
            multiline
          />
        </>
      )}
      <SlotPickerSheet
        title={t('contracts.schedule.chooseSlot')}
        isOpen={slotSheet.isOpen}
        onClose={slotSheet.close}
        minDate={contract.startDate}
        maxDate={contract.endDate}
        confirmLabel={t('contracts.schedule.confirm')}
        onConfirm={bookSlot}
        isLoading={mutation.isPending}
        error={mutation.error}
      />
    </Screen>
  );
}
