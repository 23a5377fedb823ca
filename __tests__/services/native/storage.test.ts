import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {
  cacheStorage,
  secureStorage,
} from '../../../src/services/native/storage.service';

jest.mock('@react-native-async-storage/async-storage', () => {
  const {FakeStorage} = require('../../../dev/fakes/FakeStorage');
  return {createAsyncStorage: jest.fn(() => new FakeStorage())};
});
jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    STORAGE_TYPE: {},
    getGenericPassword: async ({service}) => items.get(service) ?? false,
    resetGenericPassword: async ({service}) => items.delete(service),
    setGenericPassword: jest.fn(async (username, password, {service}) => {
      items.set(service, {username, password});
      return {service};
    }),
  };
});

const databases = jest
  .mocked(createAsyncStorage)
  .mock.results.map(result => result.value);

async function reinstallApp() {
  await Promise.all(databases.map(database => database.clear()));
}

beforeEach(() => secureStorage.setItem('session', 'token'));

it('returns the stored value', async () => {
  expect(await secureStorage.getItem('session')).toBe('token');
});

it('returns null for a key that was never written', async () => {
  expect(await secureStorage.getItem('other')).toBeNull();
});

it('stores items that are readable while locked and stay on this device', () => {
  expect(setGenericPassword).toHaveBeenLastCalledWith(
    'session',
    'token',
    expect.objectContaining({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    }),
  );
});

it('deletes the keychain item on removal', async () => {
  await secureStorage.removeItem('session');

  expect(await getGenericPassword({service: 'session'})).toBe(false);
});

it('keeps secure items when the cache is cleared', async () => {
  await cacheStorage.clear();

  expect(await secureStorage.getItem('session')).toBe('token');
});

it('discards a keychain item from a previous installation', async () => {
  await reinstallApp();

  expect(await secureStorage.getItem('session')).toBeNull();
  expect(await getGenericPassword({service: 'session'})).toBe(false);
});

it('rejects when the keychain refuses a write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(secureStorage.setItem('session', 'token')).rejects.toThrow(
    'Keychain write failed: key=session',
  );
});
