// Playwright serializes these functions and runs them in the page, so they use no outer variable.

/** Keeps a cached list or a draft from outliving a reload. */
export function clearCacheStorage(): void {
  if (window === window.top && location.protocol === 'http:') {
    Object.keys(sessionStorage)
      .filter(key => key.startsWith('cache:'))
      .forEach(key => sessionStorage.removeItem(key));
  }
}

/** Chromium drops a list's `change` event if a render reads `matches` first, so reads go to a second list. */
export function preserveMediaQueryEvents(): void {
  const {matchMedia} = window;
  window.matchMedia = query => {
    const secondList = matchMedia(query);
    return Object.defineProperty(matchMedia(query), 'matches', {
      get: () => secondList.matches,
    });
  };
}

export function setFontScale(fontScale: number): void {
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
  window.visualViewport?.dispatchEvent(new Event('resize'));
}

export function getOverflowHeight(): number {
  const overflowHeights = [...document.querySelectorAll('div')]
    .filter(element => getComputedStyle(element).overflowY === 'auto')
    .filter(element => !element.closest('[aria-hidden="true"]'))
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflowHeights);
}
