import { divIcon, marker, type Map as LeafletMap, type Marker } from 'leaflet/dist/leaflet-src.esm.js';
import type { CityLabel } from '../../../utils/city-labels';
import type { Point } from '../../../utils/distance';

const PIN_SIZE = 44;
const MAX_LABELS = 25;
const LABEL_ROOM = { x: 96, y: 40 };

/** Marks are built as elements, never from markup, because names come from imported files. */
function mark(at: Point, className: string, element: HTMLElement, zIndexOffset = 0): Marker {
  const icon = divIcon({ className, html: element, iconSize: [PIN_SIZE, PIN_SIZE] });
  return marker([at.lat, at.lng], {
    icon,
    keyboard: false,
    interactive: element.tagName === 'BUTTON',
    zIndexOffset,
  });
}

export function pinMark(at: Point, label: string, count: string, onClick: () => void): Marker {
  const button = Object.assign(document.createElement('button'), { type: 'button', textContent: count });
  button.setAttribute('aria-label', label);
  return mark(at, count ? 'map-cluster' : 'map-pin', button).on('click', onClick);
}

export function positionMark(at: Point, label: string): Marker {
  const dot = document.createElement('span');
  dot.setAttribute('role', 'img');
  dot.setAttribute('aria-label', label);
  return mark(at, 'map-position', dot, -500);
}

/** The cities in view whose labels have room, in the order given. */
export function cityMarks(map: LeafletMap, cities: readonly CityLabel[]): Marker[] {
  const bounds = map.getBounds();
  const placed: { city: CityLabel; x: number; y: number }[] = [];
  for (const city of cities) {
    if (placed.length === MAX_LABELS) break;
    if (!bounds.contains([city.lat, city.lng])) continue;
    const { x, y } = map.latLngToContainerPoint([city.lat, city.lng]);
    const crowded = placed.some(
      (other) => Math.abs(other.x - x) < LABEL_ROOM.x && Math.abs(other.y - y) < LABEL_ROOM.y,
    );
    if (!crowded) placed.push({ city, x, y });
  }
  return placed.map(({ city }) =>
    mark(city, 'map-city', Object.assign(document.createElement('span'), { textContent: city.name }), -1000),
  );
}
