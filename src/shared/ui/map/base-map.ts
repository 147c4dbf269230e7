import {
  canvas,
  featureGroup,
  polygon,
  type PathOptions,
  tileLayer,
  type Map as LeafletMap,
} from 'leaflet/dist/leaflet-src.esm.js';
import type { GeometryCollection, GeometryObject, Topology } from 'topojson-specification';
import { outlinesOf } from '../../../utils/outlines';
import type { Brand } from '../../contract/operator';
import { inSlices } from '../../in-slices';

const BELOW_TILES = '150';

/** Coasts and borders from Natural Earth, which ship with the app and show wherever no tile does. */
export async function drawCountries(map: LeafletMap, closed: AbortSignal): Promise<void> {
  const atlas = await import('world-atlas/countries-50m.json');
  if (closed.aborted) return;
  const world = atlas.default as unknown as Topology<{ countries: GeometryCollection }>;
  map.createPane('countries').style.zIndex = BELOW_TILES;
  const colour = (token: string): string => getComputedStyle(map.getContainer()).getPropertyValue(token);
  const colours = (): PathOptions => ({ color: colour('--outline'), fillColor: colour('--surface') });
  const style = {
    ...colours(),
    renderer: canvas({ pane: 'countries' }),
    interactive: false,
    weight: 0.75,
    fillOpacity: 1,
  };
  const land = featureGroup().addTo(map);
  // A canvas does not follow the theme's tokens by itself.
  const themeChanges = new MutationObserver(() => land.setStyle(Object.assign(style, colours())));
  themeChanges.observe(document.documentElement, { attributeFilter: ['data-theme'] });
  closed.addEventListener('abort', () => themeChanges.disconnect());
  const draw = (country: GeometryObject): void => {
    for (const rings of outlinesOf(world, country)) polygon(rings, style).addTo(land);
  };
  await inSlices(world.objects.countries.geometries, draw, closed);
}

/** Reports whether any tile shows, since their credit must. Gives a function that fetches failed tiles again. */
export function drawTiles(
  map: LeafletMap,
  { tileUrl, maxZoom }: NonNullable<Brand['map']>,
  report: (showing: boolean) => void,
): () => void {
  const [loaded, failed] = [new Set<HTMLElement>(), new Set<HTMLElement>()];
  const layer = tileLayer(tileUrl, { maxNativeZoom: maxZoom, referrerPolicy: 'strict-origin' })
    .on('tileload', ({ tile }) => loaded.add(tile))
    .on('tileerror', ({ tile }) => failed.add(tile))
    .on('tileunload', ({ tile }) => loaded.delete(tile) || failed.delete(tile))
    .on('tileload tileerror', () => report(loaded.size > 0))
    .addTo(map);
  return () => {
    if (failed.size > 0) layer.redraw();
  };
}
