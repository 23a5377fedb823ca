import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import type {PushMessage} from '../../../services/platform';
import {useMarkNotificationRead} from './useNotifications';

/** Returns a function that marks a notification as read and opens its request, its contract or the inbox. */
export function useOpenNotification(): (notification: PushMessage) => void {
  const navigation = useNavigation();
  const {mutate: markRead} = useMarkNotificationRead();

  return useCallback(
    ({id, requestId, contractId}) => {
      markRead({path: {id}});
      if (requestId) {
        navigation.navigate('RequestDetail', {requestId});
      } else if (contractId) {
        navigation.navigate('ContractDetail', {contractId});
      } else {
        navigation.navigate('Notifications');
      }
    },
    [navigation, markRead],
  );
}
