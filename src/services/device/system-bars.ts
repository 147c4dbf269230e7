import { SystemBars, SystemBarsStyle, SystemBarType } from '@capacitor/core';
import { isPhone } from '../../shared/platform';

type Ground = 'light' | 'dark';

/** Gives the system bars' icons the colour that shows on what lies under each. */
export async function matchSystemBars(top: Ground, bottom: Ground): Promise<void> {
  if (!isPhone()) return;
  const styles = { light: SystemBarsStyle.Light, dark: SystemBarsStyle.Dark };
  await Promise.all([
    SystemBars.setStyle({ style: styles[bottom], bar: SystemBarType.NavigationBar }),
    // Last, because iOS ignores `bar` and styles its status bar with every call.
    SystemBars.setStyle({ style: styles[top], bar: SystemBarType.StatusBar }),
  ]);
}
