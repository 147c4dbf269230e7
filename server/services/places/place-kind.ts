import { NOTED } from '../../storage/imports/staging';
import { stagedColumn } from '../../storage/imports/table-shape';
import type { Target } from '../../storage/imports/target';
import { rejectTakenIds } from '../../storage/places/places.queries';
import type { PlaceRow } from '../../storage/places/places.tables';
import { formatCount, type Noun } from '../../utils/wording';

import type { Fields, RowOf } from '../imports/fields';
import type { ImportKind } from '../imports/kind';
import { IMPORT_LIMITS } from '../imports/limits';
import { ImportRefused, RowProblem } from '../imports/problems';
import type { ImportRun } from '../imports/run';
import { TableReader } from '../imports/table-reader';
import { recordAccess } from '../imports/table-records';
import { PLACE_FIELDS, toPlace, unread, type Details, type PlaceCells } from './place-row';
import { reconcile, type Entry } from './reconcile-places';

interface PlaceKindSpec<F extends Fields> {
  readonly name: 'shops' | 'hotspots';
  readonly noun: Noun;
  readonly fields: F;
  /** The stored fields beyond those of every place, each with the fields that can fill it. */
  readonly stored: Readonly<Record<string, readonly (keyof F)[]>>;
  readonly notices: NonNullable<Target['notices']>;
  /** Makes the function that turns a valid row into the values of `stored`. */
  details(
    run: ImportRun,
  ): (row: RowOf<F>, warn: (field: keyof F, reason: string, how?: 'add' | 'remark') => void) => Details;
}

async function stagePlaces(run: ImportRun, spec: PlaceKindSpec<Fields>): Promise<void> {
  const reader = await TableReader.open<Fields & typeof PLACE_FIELDS>(
    run.source,
    { ...PLACE_FIELDS, ...spec.fields },
    run,
  );
  run.notes.push(...reader.notes());
  if (!reader.has('name'))
    run.notes.push(
      'No column holds names, so places are named by their address. Name one with --map name=COLUMN.',
    );
  for (const [name, sources] of Object.entries({ address: ['address', 'street'], ...spec.stored })) {
    const isGiven =
      sources.some((source) => reader.has(source)) || (name === 'timeZone' && run.options.timeZone);
    if (!isGiven) run.absent.add(stagedColumn(name));
  }

  const detailsOf = spec.details(run);
  const entries: Entry[] = [];
  const sparedIds = new Set<string>();
  for await (const batch of reader.batches()) {
    for (const { row, cells, values, problem } of batch) {
      if (row > IMPORT_LIMITS.placeRows) {
        throw new ImportRefused(
          `A file of places may have ${formatCount(IMPORT_LIMITS.placeRows)} rows. Split it.`,
          'too-large',
        );
      }
      const details =
        problem === null
          ? detailsOf(values, (field, reason, how = 'add') =>
              run.warnings[how](row, reader.describe(field, cells, reason)),
            )
          : {};
      const place = toPlace(values as PlaceCells, details, run.operator);
      if (place instanceof RowProblem) {
        run.rejected.add(row, problem ?? reader.describe(place.field, cells, place.reason));
        if (values.id !== null) sparedIds.add(values.id);
      } else if (problem === null) {
        entries.push({ row, place, details });
      } else {
        run.rejected.add(row, problem);
        sparedIds.add(place.id);
      }
    }
  }

  if (entries.length === 0 && !reader.has('coordinates') && !(reader.has('lat') && reader.has('lng'))) {
    throw new ImportRefused(
      `No columns hold lat and lng. The file has: ${reader.header}. Name them with --map lat=COLUMN --map lng=COLUMN, or --map coordinates=COLUMN.`,
    );
  }

  const stored = Object.keys(spec.stored);
  const writer = await run.staging.create(spec.name, {
    ...{ row: 'integer', problem: 'text', id: 'text', name: 'text', city: 'text', address: 'text' },
    ...{ lat: 'double precision', lng: 'double precision' },
    ...Object.fromEntries(stored.map((name) => [stagedColumn(name), 'text'])),
  });
  const toStaged = (
    row: number,
    problem: string | null,
    place: Partial<PlaceRow>,
    details: Details = {},
  ): unknown[] => [
    ...[row, problem, place.id, place.name, place.city, place.address, place.lat, place.lng],
    ...stored.map((name) => details[name]),
  ];
  await writer.write(
    reconcile(entries, run).map(({ row, place, details, isRejected }) =>
      toStaged(row, isRejected ? NOTED : null, place, details),
    ),
  );
  await writer.write([...sparedIds].map((id) => toStaged(0, NOTED, { id })));
  await writer.close();
}

export function placeKind<const F extends Fields>(typed: PlaceKindSpec<F>): ImportKind {
  const spec = typed as unknown as PlaceKindSpec<Fields>;
  const shown = ['name', 'city', 'address', 'lat', 'lng', ...Object.keys(spec.stored)];
  return {
    name: spec.name,
    scope: 'content',
    content: [spec.name],
    fields: { ...PLACE_FIELDS, ...spec.fields },
    targets: [
      {
        table: spec.name,
        noun: spec.noun,
        key: ['id'],
        columns: shown.map(stagedColumn),
        notices: [
          { what: 'name', columns: ['name'] },
          { what: 'address', columns: ['address', 'city'] },
          { what: 'position', columns: ['lat', 'lng'] },
          ...spec.notices,
        ],
      },
    ],
    stage: (run) => stagePlaces(run, spec),
    async match(trx, { staging, options }) {
      if (!options.replace) await rejectTakenIds(trx, staging, spec.name);
    },
    records: recordAccess({
      key: ['id'],
      fields: { id: PLACE_FIELDS.id, ...Object.fromEntries(shown.map((name) => [name, { type: unread }])) },
    }),
  };
}
