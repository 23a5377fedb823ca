import {expect, type Page} from '@playwright/test';
import {expectAccessible} from './accessibility';
import type {ApiInterceptor} from './ApiInterceptor';

const OUTPUT_DIRECTORY = 'build/screenshots';
const SHEET_COLUMN_COUNT = 5;
const SHEET_COLUMN_WIDTH = 406;

interface CaptureOptions {
  /** Matches the paths of calls that stay unanswered. */
  pendingPath?: RegExp;
  checksAccessibility?: boolean;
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
      await this.page.screenshot({path, animations: 'disabled'}),
    );
    if (checksAccessibility) {
      await expectAccessible(this.page, variant);
    }
  }

  async saveContactSheet(): Promise<void> {
    const figures = [...this.images].map(
      ([variant, image]) =>
        `<figure style="margin: 8px; width: 390px">${variant}<br><img srcset="data:image/png;base64,${image.toString('base64')} 2x"></figure>`,
    );
    const sheet = await this.page.context().newPage();
    await sheet.setViewportSize({
      width: Math.min(figures.length, SHEET_COLUMN_COUNT) * SHEET_COLUMN_WIDTH,
      height: 1,
    });
    await sheet.setContent(
      `<body style="display: flex; flex-wrap: wrap; margin: 0; font: 16px sans-serif; background: lightgray">${figures.join('')}`,
    );
    await sheet.screenshot({
      path: `${OUTPUT_DIRECTORY}/${this.name}.png`,
      fullPage: true,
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
      .poll(getActivity, {intervals: [150]})
      .toEqual({pendingPaths: [], isRendering: false});
  }
}
