import type {LinkingOptions} from '@react-navigation/native';
import {Linking} from 'react-native';
import type {StackParamList} from '../../shared/navigation';

export function createLinkingOptions(): LinkingOptions<StackParamList> {
  let hasReadInitialUrl = false;

  return {
    prefixes: ['coolside://'],
    config: {
      initialRouteName: 'Tabs',
      screens: {RequestDetail: 'requests/:requestId'},
    },
    // The system keeps returning the launch URL, which would reopen after each later sign-in.
    async getInitialURL() {
      const url = hasReadInitialUrl ? null : await Linking.getInitialURL();
      hasReadInitialUrl = true;
      return url;
    },
  };
}
