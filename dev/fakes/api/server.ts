import {http} from 'msw';
import {setupServer} from 'msw/native';
import {handlers} from './handlers';
import {createNetworkError} from './responses';
import {store} from './store';

const outageHandler = http.all('*', () =>
  store.isReachable ? undefined : createNetworkError(),
);

/** The in-memory API. It stores and returns records, and contains no business rule. */
export const apiServer = setupServer(outageHandler, ...handlers);
