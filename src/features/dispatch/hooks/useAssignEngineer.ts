import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {EngineerRead, ServiceRequestDetail} from '../../../services/api';
import {useToast} from '../../../shared/hooks/useToast';
import {useChangeStatus, useReassignRequest} from '../../requests';

/** Assigns a pending job or reassigns an open one, then leaves the screen. */
export function useAssignEngineer({id, canReassign}: ServiceRequestDetail) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const changeStatus = useChangeStatus();
  const reassign = useReassignRequest();

  function assignEngineer({id: engineerId, name}: EngineerRead) {
    const path = {id};
    const callbacks = {
      onSuccess() {
        showToast(t('dispatch.assign.assignedTo', {name}));
        navigation.goBack();
      },
    };
    if (canReassign) {
      changeStatus.reset();
      reassign.mutate({path, body: {engineerId}}, callbacks);
    } else {
      const body = {status: 'assigned', engineerId} as const;
      changeStatus.mutate({path, body}, callbacks);
    }
  }

  return {
    assignEngineer,
    isPending: changeStatus.isPending || reassign.isPending,
    error: changeStatus.error ?? reassign.error,
  };
}
