import { locale } from './language';

export function count(value: number): string {
  return value.toLocaleString(locale());
}

export function percent(share: number): string {
  return share.toLocaleString(locale(), { style: 'percent' });
}

export function duration(
  minutes: number,
  unit: 'minute' | 'hour' = minutes < 120 ? 'minute' : 'hour',
): string {
  const value = unit === 'hour' ? minutes / 60 : minutes;
  return value.toLocaleString(locale(), { style: 'unit', unit, maximumFractionDigits: 1 });
}
