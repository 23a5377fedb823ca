import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {SubmitButton} from '../../../shared/components';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useToast} from '../../../shared/hooks/useToast';
import {useDismissFollowUp} from '../hooks/useServiceRequests';
import type {ServiceRequestProps} from '../requests.types';

export function FollowUpFooter({serviceRequest: {id}}: ServiceRequestProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const dismissal = useDismissFollowUp({
    onSuccess: () => showToast(t('requests.followUp.dismissed')),
  });

  async function handleDismiss() {
    const isConfirmed = await confirm({
      title: t('requests.followUp.dismissTitle'),
      message: t('requests.followUp.dismissMessage'),
      confirmLabel: t('requests.followUp.dismiss'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dismissal.mutate({path: {id}});
    }
  }

  return (
    <>
      <SubmitButton
        icon="calendar-outline"
        label={t('requests.followUp.book')}
        offlineMessage={null}
        onPress={() => navigation.navigate('NewRequest', {followUpOfId: id})}
      />
      <SubmitButton
        variant="tinted"
        label={t('requests.followUp.dismiss')}
        isLoading={dismissal.isPending}
        error={dismissal.error}
        onPress={handleDismiss}
      />
    </>
  );
}
