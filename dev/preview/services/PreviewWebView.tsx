import type {SyntheticEvent} from 'react';
import type {WebViewProps} from '../../../src/services/platform';

/**
 * Loads a page of the API server through the preview's proxy, so that the frame's URL is readable.
 * Links are intercepted before they load; a redirect is reported after its target has loaded.
 */
export function PreviewWebView({
  url,
  label,
  shouldLoadUrl,
  onLoad,
  onError,
}: WebViewProps) {
  const serverOrigin = new URL(url).origin;
  const shouldLoadProxiedUrl = (proxiedUrl: string) =>
    shouldLoadUrl(proxiedUrl.replace(window.location.origin, serverOrigin));

  const handleClick = (event: MouseEvent) => {
    const link = (event.target as Element).closest('a');
    if (link && !shouldLoadProxiedUrl(link.href)) {
      event.preventDefault();
    }
  };

  const handleLoad = (event: SyntheticEvent<HTMLIFrameElement>) => {
    const page = event.currentTarget.contentDocument;
    if (page && !shouldLoadProxiedUrl(page.URL)) {
      return;
    }
    if (!page || hasErrorStatus(page)) {
      onError();
      return;
    }
    page.addEventListener('click', handleClick);
    onLoad();
  };

  return (
    <iframe
      className="web-view"
      title={label}
      src={url.replace(serverOrigin, window.location.origin)}
      onLoad={handleLoad}
    />
  );
}

function hasErrorStatus(page: Document): boolean {
  const entries =
    page.defaultView?.performance.getEntriesByType('navigation') ?? [];
  return (entries as PerformanceNavigationTiming[]).some(
    entry => entry.responseStatus >= 400,
  );
}
