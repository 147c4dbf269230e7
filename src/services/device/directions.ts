import { platform } from '../../shared/platform';
import type { Point } from '../../utils/distance';

/** The link that opens this device's maps app. iOS does not document `geo:`, and browsers have no handler. */
export function directionsLink({ lat, lng, name }: Point & { name: string }): string {
  const point = `${lat},${lng}`;
  if (platform() === 'ios') return `https://maps.apple.com/?daddr=${point}`;
  if (platform() === 'web') return `https://www.google.com/maps/dir/?api=1&destination=${point}`;
  // Brackets delimit the pin's label.
  return `geo:${point}?q=${point}(${encodeURIComponent(name.replace(/[()]/g, ''))})`;
}
