import {restoreSession} from '../features/auth';
import {configureApiClient} from '../services/api';
import type {PlatformServices} from '../services/platform';
import {serverPushSource} from '../services/push';

/** Runs without the React tree, which otherwise configures the API client and restores the session. */
export async function displayMissedNotifications(
  services: PlatformServices,
): Promise<void> {
  configureApiClient(services.apiBaseUrl);
  if (await restoreSession(services)) {
    await services.push.displayMissed(serverPushSource);
  }
}
