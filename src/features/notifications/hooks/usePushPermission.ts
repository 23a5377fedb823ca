import {useEffect, useState} from 'react';
import {
  subscribeToForeground,
  usePlatformServices,
  type PushPermission,
} from '../../../services/platform';

/** `permission` is undefined until it has been read. It is read again on return from Settings. */
export function usePushPermission() {
  const {push} = usePlatformServices();
  const [permission, setPermission] = useState<PushPermission>();

  useEffect(() => {
    const readPermission = () => push.getPermission().then(setPermission);
    readPermission();
    return subscribeToForeground(readPermission);
  }, [push]);

  return {
    permission,
    requestPermission: () => push.requestPermission().then(setPermission),
  };
}
