import BackgroundFetch from 'react-native-background-fetch';
import {
  registerHeadlessFetch,
  startBackgroundFetch,
} from '../../../src/services/native/backgroundFetch.service';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const {configure, finish, registerHeadlessTask} = jest.mocked(BackgroundFetch);

async function startWithTask(task) {
  await startBackgroundFetch(task);
  const [, emitFetch, emitTimeout] = configure.mock.lastCall;
  return {emitFetch, emitTimeout};
}

it('finishes a fetch event only after the task has completed', async () => {
  const {emitFetch} = await startWithTask(async () => {});

  const handling = emitFetch('fetch');

  expect(finish).not.toHaveBeenCalled();
  await handling;
  expect(finish).toHaveBeenCalledWith('fetch');
});

it('finishes a fetch event when the task fails', async () => {
  const {emitFetch} = await startWithTask(() =>
    Promise.reject(new Error('Storage is full')),
  );

  await expect(emitFetch('fetch')).rejects.toThrow('Storage is full');

  expect(finish).toHaveBeenCalledWith('fetch');
});

it('finishes at once when the system reports a timeout', async () => {
  const {emitTimeout} = await startWithTask(async () => {});

  emitTimeout('fetch');

  expect(finish).toHaveBeenCalledWith('fetch');
});

it('resolves when Background App Refresh is denied', async () => {
  configure.mockRejectedValueOnce(new Error('1'));

  await expect(startBackgroundFetch(async () => {})).resolves.toBeUndefined();
});

it.each([
  {timeout: false, expectedRunCount: 1},
  {timeout: true, expectedRunCount: 0},
])(
  'finishes a headless event after $expectedRunCount runs when timeout is $timeout',
  async ({timeout, expectedRunCount}) => {
    const task = jest.fn(async () => {});
    registerHeadlessFetch(task);

    await registerHeadlessTask.mock.lastCall[0]({taskId: 'fetch', timeout});

    expect(task).toHaveBeenCalledTimes(expectedRunCount);
    expect(finish).toHaveBeenCalledWith('fetch');
  },
);
