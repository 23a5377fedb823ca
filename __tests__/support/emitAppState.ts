import {AppState} from 'react-native';

/** Calls the listeners of the Jest preset's AppState mock that have not been removed. */
export function emitAppState(state) {
  const {calls, results} = jest.mocked(AppState.addEventListener).mock;
  calls
    .filter(
      (_call, index) => results[index].value.remove.mock.calls.length === 0,
    )
    .forEach(([, listener]) => listener(state));
}
