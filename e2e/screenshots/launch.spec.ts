import {expect, test} from '../support';
import {ApiInterceptor} from '../support/ApiInterceptor';
import {respondWithError} from '../support/responders';
import {ScreenRecorder} from '../support/ScreenRecorder';

test('captures the screens outside the navigator', async ({
  firm,
  createPage,
}) => {
  const page = await createPage(await firm.signIn('customer'));
  const interceptor = new ApiInterceptor(page);
  await interceptor.install();
  const recorder = new ScreenRecorder('launch', page, interceptor);

  interceptor.responder = async () => {};
  await page.goto('/');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await recorder.captureVariant('loading', {pendingPath: /^\/(me|config)$/});

  interceptor.responder = respondWithError;
  await page.reload();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await recorder.captureVariant('error', {checksAccessibility: true});

  await page.context().setOffline(true);
  await recorder.captureVariant('offline');
  await page.context().setOffline(false);

  // A configuration without its fields makes rendering throw.
  interceptor.responder = route => route.fulfill({json: {}});
  await page.reload();
  await expect(page.getByRole('button', {name: 'Restart'})).toBeVisible();
  await recorder.captureVariant('crash', {checksAccessibility: true});
  await recorder.saveContactSheet();
});
