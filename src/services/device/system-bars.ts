import { SystemBars, SystemBarsStyle, SystemBarType } from '@capacitor/core';
import { isPhone, platform } from '../../shared/platform';

type Ground = 'light' | 'dark';

const STYLES = { light: SystemBarsStyle.Light, dark: SystemBarsStyle.Dark };

/**
 * Gives the system bars' icons the colour that shows on what lies under each, until the returned function
 * is called. Where Android keeps the page out from under a bar, as up to 14, that is the theme's graphite.
 */
export function matchSystemBars(top: Ground, bottom: Ground): () => void {
  if (!isPhone()) return () => undefined;
  const insets = document.body.appendChild(document.createElement('div'));
  insets.style.cssText =
    'position: fixed; box-sizing: content-box; padding: var(--safe-top) 1px var(--safe-bottom)';
  insets.style.visibility = 'hidden';
  const observer = new ResizeObserver(() => {
    const { paddingTop, paddingBottom } = getComputedStyle(insets);
    const styleOver = (ground: Ground, inset: string): SystemBarsStyle =>
      STYLES[platform() === 'android' && parseFloat(inset) === 0 ? 'dark' : ground];
    void SystemBars.setStyle({ style: styleOver(bottom, paddingBottom), bar: SystemBarType.NavigationBar });
    // Last, because iOS ignores `bar` and styles its status bar with every call.
    void SystemBars.setStyle({ style: styleOver(top, paddingTop), bar: SystemBarType.StatusBar });
  });
  observer.observe(insets, { box: 'border-box' });
  return () => {
    observer.disconnect();
    insets.remove();
  };
}
