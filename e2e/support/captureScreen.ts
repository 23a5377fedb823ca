import type {Page} from '@playwright/test';
import {ApiInterceptor, passThrough, type Responder} from './ApiInterceptor';
import type {Capture, ScreenOptions} from './capture.types';
import {captureDataStates} from './captureDataStates';
import {loadScreen} from './loadScreen';
import {
  clearCacheStorage,
  preserveMediaQueryEvents,
  setFontScale,
} from './pageScripts';
import {
  respondInFrench,
  respondInSpanish,
  respondWithLongTexts,
} from './responders';
import {ScreenRecorder} from './ScreenRecorder';

const DEFAULT_VIEWPORT = {width: 390, height: 844};
const SMALL_VIEWPORT = {width: 360, height: 640};
// The largest scale that needs no maxFontSizeMultiplier, which react-native-web ignores.
const LARGE_FONT_SCALE = 1.3;

async function reopenAndTrigger(
  capture: Capture,
  responder: Responder,
): Promise<void> {
  const {page, interceptor, recorder, getTrigger} = capture;
  interceptor.responder = passThrough;
  await loadScreen(capture);
  // Unlike a locator, a handle still refers to the control once its name is translated.
  const trigger = await getTrigger?.(page).elementHandle();
  await interceptor.refetchWith(responder);
  await recorder.waitUntilStable();
  await trigger?.click();
}

function applyResponder(capture: Capture, responder: Responder): Promise<void> {
  return capture.getTrigger
    ? reopenAndTrigger(capture, responder)
    : capture.interceptor.refetchWith(responder);
}

async function captureColorSchemes({page, recorder}: Capture): Promise<void> {
  await recorder.captureVariant('light', {checksAccessibility: true});
  await page.emulateMedia({colorScheme: 'dark'});
  await recorder.captureVariant('dark', {checksAccessibility: true});
  await page.emulateMedia({colorScheme: 'light'});
  await recorder.waitUntilStable();
}

async function captureLargeText({page, recorder}: Capture): Promise<void> {
  await page.evaluate(setFontScale, LARGE_FONT_SCALE);
  await recorder.captureFullHeight('large-text');
  await page.evaluate(setFontScale, 1);
}

async function captureOffline({page, recorder}: Capture): Promise<void> {
  await page.context().setOffline(true);
  await recorder.captureVariant('offline');
  await page.context().setOffline(false);
}

async function captureTexts(capture: Capture): Promise<void> {
  const {recorder} = capture;
  await applyResponder(capture, respondWithLongTexts);
  await recorder.captureFullHeight('long-text');
  await applyResponder(capture, respondInFrench);
  await recorder.captureFullHeight('french');
  await applyResponder(capture, respondInSpanish);
  await recorder.captureVariant('spanish');
}

/** Captures the screen `name` in each appearance and state. `page` must be blank. */
export async function captureScreen(
  page: Page,
  name: string,
  options: ScreenOptions,
): Promise<void> {
  const interceptor = new ApiInterceptor(page, options.pendingPath);
  const recorder = new ScreenRecorder(name, page, interceptor);
  const capture = {...options, page, interceptor, recorder};
  await interceptor.install();
  await page.addInitScript(clearCacheStorage);
  await page.addInitScript(preserveMediaQueryEvents);

  await loadScreen(capture);
  await options.getTrigger?.(page).click();
  await captureColorSchemes(capture);
  await captureOffline(capture);
  // Longer and larger texts clip first on the small viewport.
  await page.setViewportSize(SMALL_VIEWPORT);
  await recorder.captureVariant('small');
  await captureLargeText(capture);
  if (options.account) {
    await captureTexts(capture);
  }
  if (options.dataPath) {
    await page.setViewportSize(DEFAULT_VIEWPORT);
    await captureDataStates(capture, options.dataPath);
  }
  await recorder.saveContactSheet();
}
