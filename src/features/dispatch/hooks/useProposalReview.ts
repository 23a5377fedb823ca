import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  Assignment,
  AssignmentBatchResult,
  ProposedAssignment,
} from '../../../services/api';
import {useToast} from '../../../shared/hooks/useToast';
import {useApplyAssignments, useAssignmentProposal} from './useAssignments';

/** The id of the engineer that the dispatcher accepted, or null for an excluded job. */
type Choice = string | null;

function buildAssignment({job, engineer}: ProposedAssignment): Assignment {
  return {
    requestId: job.id,
    engineerId: engineer.id,
    expectedSlotId: job.slotId,
    expectedEngineerId: job.engineerId,
    canOverlap: engineer.isBusy,
  };
}

export function useProposalReview(date: string) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const query = useAssignmentProposal(date);
  const mutation = useApplyAssignments();
  const [choicesByJobId, setChoicesByJobId] = useState<Record<string, Choice>>(
    {},
  );
  const selectedItems = query.data?.assignments.filter(isSelected) ?? [];

  function isSelected({job, engineer}: ProposedAssignment): boolean {
    const choice = choicesByJobId[job.id];
    // A refetch can propose another engineer, whose double booking nobody has accepted.
    return engineer.isBusy ? choice === engineer.id : choice !== null;
  }

  function toggleItem(item: ProposedAssignment) {
    const choice = isSelected(item) ? null : item.engineer.id;
    setChoicesByJobId({...choicesByJobId, [item.job.id]: choice});
  }

  function handleResult({
    assignedCount,
    skippedRequestIds,
  }: AssignmentBatchResult) {
    if (assignedCount > 0) {
      showToast(t('dispatch.autoAssign.assigned', {count: assignedCount}));
    }
    if (skippedRequestIds.length > 0 || query.data?.hasRemainingJobs) {
      query.refetch();
    } else {
      navigation.goBack();
    }
  }

  function confirmSelection() {
    const body = {assignments: selectedItems.map(buildAssignment)};
    mutation.mutate({body}, {onSuccess: handleResult});
  }

  return {
    query,
    isSelected,
    toggleItem,
    confirmSelection,
    selectedCount: selectedItems.length,
    skippedCount: mutation.data?.skippedRequestIds.length ?? 0,
    isPending: mutation.isPending || query.isFetching,
    error: mutation.error,
  };
}
