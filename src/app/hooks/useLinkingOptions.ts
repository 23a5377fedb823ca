import type {LinkingOptions} from '@react-navigation/native';
import {useEffect, useMemo, useRef} from 'react';
import {Linking} from 'react-native';
import type {StackParamList} from '../../shared/navigation';

/**
 * A link that launches the app or arrives while signed out opens once, as soon as there is a session.
 * Call it above SessionProvider, which remounts its children.
 */
export function useLinkingOptions(): LinkingOptions<StackParamList> {
  // Undefined until the launch URL is consumed or replaced.
  const pendingUrl = useRef<string | null>(undefined);
  const navigatorListener = useRef<(url: string) => void>(null);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({url}) => {
      if (navigatorListener.current) {
        navigatorListener.current(url);
      } else {
        pendingUrl.current = url;
      }
    });
    return () => subscription.remove();
  }, []);

  return useMemo(
    () => ({
      prefixes: ['coolside://'],
      config: {
        initialRouteName: 'Tabs',
        screens: {RequestDetail: 'requests/:requestId'},
      },
      getInitialURL() {
        const url = pendingUrl.current;
        pendingUrl.current = null;
        return url === undefined ? Linking.getInitialURL() : url;
      },
      subscribe(listener) {
        navigatorListener.current = listener;
        return () => {
          navigatorListener.current = null;
        };
      },
    }),
    [],
  );
}
