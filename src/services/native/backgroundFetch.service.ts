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
      },
      taskId => task().finally(() => BackgroundFetch.finish(taskId)),
      timedOutTaskId => BackgroundFetch.finish(timedOutTaskId),
    );
  } catch {
    // iOS rejects when Background App Refresh is off. The catch-up on foreground still runs.
  }
}

export async function stopBackgroundFetch(): Promise<void> {
  await BackgroundFetch.stop();
}
