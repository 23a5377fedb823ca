import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {EngineerRead, ServiceRequestDetail} from '../../../services/api';
import {useToast} from '../../../shared/hooks/useToast';
import {useChangeStatus, useReassignRequest} from '../../requests';

export type AssignmentState = ReturnType<typeof useAssignEngineer>;

/** Assigns a pending job or reassigns an open one, then leaves the screen. */
export function useAssignEngineer(job: ServiceRequestDetail) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const changeStatus = useChangeStatus();
  const reassign = useReassignRequest();
  const [submittedEngineer, setSubmittedEngineer] = useState<EngineerRead>();
  // Read from `job`, because a call that timed out can have been saved.
  const isAssigned = job.engineerId === submittedEngineer?.id;

  useEffect(() => {
    if (isAssigned) {
      showToast(
        t('dispatch.assign.assignedTo', {name: submittedEngineer.name}),
      );
      navigation.goBack();
    }
  }, [isAssigned, submittedEngineer, navigation, showToast, t]);

  function assignEngineer(engineer: EngineerRead) {
    const engineerId = engineer.id;
    const path = {id: job.id};
    setSubmittedEngineer(engineer);
    if (job.canReassign) {
      changeStatus.reset();
      reassign.mutate({path, body: {engineerId}});
    } else {
      const body = {status: 'assigned', engineerId} as const;
      changeStatus.mutate({path, body});
    }
  }

  return {
    assignEngineer,
    isAssigned,
    isPending: changeStatus.isPending || reassign.isPending,
    error: changeStatus.error ?? reassign.error,
  };
}
