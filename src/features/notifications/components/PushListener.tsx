import {useEffect} from 'react';
import {usePlatformServices} from '../../../services/platform';
import {useCurrentUser} from '../../auth';
import {useOpenNotification} from '../hooks/useOpenNotification';
import {usePushPermissionPrompt} from '../hooks/usePushPermissionPrompt';
import {usePushRegistration} from '../hooks/usePushRegistration';

/** Connects the signed-in account to the push service. Render it after the navigator. */
export function PushListener() {
  const {push} = usePlatformServices();
  const {id: userId} = useCurrentUser();
  const openNotification = useOpenNotification();
  usePushRegistration();
  usePushPermissionPrompt();

  useEffect(
    () =>
      push.onPress(message => {
        // The tap that launched the app can be for an account whose session has since ended.
        if (message.userId === userId) {
          openNotification(message);
        }
      }),
    [push, userId, openNotification],
  );

  return null;
}
