import BackgroundFetch from 'react-native-background-fetch';

const MINIMUM_FETCH_INTERVAL_MINUTES = 15;

export async function startBackgroundFetch(
  task: () => Promise<void>,
): Promise<void> {
  try {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_FETCH_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      taskId => runTask(task, taskId),
      timedOutTaskId => BackgroundFetch.finish(timedOutTaskId),
    );
  } catch {
    // iOS rejects when Background App Refresh is off. The catch-up on foreground still runs.
  }
}

export async function stopBackgroundFetch(): Promise<void> {
  await BackgroundFetch.stop();
}

/** Android runs `task` for background fetch events after the app has been closed. */
export function registerHeadlessFetch(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(task, taskId),
  );
}

function runTask(task: () => Promise<void>, taskId: string): Promise<void> {
  return task().finally(() => BackgroundFetch.finish(taskId));
}
