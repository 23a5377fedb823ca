// Import this before axios, which captures the global FormData when it loads.
globalThis.FormData = jest.requireActual(
  'react-native/Libraries/Network/FormData',
).default;
