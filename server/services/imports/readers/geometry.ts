import { z } from 'zod';

const Position = z.tuple([z.number(), z.number()], z.unknown());
type Position = z.infer<typeof Position>;
const Line = z.array(Position);

const Geometry = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: Position }),
  z.object({ type: z.enum(['MultiPoint', 'LineString']), coordinates: Line }),
  z.object({ type: z.enum(['Polygon', 'MultiLineString']), coordinates: z.array(Line) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(Line)) }),
]);

export interface Point {
  lat: number;
  lng: number;
}

/** The centroid of the outlines' area, or the mean of their points when they enclose none. */
function centreOfOutlines(outlines: Position[][], isArea: boolean): Point | undefined {
  const [origin] = outlines.flat();
  if (!origin) return undefined;
  const byArea = { x: 0, y: 0, weight: 0 };
  const byPoint = { x: 0, y: 0, weight: 0 };

  for (const outline of outlines) {
    // Offsets from one corner keep precision, and keep a shape whole across the 180th meridian.
    const offsets = outline.map(([lng, lat]) => ({ x: wrap(lng - origin[0]), y: lat - origin[1] }));
    const ring = { x: 0, y: 0, area: 0 };
    offsets.forEach((from, index) => {
      const to = offsets[(index + 1) % offsets.length] ?? from;
      const cross = from.x * to.y - to.x * from.y;
      ring.area += cross;
      ring.x += ((from.x + to.x) * cross) / 3;
      ring.y += ((from.y + to.y) * cross) / 3;
      byPoint.x += from.x;
      byPoint.y += from.y;
      byPoint.weight += 1;
    });
    byArea.x += ring.x * Math.sign(ring.area);
    byArea.y += ring.y * Math.sign(ring.area);
    byArea.weight += Math.abs(ring.area);
  }

  const { x, y, weight } = isArea && byArea.weight > 1e-14 ? byArea : byPoint;
  const lng = origin[0] + x / weight;
  return { lat: origin[1] + y / weight, lng: Math.abs(origin[0]) <= 180 ? wrap(lng) : lng };
}

function wrap(degrees: number): number {
  return Math.abs(degrees) > 180 ? degrees - 360 * Math.sign(degrees) : degrees;
}

/** Undefined for anything that is not a GeoJSON geometry with a position. */
export function centreOf(value: unknown): Point | undefined {
  const geometry = Geometry.safeParse(value).data;
  switch (geometry?.type) {
    case undefined:
      return undefined;
    case 'Point':
      return { lat: geometry.coordinates[1], lng: geometry.coordinates[0] };
    case 'MultiPoint':
    case 'LineString':
      return centreOfOutlines([geometry.coordinates], false);
    case 'MultiLineString':
      return centreOfOutlines(geometry.coordinates, false);
    case 'Polygon':
      return centreOfOutlines(geometry.coordinates.slice(0, 1), true);
    case 'MultiPolygon':
      return centreOfOutlines(
        geometry.coordinates.flatMap((rings) => rings.slice(0, 1)),
        true,
      );
  }
}
