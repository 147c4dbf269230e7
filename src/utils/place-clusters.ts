import Supercluster from 'supercluster';
import type { Point } from './distance';
import { groupBy } from './group-by';

const TILE_PX = 256;
const RADIUS_PX = 64;
/** Places this close together on the screen end up in one pin anyway. */
const CELL_PX = 8;

export interface Cluster<T> extends Point {
  readonly count: number;
  readonly places: () => T[];
}

/** One zoom level's pins. Places are first gathered in small cells, which leaves far fewer to cluster. */
export class PlaceClusters<T extends Point> {
  private readonly index: Supercluster<{ cell: T[] }, { count: number }>;

  constructor(
    places: readonly T[],
    private readonly zoom: number,
  ) {
    const columns = (TILE_PX * 2 ** zoom) / CELL_PX;
    const step = (degrees: number): number => Math.floor(((degrees + 180) / 360) * columns);
    const cells = groupBy(places, ({ lat, lng }) => step(lat) * (columns + 1) + step(lng));
    this.index = new Supercluster<{ cell: T[] }, { count: number }>({
      radius: RADIUS_PX,
      extent: TILE_PX,
      minZoom: zoom,
      maxZoom: zoom,
      map: ({ cell }) => ({ count: cell.length }),
      reduce: (sum, { count }) => void (sum.count += count),
    }).load(
      [...cells.values()].map((cell) => ({
        type: 'Feature',
        properties: { cell },
        geometry: { type: 'Point', coordinates: [cell[0]?.lng ?? 0, cell[0]?.lat ?? 0] },
      })),
    );
  }

  within(box: [west: number, south: number, east: number, north: number]): Cluster<T>[] {
    return this.index.getClusters(box, this.zoom).map(({ properties, geometry }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      if ('cell' in properties)
        return { lat, lng, count: properties.cell.length, places: () => properties.cell };
      const places = (): T[] =>
        this.index.getLeaves(properties.cluster_id, Infinity).flatMap((leaf) => leaf.properties.cell);
      return { lat, lng, count: properties.count, places };
    });
  }
}
