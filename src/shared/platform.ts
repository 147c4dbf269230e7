export type Platform = 'android' | 'ios' | 'web';

/** A phone's bridge defines `Capacitor` before any script runs, so any layer can ask without importing it. */
export function platform(): Platform {
  const { Capacitor } = globalThis as { Capacitor?: { getPlatform?: () => Platform } };
  return Capacitor?.getPlatform?.() ?? 'web';
}

export function isPhone(): boolean {
  return platform() !== 'web';
}
