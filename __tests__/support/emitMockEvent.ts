/** Calls the listeners that were added to one of the Jest preset's mocks and have not been removed. */
export function emitMockEvent(addEventListener, event) {
  const {calls, results} = addEventListener.mock;
  calls
    .filter(
      (_call, index) => results[index].value.remove.mock.calls.length === 0,
    )
    .forEach(([, listener]) => listener(event));
}
