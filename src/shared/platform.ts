export type Platform = 'android' | 'ios' | 'web';

/**
 * Screens never ask. A phone's bridge defines `Capacitor` before any script runs, so
 * asking it directly keeps Capacitor's own code out of the browser's first screen.
 */
export function platform(): Platform {
  const { Capacitor } = globalThis as { Capacitor?: { getPlatform?: () => Platform } };
  return Capacitor?.getPlatform?.() ?? 'web';
}

export function isPhone(): boolean {
  return platform() !== 'web';
}
