import {expect, type Page} from '@playwright/test';
import {expectAccessible} from './accessibility';
import type {ApiInterceptor} from './ApiInterceptor';
import {getOverflowHeight} from './pageScripts';

const OUTPUT_DIRECTORY = 'build/screenshots';
const MAX_IMAGE_HEIGHT = 1700;
const SHEET_HEIGHT = 1760;
// Parallel tests share the demo staff, whose notifications would cover the screen.
const HIDDEN_NOTICE_CSS = '.system-notice {display: none !important}';

interface CaptureOptions {
  /** Matches the paths of calls that stay unanswered. */
  pendingPath?: RegExp;
  checksAccessibility?: boolean;
}

function renderContactSheet(images: Map<string, Buffer>): string {
  const figures = [...images].map(
    ([variant, image]) =>
      `<figure style="margin: 6px">${variant}<br><img srcset="data:image/png;base64,${image.toString('base64')} 2x"></figure>`,
  );
  return `<main style="display: flex; flex-flow: column wrap; width: max-content; max-height: ${SHEET_HEIGHT}px; font: 16px sans-serif; background: lightgray">${figures.join('')}</main>`;
}

/** Writes each variant to build/screenshots/NAME/, and all of them side by side to NAME.png. */
export class ScreenRecorder {
  private readonly images = new Map<string, Buffer>();

  constructor(
    private readonly name: string,
    private readonly page: Page,
    private readonly interceptor: ApiInterceptor,
  ) {}

  async captureVariant(
    variant: string,
    {pendingPath, checksAccessibility}: CaptureOptions = {},
  ): Promise<void> {
    await this.waitUntilStable(pendingPath);
    const path = `${OUTPUT_DIRECTORY}/${this.name}/${variant}.png`;
    this.images.set(
      variant,
      await this.page.screenshot({
        path,
        animations: 'disabled',
        style: HIDDEN_NOTICE_CSS,
      }),
    );
    if (checksAccessibility) {
      await expectAccessible(this.page, variant);
    }
  }

  /** Captures with a viewport that is tall enough to show the scrolling content. */
  async captureFullHeight(variant: string): Promise<void> {
    await this.waitUntilStable();
    const viewport = this.page.viewportSize()!;
    const height =
      viewport.height + (await this.page.evaluate(getOverflowHeight));
    await this.page.setViewportSize({
      ...viewport,
      height: Math.min(height, MAX_IMAGE_HEIGHT),
    });
    await this.captureVariant(variant);
    await this.page.setViewportSize(viewport);
  }

  async saveContactSheet(): Promise<void> {
    const sheet = await this.page.context().newPage();
    await sheet.setContent(renderContactSheet(this.images));
    await sheet.locator('main').screenshot({
      path: `${OUTPUT_DIRECTORY}/${this.name}.png`,
      scale: 'css',
    });
  }

  /** Stable means that no call is pending and the markup is the same in two consecutive polls. */
  async waitUntilStable(pendingPath?: RegExp): Promise<void> {
    let previousMarkup = '';
    const getActivity = async () => {
      const pendingPaths = this.interceptor
        .getPendingPaths()
        .filter(path => !pendingPath?.test(path));
      const markup = await this.page.evaluate(async () => {
        await new Promise(requestAnimationFrame);
        return document.body.innerHTML;
      });
      const isRendering = markup !== previousMarkup;
      previousMarkup = pendingPaths.length === 0 ? markup : '';
      return {pendingPaths, isRendering};
    };
    await expect
      .poll(getActivity, {intervals: [100]})
      .toEqual({pendingPaths: [], isRendering: false});
  }
}
