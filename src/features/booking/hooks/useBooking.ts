import {useFieldSchemas} from '../../../shared/hooks/useFieldSchemas';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useContracts} from '../../contracts';
import {useQuote} from '../../serviceTypes';
import {useBookableSlots} from '../../slots';
import type {BookingCatalog, BookingScope} from '../booking.types';
import {findCoveringContract} from '../utils/contract.utils';
import {resolveSelection} from '../utils/draft.utils';
import {useBookingDraft} from './useBookingDraft';

export const DESCRIPTION_LENGTH = {min: 10, max: 1000};

export type Booking = ReturnType<typeof useBooking>;

/** The draft, and everything that the steps derive from it. */
export function useBooking(scope: BookingScope, catalog: BookingCatalog) {
  const {currentDate} = useFirmConfig();
  const descriptionSchema = useFieldSchemas().requiredText(DESCRIPTION_LENGTH);
  const draftState = useBookingDraft(scope);
  const {draft} = draftState;
  const selection = resolveSelection(draft, catalog, scope.isFollowUp);
  const {serviceType, unitIds} = selection;

  const slotsQuery = useBookableSlots({});
  const slot = slotsQuery.data?.find(({id}) => id === draft.slotId);

  const contracts = useContracts({customerId: scope.ownerId}).data ?? [];
  const contract = scope.isFollowUp
    ? undefined
    : findCoveringContract(contracts, unitIds, slot?.date ?? currentDate);
  const canUseContract = Boolean(contract && serviceType?.visitCharge);

  const quoteBody =
    serviceType && unitIds.length > 0
      ? {
          serviceTypeId: serviceType.id,
          unitIds,
          contractId:
            canUseContract && draft.isContractUsed ? contract?.id : undefined,
          followUpOfId: scope.isFollowUp ? scope.source?.id : undefined,
        }
      : undefined;
  const quoteQuery = useQuote(quoteBody);

  return {
    ...draftState,
    ...selection,
    scope,
    isForCaller: scope.ownerId !== undefined,
    isFree: scope.isFollowUp || quoteQuery.data?.total === 0,
    properties: catalog.properties,
    descriptionError: descriptionSchema.safeParse(draft.description).error
      ?.issues[0].message,
    slotsQuery,
    slot,
    contract,
    canUseContract,
    quoteBody,
    quoteQuery,
  };
}
