import {useMutation, useQuery} from '@tanstack/react-query';
import {
  closeDateMutation,
  createSlot,
  deleteSlotMutation,
  getSlotTemplateOptions,
  listClosedDates,
  listClosedDatesQueryKey,
  listSlots,
  listSlotsQueryKey,
  reopenDateMutation,
  saveSlotTemplateMutation,
  updateSlot,
  type ListSlotsData,
  type SlotCreate,
} from '../../../services/api';
import {useAllPagesQuery} from '../../../shared/hooks/useAllPagesQuery';

const MUTATION_META = {invalidates: ['slots', 'dispatch', 'reports']} as const;

export interface DateBounds {
  minDate?: string;
  maxDate?: string;
}

/** Without `query`, returns every slot from today on. */
export function useSlots(query?: ListSlotsData['query'], isEnabled = true) {
  return useAllPagesQuery({
    queryKey: listSlotsQueryKey({query}),
    fetchPage: cursor => listSlots({query: {...query, cursor}}),
    enabled: isEnabled,
  });
}

export function useBookableSlots(
  {minDate, maxDate}: DateBounds,
  isEnabled = true,
) {
  return useSlots(
    {isBookable: true, fromDate: minDate, toDate: maxDate},
    isEnabled,
  );
}

/** Creates a slot, or updates the one with `id`. */
export function useSaveSlot(id?: string) {
  return useMutation({
    mutationFn: (body: SlotCreate) =>
      id ? updateSlot({path: {id}, body}) : createSlot({body}),
    meta: MUTATION_META,
  });
}

export function useDeleteSlot() {
  return useMutation({...deleteSlotMutation(), meta: MUTATION_META});
}

export function useSlotTemplate() {
  return useQuery(getSlotTemplateOptions());
}

export function useSaveSlotTemplate() {
  return useMutation({...saveSlotTemplateMutation(), meta: MUTATION_META});
}

export function useClosedDates() {
  return useAllPagesQuery({
    queryKey: listClosedDatesQueryKey(),
    fetchPage: cursor => listClosedDates({query: {cursor}}),
  });
}

export function useCloseDate() {
  return useMutation({...closeDateMutation(), meta: MUTATION_META});
}

export function useReopenDate() {
  return useMutation({...reopenDateMutation(), meta: MUTATION_META});
}
