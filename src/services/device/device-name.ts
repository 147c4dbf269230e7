import { platform } from '../../shared/platform';

// In order: Edge also calls itself Chrome, Chrome Safari, and Android Linux.
const BROWSERS = { Edg: 'Edge', Firefox: 'Firefox', Chrome: 'Chrome', Safari: 'Safari' };
const SYSTEMS = {
  Android: 'Android',
  iPhone: 'iPhone',
  iPad: 'iPad',
  Windows: 'Windows',
  Mac: 'Mac',
  Linux: 'Linux',
};

function firstIn(names: Record<string, string>): string | undefined {
  return Object.entries(names).find(([mark]) => navigator.userAgent.includes(mark))?.[1];
}

/** What the list of signed-in devices calls this one. */
export function deviceName(): string | undefined {
  if (platform() === 'android') return 'Android';
  if (platform() === 'ios') return navigator.userAgent.includes('iPhone') ? 'iPhone' : 'iPad';
  return [firstIn(BROWSERS), firstIn(SYSTEMS)].filter(Boolean).join(', ') || undefined;
}
