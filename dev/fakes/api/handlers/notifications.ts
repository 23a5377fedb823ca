import type {HttpHandler} from 'msw';
import type {NotificationRead} from '../../../../src/services/api';
import {createId, START_TIME} from '../builders';
import {createCollection, getRecord} from '../collection';
import {createHandler} from '../createHandler';
import {createPage} from '../responses';
import {createSeeder, store} from '../store';

const notifications = createCollection<NotificationRead>();

export const seedNotification = createSeeder(notifications, overrides => ({
  id: createId('notification'),
  userId: 'customer',
  requestId: null,
  contractId: null,
  kind: 'assigned' as const,
  title: 'Engineer assigned',
  body: 'Arun will visit on Mon 12 Apr for CS-10482.',
  sentAt: START_TIME,
  read: false,
  ...overrides,
}));

function listOwnNotifications(): NotificationRead[] {
  return notifications
    .filter(({userId}) => userId === store.currentUser.id)
    .reverse();
}

export const notificationsHandlers: HttpHandler[] = [
  createHandler('listNotifications', ({query}) =>
    createPage(listOwnNotifications(), query),
  ),
  createHandler('getUnreadCount', () => ({
    count: listOwnNotifications().filter(({read}) => !read).length,
  })),
  createHandler('markAllNotificationsRead', () => {
    for (const notification of listOwnNotifications()) {
      notification.read = true;
    }
  }),
  createHandler('markNotificationRead', ({path}) => {
    getRecord(notifications, path.id).read = true;
  }),
];
