import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  Screen,
  SubmitButton,
  TitleHeader,
} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useToast} from '../../../shared/hooks/useToast';
import {SignOutButton} from '../components/SignOutButton';
import {useCurrentUser} from '../hooks/useCurrentUser';
import {useWithdrawDeletion} from '../hooks/useProfileMutations';

export function DeletionPendingScreen() {
  const {t} = useTranslation();
  const {firm} = useFirmConfig();
  const {formatDate} = useFormatters();
  const {deletionRequestedAt} = useCurrentUser();
  const showToast = useToast();
  const withdrawDeletion = useWithdrawDeletion({
    onSuccess: () => showToast(t('auth.deletionPending.withdrawn')),
  });

  return (
    <Screen
      header={<TitleHeader title={t('navigation.tabs.Account')} />}
      footer={
        <>
          <SubmitButton
            label={t('auth.deletionPending.withdraw')}
            error={withdrawDeletion.error}
            isLoading={withdrawDeletion.isPending}
            onPress={() => withdrawDeletion.mutate({})}
          />
          <SignOutButton />
        </>
      }>
      <EmptyState
        illustration="accessDenied"
        title={t('auth.deletionPending.title')}
        message={t('auth.deletionPending.message', {
          date: deletionRequestedAt && formatDate(deletionRequestedAt),
          firmName: firm.name,
        })}
      />
    </Screen>
  );
}
