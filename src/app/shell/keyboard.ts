/** Less than this is a browser's toolbar sliding, not a keyboard. */
const SMALLEST_KEYBOARD_PX = 120;

/**
 * Android shrinks the page for its keyboard. iOS lays the keyboard over it, so `--keyboard` tells the
 * frames how much is covered. Either way, the field being typed in is scrolled into what is left.
 */
export function keepFieldsAboveKeyboard(): void {
  const viewport = window.visualViewport;
  const root = document.documentElement;
  if (!viewport) return;
  let fullHeight = viewport.height;
  let width = viewport.width;

  viewport.addEventListener('resize', () => {
    if (viewport.scale > 1.01) return;
    const field = document.activeElement?.matches('input, textarea') ? document.activeElement : undefined;
    if (!field || viewport.width !== width) fullHeight = viewport.height;
    fullHeight = Math.max(fullHeight, viewport.height);
    width = viewport.width;

    const covered = root.clientHeight - viewport.height;
    const open = Math.max(covered, fullHeight - viewport.height) >= SMALLEST_KEYBOARD_PX;
    root.classList.toggle('keyboard-open', open);
    root.style.setProperty('--keyboard', `${open ? Math.max(0, covered) : 0}px`);
    if (!open) return;
    // iOS has pushed the whole page up by now, header and all.
    scrollTo(0, 0);
    requestAnimationFrame(() => field?.scrollIntoView({ block: 'nearest' }));
  });
}
