import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {expect} from '@playwright/test';

/** An API with its own database, and a preview that proxies to it. */
export interface Deployment {
  apiUrl: string;
  previewUrl: string;
  env: Record<string, string>;
  hasDemoData: boolean;
}

export interface DeploymentOptions {
  hasDemoData?: boolean;
  /** Server settings, such as `PAYMENT_TIMEOUT_SECONDS`. */
  env?: Record<string, string>;
}

export const PREVIEW_COMMAND =
  'npm run --silent dev:preview -- --mode production';
export const STARTUP_TIMEOUT_MS = 300_000;

const BASE_PORT = Number(process.env.E2E_PORT ?? 8100);

function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/${name}`;
  return url.href;
}

/** Each `index` has its own pair of ports, counted from `E2E_PORT`. */
export function defineDeployment(
  index: number,
  {hasDemoData = true, env}: DeploymentOptions = {},
): Deployment {
  const apiPort = BASE_PORT + 2 * index;
  const previewPort = apiPort + 1;
  return {
    apiUrl: `http://127.0.0.1:${apiPort}`,
    previewUrl: `http://127.0.0.1:${previewPort}`,
    hasDemoData,
    env: {
      API_HOST: '127.0.0.1',
      API_PORT: String(apiPort),
      PREVIEW_PORT: String(previewPort),
      DATABASE_URL: getDatabaseUrl(`coolside_e2e_${apiPort}`),
      ...env,
    },
  };
}

export const SHARED_DEPLOYMENT = defineDeployment(0);

/** Returns entries for Playwright's `webServer` option. */
export function getServerCommands({
  apiUrl,
  previewUrl,
  env,
  hasDemoData,
}: Deployment) {
  const demoDataFlag = hasDemoData ? '--demo-data' : '--no-demo-data';
  return [
    {
      command: `npm run --silent dev:server -- --reset --no-reload ${demoDataFlag}`,
      url: `${apiUrl}/ready`,
    },
    {
      command: PREVIEW_COMMAND,
      url: previewUrl,
    },
  ].map(server => ({...server, env, timeout: STARTUP_TIMEOUT_MS}));
}

/** Starts `command` in its own process group, so that `stopProcess` reaches its children. */
export function startProcess(
  command: string,
  env: Record<string, string>,
): ChildProcess {
  return spawn(command, {
    env: {...process.env, ...env},
    shell: true,
    detached: true,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export function startWorker({env}: Deployment): ChildProcess {
  return startProcess('npm run --silent dev:worker', {
    ...env,
    // CI runs as root.
    PYTHONWARNINGS:
      "ignore:You're running the worker with superuser privileges",
  });
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.pid && child.exitCode === null && child.signalCode === null) {
    process.kill(-child.pid, 'SIGKILL');
    await once(child, 'exit');
  }
}

export async function waitForServer(url: string): Promise<void> {
  const fetchStatus = () => fetch(url).then(({status}) => status, String);
  await expect.poll(fetchStatus, {timeout: STARTUP_TIMEOUT_MS}).toBe(200);
}
