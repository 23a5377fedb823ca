/** The web view fills its parent. Change its `key` to reload it. */
export interface WebViewProps {
  url: string;
  /** The accessibility label. */
  label: string;
  /**
   * Called for each navigation, with any scheme (`https:`, `upi:`, `intent:`); false refuses it.
   * It can be called more than once with the same `url`.
   */
  shouldLoadUrl: (url: string) => boolean;
  onLoad: () => void;
  /** The page is unreachable or has an HTTP error status, or the renderer process ended. */
  onError: () => void;
}
