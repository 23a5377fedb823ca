import {AppState} from 'react-native';
import {emitMockEvent} from './emitMockEvent';

export function emitAppState(state) {
  emitMockEvent(AppState.addEventListener, state);
}
