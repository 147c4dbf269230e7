import type { Page } from '@playwright/test';

/** Runs in the page. Chromium would open a tab, or a dialog that blocks input, where a phone opens an app. */
function catchLinks(keepsWebLinks: boolean) {
  if (window !== top || location.href === 'about:blank') return;
  const handsOver = (href) => {
    const url = new URL(href, location.href);
    const stays = /^https?:$/.test(url.protocol)
      ? keepsWebLinks || url.origin === location.origin
      : /^(about|blob|data|javascript):$/.test(url.protocol);
    if (!stays) void globalThis.toSystem(url.href);
    return !stays;
  };
  const open = window.open.bind(window);
  window.open = (href = 'about:blank', ...rest) => (handsOver(href) ? null : open(href, ...rest));
  addEventListener('click', (event) => {
    const link = event
      .composedPath()
      .filter((node) => node instanceof HTMLAnchorElement)
      .find(({ href }) => href);
    if (link && !event.defaultPrevented && handsOver(link.href)) event.preventDefault();
  });
  globalThis.navigation.addEventListener('navigate', (event) => {
    if (handsOver(event.destination.url)) event.preventDefault();
  });
}

/** Hands the links that leave a page to the system. A browser keeps web links; the app's WebView does not. */
export async function handLinksToSystem(
  page: Page,
  kind: 'webview' | 'browser',
  open: (url: string) => void,
) {
  await page.exposeFunction('toSystem', open);
  await page.addInitScript(catchLinks, kind === 'browser');
}
