import { divIcon, marker, type Map as LeafletMap, type Marker } from 'leaflet/dist/leaflet-src.esm.js';
import type { CityLabel } from '../../../utils/city-labels';
import type { Point } from '../../../utils/distance';

const PIN_SIZE = 44;
const PIN_BOX = { width: 32, height: 32 };
/** In pixels, as place-map.css draws a label: its middle is `drop` below its city. */
const LABEL = { letter: 7, height: 16, drop: 29 };
const MAX_LABELS = 25;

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

/** `placeId` is given for a pin that stands for one place. */
export function pinMark(
  at: Point,
  label: string,
  count: string,
  onClick: () => void,
  placeId?: string,
): Marker {
  const button = Object.assign(document.createElement('button'), { type: 'button', textContent: count });
  button.setAttribute('aria-label', label);
  if (placeId !== undefined) button.dataset['place'] = placeId;
  return mark(at, count ? 'map-cluster' : 'map-pin', button).on('click', onClick);
}

export function markChosen(pins: readonly Marker[], ids: readonly string[]): void {
  for (const pin of pins) {
    const button = pin.getElement()?.querySelector<HTMLElement>('[data-place]');
    button?.setAttribute('aria-pressed', String(ids.includes(button.dataset['place'] ?? '')));
  }
}

export function positionMark(at: Point, label: string): Marker {
  const dot = document.createElement('span');
  dot.setAttribute('role', 'img');
  dot.setAttribute('aria-label', label);
  return mark(at, 'map-position', dot, -500);
}

/** On the screen, by its middle. */
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

function overlap(one: Box, other: Box): boolean {
  return (
    Math.abs(one.x - other.x) < (one.width + other.width) / 2 &&
    Math.abs(one.y - other.y) < (one.height + other.height) / 2
  );
}

/** The cities in view whose labels have room beside each other and the pins, in the order given. */
export function cityMarks(map: LeafletMap, cities: readonly CityLabel[], pins: readonly Marker[]): Marker[] {
  const taken = pins.map((pin): Box => {
    const { x, y } = map.latLngToContainerPoint(pin.getLatLng());
    return { x, y, ...PIN_BOX };
  });
  const bounds = map.getBounds();
  const placed: CityLabel[] = [];
  for (const city of cities) {
    if (placed.length === MAX_LABELS) break;
    if (!bounds.contains([city.lat, city.lng])) continue;
    const { x, y } = map.latLngToContainerPoint([city.lat, city.lng]);
    const label = { x, y: y + LABEL.drop, width: city.name.length * LABEL.letter, height: LABEL.height };
    if (taken.some((other) => overlap(label, other))) continue;
    taken.push(label);
    placed.push(city);
  }
  return placed.map((city) =>
    mark(city, 'map-city', Object.assign(document.createElement('span'), { textContent: city.name }), -1000),
  );
}
