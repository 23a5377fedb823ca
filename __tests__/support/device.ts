import {act} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';
import type {FakeServices} from '../../dev/fakes';
import {store} from '../../dev/fakes/api';
import {emitAppState} from './emitAppState';

beforeEach(() => {
  AppState.currentState = 'active';
});

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => emitAppState(state));
}

export async function setOnline(services: FakeServices, isOnline: boolean) {
  store.isReachable = isOnline;
  await act(async () => services.connectivity.setOnline(isOnline));
}

/** Advances the fake clock, which is also the in-memory API's. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
