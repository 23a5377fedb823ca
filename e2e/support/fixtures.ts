import type {ChildProcess} from 'node:child_process';
import {
  expect,
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type {ScreenOptions} from './capture.types';
import {captureScreen} from './captureScreen';
import {
  defineDeployment,
  getServerCommands,
  SHARED_DEPLOYMENT,
  startProcess,
  STARTUP_TIMEOUT_MS,
  startWorker,
  stopProcess,
  waitForServer,
  type DeploymentOptions,
} from './deployment';
import {storeSession} from './session';
import {TestFirm, type Account} from './TestFirm';

interface OpenAppOptions extends BrowserContextOptions {
  /** A deep link, such as `/requests/${requestId}`. */
  path?: string;
}

interface Fixtures {
  /** The demo firm, which all tests share. */
  firm: TestFirm;
  /** Starts a firm for this test alone, with a Celery worker. It takes several seconds. */
  startFirm: (options: DeploymentOptions) => Promise<TestFirm>;
  /** Creates a blank page in a new browser context, with the session of an account or, for a firm, none. */
  createPage: (
    owner: Account | TestFirm,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
  /** Loads the app in a page from `createPage`. */
  openApp: (
    owner: Account | TestFirm,
    options?: OpenAppOptions,
  ) => Promise<Page>;
  captureScreen: (name: string, options?: ScreenOptions) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  firm: new TestFirm(SHARED_DEPLOYMENT),

  async startFirm({}, provide, testInfo) {
    const processes: ChildProcess[] = [];
    testInfo.setTimeout(testInfo.timeout + STARTUP_TIMEOUT_MS);

    await provide(async options => {
      const deployment = defineDeployment(1 + testInfo.parallelIndex, options);
      const servers = getServerCommands(deployment);
      processes.push(
        ...servers.map(({command, env}) => startProcess(command, env)),
      );
      await Promise.all(servers.map(({url}) => waitForServer(url)));
      processes.push(startWorker(deployment));
      return new TestFirm(deployment);
    });

    await Promise.all(processes.map(stopProcess));
  },

  async createPage({browser}, provide) {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (owner, options) => {
      const {deployment} = owner instanceof TestFirm ? owner : owner.firm;
      const context = await browser.newContext({
        baseURL: deployment.previewUrl,
        ...options,
      });
      contexts.push(context);
      if (!(owner instanceof TestFirm)) {
        await storeSession(context, {
          token: owner.token,
          userId: owner.id,
        });
      }
      const page = await context.newPage();
      page.on('pageerror', error => uncaughtErrors.push(error));
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  async openApp({createPage}, provide) {
    await provide(async (owner, {path = '/', ...contextOptions} = {}) => {
      const page = await createPage(owner, contextOptions);
      await page.goto(path);
      return page;
    });
  },

  async captureScreen({firm, createPage}, provide) {
    await provide(async (name, options = {}) => {
      const page = await createPage(options.account ?? firm);
      await captureScreen(page, name, options);
      await page.context().close();
    });
  },
});
