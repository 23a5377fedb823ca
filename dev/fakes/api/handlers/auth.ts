import type {HttpHandler} from 'msw';
import {createHandler} from '../createHandler';
import {getCurrentConfig, store} from '../store';

export const authHandlers: HttpHandler[] = [
  createHandler('getHealth', () => ({status: 'ok'})),
  createHandler('getConfig', getCurrentConfig),
  createHandler('createSession', () => ({
    token: `token-${store.currentUser.id}`,
    user: store.currentUser,
  })),
  createHandler('deleteSession', () => {}),
  createHandler('getMe', () => store.currentUser),
  createHandler('updateMe', ({body}) => Object.assign(store.currentUser, body)),
  createHandler('withdrawDeletion', () => {
    store.currentUser.deletionRequestedAt = null;
  }),
];
