import {listNotifications} from '../api';
import type {PushSource} from '../platform';
import {subscribeToRealtime} from '../realtime';

export const serverPushSource: PushSource = {
  async fetchUnread() {
    const {data} = await listNotifications({
      query: {isUnread: true},
      throwOnError: true,
    });
    return data.items;
  },

  subscribe: listener =>
    subscribeToRealtime(({type}) => {
      if (type === 'notification_created' || type === 'resync') {
        listener();
      }
    }),
};
