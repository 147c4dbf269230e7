import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Waits until layout, fonts and every animation that ends have come to rest. */
export async function settle(page: Page) {
  await page.evaluate(async () => {
    const frame = () => new Promise(requestAnimationFrame);
    await frame();
    await frame();
    await document.fonts.ready;
    // A document lists none of the animations inside its shadow roots, where Ionic's controls have theirs.
    const rootsIn = (root) => [
      root,
      ...[...root.querySelectorAll('*')].flatMap((it) => (it.shadowRoot ? rootsIn(it.shadowRoot) : [])),
    ];
    const ending = rootsIn(document)
      .flatMap((root) => root.getAnimations())
      .filter((it) => it.playState === 'running' && it.effect?.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled(ending.map((animation) => animation.finished));
  });
}

/** axe finds nothing against WCAG 2.2 AA, in the light theme and in the dark. */
export async function expectAccessible(page: Page) {
  const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  // Ends in the theme that it began in. Contrast is the only rule that a theme can change.
  for (const [index, dark] of [!wasDark, wasDark].entries()) {
    const colorScheme = dark ? 'dark' : 'light';
    await page.emulateMedia({ colorScheme });
    await settle(page);
    // Legacy mode runs in the page itself, where the default opens a second page for every run.
    const axe = new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'], iframes: false });
    const { violations } = await (
      index ? axe.withTags(WCAG_22_AA) : axe.withRules('color-contrast')
    ).analyze();
    const found = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
    expect(found, `accessibility in the ${colorScheme} theme`).toEqual([]);
  }
}

/** Runs in the page, and lists the visible text that an edge of the screen or of a box cuts. */
function findCutOffText() {
  const parentOf = (node) => node.assignedSlot ?? node.parentElement ?? node.getRootNode().host;
  const isCut = (element, box) => {
    let scrollsX = false;
    let scrollsY = false;
    for (let outer = element; outer; outer = parentOf(outer)) {
      const style = getComputedStyle(outer);
      if (/^(inline|contents)$/.test(style.display)) continue;
      const edge = outer.getBoundingClientRect();
      const clips = (overflow) => overflow !== 'visible' || /paint|strict|content/.test(style.contain);
      // Text for screen readers, or text that is shortened on purpose and whole on another screen.
      const forReaders = edge.width <= 1 && edge.height <= 1 && clips(style.overflowX);
      if (forReaders || outer.matches('[data-truncates], .leaflet-container')) return false;
      // A strip may scroll sideways. A whole screen may not.
      scrollsX ||=
        /auto|scroll/.test(style.overflowX) &&
        outer.scrollHeight <= outer.clientHeight + 1 &&
        edge.height < innerHeight / 2;
      scrollsY ||= /auto|scroll/.test(style.overflowY);
      // A line's box is taller than its letters.
      const slack = parseFloat(getComputedStyle(element).fontSize) / 4;
      const outsideX = box.left < edge.left - 1 || box.right > edge.right + 1;
      const outsideY = box.top < edge.top - slack || box.bottom > edge.bottom + slack;
      if (!scrollsX && clips(style.overflowX) && outsideX) return true;
      if (!scrollsY && clips(style.overflowY) && outsideY) return true;
    }
    return !scrollsX && (box.left < -1 || box.right > document.documentElement.clientWidth + 1);
  };

  const cut = [];
  const visit = (node) => {
    for (const child of [...node.childNodes, ...(node.shadowRoot?.childNodes ?? [])]) visit(child);
    if (node.nodeType !== Node.TEXT_NODE || !node.data.trim()) return;
    let element = parentOf(node);
    while (getComputedStyle(element).display === 'contents') element = parentOf(element);
    if (!element.checkVisibility({ visibilityProperty: true, opacityProperty: true })) return;
    const range = new Range();
    range.selectNodeContents(node);
    const box = range.getBoundingClientRect();
    if (box.width > 0 && isCut(element, box)) cut.push(`<${element.localName}> ${node.data.trim()}`);
  };
  visit(document.body);
  return cut;
}

/** On a screen 320 px wide with text at 200%, no text is clipped, shortened or beyond the edge. */
export async function expectNothingCutOff(page: Page, wait: { timeout?: number } = {}) {
  const viewport = page.viewportSize()!;
  await page.setViewportSize({ width: 320, height: 640 });
  await page.evaluate(() => document.documentElement.style.setProperty('font-size', '200%', 'important'));
  await settle(page);
  await expect
    .poll(() => page.evaluate(findCutOffText), { message: 'text cut off at 320 px and 200%', ...wait })
    .toEqual([]);
  await page.evaluate(() => document.documentElement.style.removeProperty('font-size'));
  await page.setViewportSize(viewport);
}
