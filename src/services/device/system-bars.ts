import { isPhone } from '../../shared/platform';

/** The status bar lies over the page's ground. The navigation bar lies over graphite in both themes. */
export async function matchSystemBars(theme: 'light' | 'dark'): Promise<void> {
  if (!isPhone()) return;
  const { SystemBars, SystemBarsStyle, SystemBarType } = await import('@capacitor/core');
  await SystemBars.setStyle({ style: SystemBarsStyle.Dark, bar: SystemBarType.NavigationBar });
  // Last, because iOS ignores `bar` and styles its status bar with every call.
  const style = theme === 'dark' ? SystemBarsStyle.Dark : SystemBarsStyle.Light;
  await SystemBars.setStyle({ style, bar: SystemBarType.StatusBar });
}
