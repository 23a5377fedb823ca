import {execSync} from 'node:child_process';
import {defineConfig} from '@playwright/test';
import {getServerCommands, SHARED_DEPLOYMENT} from './e2e/support/deployment';

// The headless shell builds no browser window, which saves about 40% of a test's CPU time.
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('which chromium-headless-shell || which chromium', {
    encoding: 'utf8',
  }).trim();

const screenshotOptions = {
  testDir: 'e2e/screenshots',
  use: {deviceScaleFactor: 2},
};

export default defineConfig({
  outputDir: 'build/playwright',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  webServer: getServerCommands(SHARED_DEPLOYMENT),
  use: {
    baseURL: SHARED_DEPLOYMENT.previewUrl,
    launchOptions: {executablePath: chromiumPath},
    actionTimeout: 20_000,
    viewport: {width: 390, height: 844},
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: '**/e2e/{benchmark,screenshots}/**',
    },
    // The office's lists are captured first, before other tests add their records to the demo firm.
    {...screenshotOptions, name: 'screenshots-demo', grep: /@demo/},
    {...screenshotOptions, name: 'screenshots', grepInvert: /@demo/},
  ],
});
