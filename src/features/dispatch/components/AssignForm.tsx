import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ServiceRequestDetail} from '../../../services/api';
import {
  ContentSkeleton,
  Notice,
  QueryView,
  Screen,
  SectionHeader,
  SubmitButton,
} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {getFirstName} from '../../../shared/utils/text.utils';
import type {AssignmentState} from '../hooks/useAssignEngineer';
import {useEngineerRanking} from '../hooks/useAssignments';
import {findBestFit} from '../utils/ranking.utils';
import {EngineerPicker} from './EngineerPicker';
import {JobSummaryCard} from './JobSummaryCard';

interface AssignFormProps {
  job: ServiceRequestDetail;
  header: ReactNode;
  assignment: AssignmentState;
}

export function AssignForm({job, header, assignment}: AssignFormProps) {
  const {t} = useTranslation();
  const {currentDate} = useFirmConfig();
  const rankingQuery = useEngineerRanking(job.id);
  const {assignEngineer, isAssigned, isPending, error} = assignment;
  const [chosenId, setChosenId] = useState<string>();
  const [initialEngineerId] = useState(job.engineerId);
  const isAssignedElsewhere =
    job.engineerId !== initialEngineerId && !isAssigned;
  const engineers = rankingQuery.data?.engineers ?? [];
  // A default would let one tap undo a colleague's assignment.
  const defaultEngineer = isAssignedElsewhere
    ? undefined
    : findBestFit(engineers);
  const selected = chosenId
    ? engineers.find(({id}) => id === chosenId)
    : defaultEngineer;
  const labelKey = job.canReassign
    ? 'dispatch.assign.reassignTo'
    : 'dispatch.assign.assignTo';

  function handleSubmit() {
    if (selected) {
      // Retry must send the same engineer, although the failure refetches the ranking.
      setChosenId(selected.id);
      assignEngineer(selected);
    }
  }

  return (
    <Screen
      header={header}
      onRefresh={rankingQuery.refetch}
      footer={
        <SubmitButton
          label={
            selected
              ? t(labelKey, {name: getFirstName(selected.name)})
              : t('dispatch.assign.choose')
          }
          onPress={handleSubmit}
          isDisabled={!selected}
          isLoading={isPending}
          error={error}
        />
      }>
      <JobSummaryCard job={job} />
      {isAssignedElsewhere && (
        <Notice
          tone="warning"
          message={t('dispatch.assign.assignedElsewhere', {
            name: job.engineerName,
          })}
        />
      )}
      {job.date < currentDate && job.canReschedule && (
        <Notice tone="warning" message={t('dispatch.assign.overdue')} />
      )}
      <SectionHeader title={t('dispatch.assign.engineers')} />
      <QueryView
        isCompact
        query={rankingQuery}
        skeleton={<ContentSkeleton layout="cards" count={3} />}>
        {ranking => (
          <EngineerPicker
            ranking={ranking}
            selectedId={selected?.id}
            onSelect={setChosenId}
          />
        )}
      </QueryView>
    </Screen>
  );
}
