import {expect, type Route} from '@playwright/test';
import {passThrough, type Responder} from './ApiInterceptor';
import type {Capture, DataState} from './capture.types';
import {loadScreen} from './loadScreen';
import {
  respondWithError,
  respondWithForbidden,
  respondWithNoRecords,
} from './responders';

function restrictToPath(dataPath: RegExp, responder: Responder): Responder {
  return (route, path) =>
    (dataPath.test(path) ? responder : passThrough)(route, path);
}

async function captureFirstLoad(
  capture: Capture,
  dataPath: RegExp,
  states: DataState[],
): Promise<void> {
  const {page, interceptor, recorder} = capture;
  const heldCalls: Array<[Route, string]> = [];
  await page.goto('about:blank');
  // An event from a parallel test would refetch the failed query and hide its error.
  interceptor.isDroppingLiveEvents = true;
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

export async function captureDataStates(
  capture: Capture,
  dataPath: RegExp,
): Promise<void> {
  const {interceptor, recorder, states = ['loading', 'error']} = capture;
  if (states.includes('loading') || states.includes('error')) {
    await captureFirstLoad(capture, dataPath, states);
  }
  if (states.includes('empty')) {
    await interceptor.refetchWith(
      restrictToPath(dataPath, respondWithNoRecords),
    );
    await recorder.captureVariant('empty', {checksAccessibility: true});
  }
  if (states.includes('denied')) {
    await interceptor.refetchWith(
      restrictToPath(dataPath, respondWithForbidden),
    );
    await recorder.captureVariant('denied');
  }
}
