import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {SubmitButton} from '../../../shared/components';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useToast} from '../../../shared/hooks/useToast';
import {useChangeStatus} from '../../requests';
import type {JobProps} from '../jobs.types';

export function JobActionButtons({job}: JobProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, allowedTransitions} = job;

  return (
    <>
      {allowedTransitions.includes('on_the_way') && (
        <OnTheWayButton job={job} />
      )}
      {allowedTransitions.includes('in_progress') && <StartButton job={job} />}
      {allowedTransitions.includes('completed') && (
        <SubmitButton
          icon="checkmark-circle"
          label={t('jobs.actions.complete')}
          offlineMessage={t('jobs.actions.offline')}
          onPress={() => navigation.navigate('CompleteJob', {requestId: id})}
        />
      )}
    </>
  );
}

function OnTheWayButton({job}: JobProps) {
  const {t} = useTranslation();
  const {currentDate} = useFirmConfig();
  const {formatSlot} = useFormatters();
  const confirm = useConfirm();
  const {mutate, isPending, error} = useChangeStatus();
  const isToday = job.date === currentDate;

  async function handlePress() {
    const isConfirmed = await confirm({
      icon: isToday ? 'navigate' : 'warning-outline',
      title: t('jobs.departure.title', {name: job.customerName}),
      message: isToday
        ? t('jobs.departure.message')
        : t('jobs.departure.notToday', {slot: formatSlot(job)}),
      confirmLabel: t(
        isToday ? 'jobs.departure.confirm' : 'jobs.departure.confirmAnyway',
      ),
      cancelLabel: t('jobs.departure.cancel'),
    });
    if (isConfirmed) {
      mutate({path: {id: job.id}, body: {status: 'on_the_way'}});
    }
  }

  return (
    <SubmitButton
      icon="navigate"
      label={t('jobs.actions.onTheWay')}
      offlineMessage={t('jobs.actions.offline')}
      isLoading={isPending}
      error={error}
      onPress={handlePress}
    />
  );
}

function StartButton({job}: JobProps) {
  const {t} = useTranslation();
  const showToast = useToast();
  const {mutate, isPending, error} = useChangeStatus({
    onSuccess: () => showToast(t('jobs.actions.started')),
  });

  return (
    <SubmitButton
      icon="play"
      label={t('jobs.actions.start')}
      offlineMessage={t('jobs.actions.offline')}
      isLoading={isPending}
      error={error}
      onPress={() =>
        mutate({path: {id: job.id}, body: {status: 'in_progress'}})
      }
    />
  );
}
