import { canvas, polygon, type LatLngTuple, type Map as LeafletMap } from 'leaflet/dist/leaflet-src.esm.js';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

const BELOW_TILES = '150';

/** A ring that crosses the 180th meridian would otherwise be drawn right across the world. */
function unwrap(ring: number[][]): LatLngTuple[] {
  let previous = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previous = lng - 360 * Math.round((lng - previous) / 360);
    return [lat, previous];
  });
}

/** Coasts and borders from Natural Earth, which ship with the app and show wherever no tile does. */
export async function drawCountries(map: LeafletMap, isOpen: () => boolean): Promise<void> {
  const atlas = await import('world-atlas/countries-50m.json');
  if (!isOpen()) return;
  const world = atlas.default as unknown as Topology<{ countries: GeometryCollection }>;
  map.createPane('countries').style.zIndex = BELOW_TILES;
  const colour = (token: string): string => getComputedStyle(map.getContainer()).getPropertyValue(token);
  const style = {
    renderer: canvas({ pane: 'countries' }),
    interactive: false,
    color: colour('--outline'),
    weight: 0.75,
    fillColor: colour('--surface'),
    fillOpacity: 1,
  };
  for (const { geometry } of feature(world, world.objects.countries).features) {
    const parts =
      geometry.type === 'Polygon'
        ? [geometry.coordinates]
        : geometry.type === 'MultiPolygon'
          ? geometry.coordinates
          : [];
    for (const rings of parts) polygon(rings.map(unwrap), style).addTo(map);
  }
}
