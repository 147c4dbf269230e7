import { HOUR_MS, instantAt } from '../../../src/utils/dates';
import { groupBy } from '../../../src/utils/group-by';
import type { PlaceRow } from '../../storage/places/places.tables';
import { formatCount } from '../../utils/wording';
import { quote } from '../imports/problems';
import type { ImportRun } from '../imports/run';
import { seemsSwapped, swapDetector } from './coordinates';
import { siteOf, type Details } from './place-row';

export interface Entry {
  row: number;
  place: PlaceRow;
  details: Details;
  isRejected?: boolean;
}

const DEGREES_AN_HOUR = 15;

/** A file that is swapped throughout agrees with itself. The places may truly be abroad, so it is not refused. */
function warnIfAllSwapped(places: PlaceRow[], { options, operator, notices }: ImportRun): void {
  const zone = options.timeZone ?? operator.timeZone;
  const noonIn = (timeZone: string): number => instantAt('2020-01-15', '12:00', timeZone);
  if (!seemsSwapped(places, (DEGREES_AN_HOUR * (noonIn('UTC') - noonIn(zone))) / HOUR_MS)) return;
  notices.push(
    `The places lie far from the time zone ${zone}, and would lie in it with latitude and longitude swapped. Check one, and if so import them with the columns mapped the other way round`,
  );
}

/** Rejects swapped coordinates and ids on two sites, and merges the rows of one site. */
export function reconcile(entries: Entry[], run: ImportRun): Entry[] {
  const reject = (entry: Entry, reason: string): void => {
    entry.isRejected = true;
    run.rejected.add(entry.row, reason);
  };
  const places = entries.map(({ place }) => place);
  warnIfAllSwapped(places, run);
  const isSwapped = swapDetector(places);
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
