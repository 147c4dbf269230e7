import { groupBy } from '../../../src/utils/group-by';
import type { PlaceRow } from '../../storage/places/places.tables';
import { formatCount } from '../../utils/wording';
import { quote } from '../imports/problems';
import type { ImportRun } from '../imports/run';
import { swapDetector } from './coordinates';
import { siteOf, type Details } from './place-row';

export interface Entry {
  row: number;
  place: PlaceRow;
  details: Details;
  isRejected?: boolean;
}

/** Rejects swapped coordinates and ids on two sites, and merges the rows of one site. */
export function reconcile(entries: Entry[], run: ImportRun): Entry[] {
  const reject = (entry: Entry, reason: string): void => {
    entry.isRejected = true;
    run.rejected.add(entry.row, reason);
  };
  const isSwapped = swapDetector(entries.map(({ place }) => place));
  const plausible: Entry[] = [];
  for (const entry of entries) {
    const { lat, lng } = entry.place;
    if (isSwapped(entry.place)) {
      reject(
        entry,
        `Columns "lat" and "lng": "${lat}, ${lng}" is far from the other rows, and among them when swapped. Swap the two values.`,
      );
    } else plausible.push(entry);
  }
  const byId = groupBy(plausible, ({ place }) => place.id);

  const merged = new Set<Entry>();
  for (const [first, ...others] of byId.values()) {
    if (!first) continue;
    const rival = others.find(({ place }) => siteOf(place) !== siteOf(first.place));
    for (const entry of rival ? [first, ...others] : []) {
      const other = siteOf(entry.place) === siteOf(first.place) ? rival : first;
      reject(
        entry,
        `Column "id": ${quote(entry.place.id)} is also the id of another site, in row ${other?.row ?? ''}. Give each its own, or pass --map id= to have ids made.`,
      );
    }
    for (const entry of rival ? [] : others) {
      merged.add(entry);
      first.place.address ??= entry.place.address;
      for (const [name, value] of Object.entries(entry.details)) first.details[name] ??= value;
    }
  }
  if (merged.size > 0)
    run.notes.push(
      `Rows merged into another with the same name and coordinates: ${formatCount(merged.size)}.`,
    );
  return entries.filter((entry) => !merged.has(entry));
}
