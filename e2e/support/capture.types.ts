import type {Locator, Page} from '@playwright/test';
import type {ApiInterceptor} from './ApiInterceptor';
import type {ScreenRecorder} from './ScreenRecorder';
import type {Account} from './TestFirm';

export type DataState = 'loading' | 'empty' | 'error' | 'denied';

export interface ScreenOptions {
  /** Without it, the app starts signed out. */
  account?: Account;
  /** A deep link, such as `/requests/${requestId}`. */
  path?: string;
  /** Navigates to the screen, in English. It runs again for `loading` and `error`, with `dataPath` unanswered. */
  open?: (page: Page) => Promise<void>;
  /**
   * The control that shows a dialog, a toast or form errors, which keep the language they appeared in.
   * For each language, `open` runs again and the control is pressed after the language changes.
   */
  getTrigger?: (page: Page) => Locator;
  /** Matches the paths of the GET calls that fill the screen. */
  dataPath?: RegExp;
  /** Matches the paths of calls that `open` leaves unanswered. */
  pendingPath?: RegExp;
  /** The states to capture when there is a `dataPath`. Defaults to `loading` and `error`. */
  states?: DataState[];
}

export interface Capture extends ScreenOptions {
  page: Page;
  interceptor: ApiInterceptor;
  recorder: ScreenRecorder;
}
