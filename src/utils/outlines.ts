import { feature } from 'topojson-client';
import type { GeometryObject, Topology } from 'topojson-specification';

type Ring = [lat: number, lng: number][];

/** A ring that crosses the 180th meridian would otherwise be drawn right across the world. */
function unwrap(ring: number[][]): Ring {
  let previous = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previous = lng - 360 * Math.round((lng - previous) / 360);
    return [lat, previous];
  });
}

/** Each piece of a country, as its outline followed by its holes. */
export function outlinesOf(world: Topology, country: GeometryObject): Ring[][] {
  const { geometry } = feature(world, country) as GeoJSON.Feature;
  if (geometry.type === 'Polygon') return [geometry.coordinates.map(unwrap)];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.map((rings) => rings.map(unwrap)) : [];
}
