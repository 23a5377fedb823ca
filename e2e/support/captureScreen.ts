import {expect, type Page, type Route} from '@playwright/test';
import {ApiInterceptor, passThrough, type Responder} from './ApiInterceptor';
import {
  respondInFrench,
  respondWithError,
  respondWithForbidden,
  respondWithLongTexts,
  respondWithNoRecords,
} from './responders';
import {ScreenRecorder} from './ScreenRecorder';
import type {Account} from './TestFirm';

type DataState = 'loading' | 'empty' | 'error' | 'denied';

export interface ScreenOptions {
  /** Without it, the app starts signed out. */
  account?: Account;
  /** A deep link, such as `/requests/${requestId}`. */
  path?: string;
  /** Navigates to the screen, in English. It runs again for `loading` and `error`, with `dataPath` unanswered. */
  open?: (page: Page) => Promise<void>;
  /** Matches the paths of the GET calls that fill the screen. */
  dataPath?: RegExp;
  /** The states to capture when there is a `dataPath`. Defaults to `loading` and `error`. */
  states?: DataState[];
  /** The response for `empty`. Defaults to the real one with empty lists and zero counters. */
  emptyResponse?: object;
}

interface Capture extends ScreenOptions {
  page: Page;
  interceptor: ApiInterceptor;
  recorder: ScreenRecorder;
}

const DEFAULT_VIEWPORT = {width: 390, height: 844};
const SMALL_VIEWPORT = {width: 360, height: 640};
const WITH_AXE = {checksAccessibility: true};

function restrictToPath(dataPath: RegExp, responder: Responder): Responder {
  return (route, path) =>
    (dataPath.test(path) ? responder : passThrough)(route, path);
}

async function loadScreen({page, path = '/', open}: Capture): Promise<void> {
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await open?.(page);
}

async function captureAppearances({page, recorder}: Capture): Promise<void> {
  await recorder.captureVariant('light', WITH_AXE);
  await page.emulateMedia({colorScheme: 'dark'});
  await recorder.captureVariant('dark', WITH_AXE);
  await page.emulateMedia({colorScheme: 'light'});
  await page.setViewportSize(SMALL_VIEWPORT);
  await recorder.captureVariant('small');
}

/** These use the small viewport, where longer texts clip first. */
async function captureTexts({
  page,
  account,
  interceptor,
  recorder,
}: Capture): Promise<void> {
  if (account) {
    await interceptor.refetchWith(respondInFrench);
    await recorder.captureVariant('french');
    await interceptor.refetchWith(respondWithLongTexts);
    await recorder.captureVariant('long-text');
    await interceptor.refetchWith(passThrough);
  }
  await page.setViewportSize(DEFAULT_VIEWPORT);
}

async function captureOffline({page, recorder}: Capture): Promise<void> {
  await recorder.waitUntilStable();
  await page.context().setOffline(true);
  await recorder.captureVariant('offline');
  await page.context().setOffline(false);
}

async function captureFirstLoad(
  capture: Capture,
  dataPath: RegExp,
  states: DataState[],
): Promise<void> {
  const {page, interceptor, recorder} = capture;
  const heldCalls: Array<[Route, string]> = [];
  await page.goto('about:blank');
  await page.addInitScript(
    () => window === window.top && sessionStorage.removeItem('cache:queries'),
  );
  interceptor.responder = restrictToPath(dataPath, async (...call) => {
    heldCalls.push(call);
  });
  await loadScreen(capture);
  await expect
    .poll(() => heldCalls.length, `GET calls that match dataPath=${dataPath}`)
    .toBeGreaterThan(0);

  if (states.includes('loading')) {
    await recorder.captureVariant('loading', {pendingPath: dataPath});
  }
  interceptor.responder = restrictToPath(dataPath, respondWithError);
  await Promise.all(heldCalls.map(call => respondWithError(...call)));
  if (states.includes('error')) {
    await expect(
      page.getByRole('button', {name: 'Retry'}).first(),
    ).toBeVisible();
    await recorder.captureVariant('error');
  }
}

async function captureDataStates(
  capture: Capture,
  dataPath: RegExp,
): Promise<void> {
  const {
    interceptor,
    recorder,
    emptyResponse: json,
    states = ['loading', 'error'],
  } = capture;
  if (states.includes('loading') || states.includes('error')) {
    await captureFirstLoad(capture, dataPath, states);
  }
  if (states.includes('empty')) {
    await interceptor.refetchWith(
      restrictToPath(
        dataPath,
        json ? route => route.fulfill({json}) : respondWithNoRecords,
      ),
    );
    await recorder.captureVariant('empty', WITH_AXE);
  }
  if (states.includes('denied')) {
    await interceptor.refetchWith(
      restrictToPath(dataPath, respondWithForbidden),
    );
    await recorder.captureVariant('denied');
  }
}

/** Captures the screen `name` in each appearance and state. `page` must be blank. */
export async function captureScreen(
  page: Page,
  name: string,
  options: ScreenOptions,
): Promise<void> {
  const interceptor = new ApiInterceptor(page);
  await interceptor.install();
  const recorder = new ScreenRecorder(name, page, interceptor);
  const capture = {...options, page, interceptor, recorder};

  await loadScreen(capture);
  await captureAppearances(capture);
  await captureTexts(capture);
  await captureOffline(capture);
  if (options.dataPath) {
    await captureDataStates(capture, options.dataPath);
  }
  await recorder.saveContactSheet();
}
