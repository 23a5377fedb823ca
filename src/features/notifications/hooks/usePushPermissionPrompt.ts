import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {
  usePlatformServices,
  type PushMessage,
} from '../../../services/platform';
import {useConfirm} from '../../../shared/hooks/useConfirm';
import {useDraft} from '../../../shared/hooks/useDraft';
import {useToast} from '../../../shared/hooks/useToast';
import {usePushReason} from './usePushReason';

/**
 * Asks for permission once, at the first message that the phone cannot display: a customer's booking,
 * an engineer's new job or the office's new request. Later ones are displayed as toasts.
 */
export function usePushPermissionPrompt(): void {
  const {t} = useTranslation();
  const {push} = usePlatformServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const reason = usePushReason();
  const {draft: hasPrompted, saveDraft: setHasPrompted} =
    useDraft<boolean>('hasPromptedForPush');

  const handleMessage = useEffectEvent(async ({title}: PushMessage) => {
    const permission = await push.getPermission();
    if (permission === 'granted') {
      return;
    }
    if (permission === 'blocked' || hasPrompted) {
      showToast(title, 'info');
      return;
    }
    setHasPrompted(true);
    // iOS displays its own prompt only once, so it follows a yes to ours.
    const isAccepted = await confirm({
      icon: 'notifications-outline',
      title: t('notifications.permission.question'),
      message: reason,
      confirmLabel: t('notifications.permission.turnOn'),
      cancelLabel: t('notifications.permission.notNow'),
    });
    if (isAccepted) {
      await push.requestPermission();
    }
  });

  useEffect(() => push.onMessage(message => handleMessage(message)), [push]);
}
