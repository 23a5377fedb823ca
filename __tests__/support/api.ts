import {act, waitFor} from '@testing-library/react-native';
import {
  apiCalls,
  apiServer,
  createHandler,
  FakeWebSocket,
  getOpenSockets,
  resetStore,
  START_TIME,
  type ApiCall,
  type OperationName,
  type Resolver,
} from '../../dev/fakes/api';
import type {LiveEvent} from '../../src/services/api';

beforeAll(() => {
  apiServer.listen({onUnhandledRequest: 'error'});
  Object.assign(globalThis, {WebSocket: FakeWebSocket});
});

beforeEach(() => {
  jest.clearAllTimers();
  jest.setSystemTime(new Date(START_TIME));
  apiServer.resetHandlers();
  resetStore();
});

afterAll(() => apiServer.close());

/** Overrides a route until the test ends. */
export function mockApi<Name extends OperationName>(
  operationName: Name,
  resolve: Resolver<Name>,
) {
  apiServer.use(createHandler(operationName, resolve));
}

/** Overrides the next call of a route. */
export function mockApiOnce<Name extends OperationName>(
  operationName: Name,
  resolve: Resolver<Name>,
) {
  apiServer.use(createHandler(operationName, resolve, {once: true}));
}

export function restoreApi() {
  apiServer.resetHandlers();
}

export function getApiCalls<Name extends OperationName>(operationName: Name) {
  return apiCalls.filter(
    call => call.operationName === operationName,
  ) as ApiCall<Name>[];
}

export async function waitForSocket() {
  await waitFor(() => expect(getOpenSockets()).toHaveLength(1));
  return getOpenSockets()[0];
}

export async function emitLiveEvent(event: LiveEvent) {
  const socket = await waitForSocket();
  await act(async () => socket.receiveMessage(event));
}
