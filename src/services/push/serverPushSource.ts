import {listNotifications} from '../api';
import type {PushSource} from '../platform';
import {subscribeToRealtime} from '../realtime';

export const serverPushSource: PushSource = {
  async fetchUnread() {
    const {data} = await listNotifications();
    return data.items.filter(notification => !notification.read);
  },

  subscribe: listener =>
    subscribeToRealtime(({type}) => {
      if (type === 'notification_created' || type === 'resync') {
        listener();
      }
    }),
};
