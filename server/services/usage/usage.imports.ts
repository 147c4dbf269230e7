import { dayOf } from '../../../src/utils/dates';
import { linesWithin } from '../../storage/usage/usage-alerts.queries';
import { keepNewerFigures, stampUnmeasured, usageRules } from '../../storage/usage/usage-import';
import { SKIP_ERASED_LINE } from '../../storage/accounts/erasures.queries';
import { day, instant, number } from '../imports/cells';
import type { CellType } from '../imports/cells/cell-type';
import { numberField } from '../imports/common-fields';
import type { ImportKind } from '../imports/kind';
import { tableKind } from '../imports/table-kind';
import { usageFull, usageHigh } from './usage.notifications';

const UNLIMITED = /^(unlimited|unbegrenzt|flat(rate)?|∞)$/i;
const megabytes = number({ min: -1e12, max: 1e12, unit: 'MB' });
const allowance: CellType<number | null> = {
  ...megabytes,
  parse: (cell, context) => (UNLIMITED.test(String(cell)) ? null : megabytes.parse(cell, context)),
};

const usage = tableKind({
  ...usageRules,
  name: 'usage',
  scope: 'customers',
  table: 'usage',
  noun: ['usage record', 'usage records'],
  key: ['number'],
  fields: {
    number: numberField,
    usedMb: { type: megabytes, aliases: ['used', 'usage mb', 'data used', 'verbrauch mb', 'verbraucht'] },
    allowanceMb: {
      type: allowance,
      optional: true,
      aliases: ['allowance', 'limit mb', 'quota mb', 'volumen mb'],
    },
    resetDate: { type: day, aliases: ['reset', 'resets on', 'renewal date', 'stichtag'] },
    measuredAt: { type: instant(), optional: true, aliases: ['measured', 'as of', 'timestamp', 'stand'] },
  },
  expires: true,
  skips: [SKIP_ERASED_LINE],
  undoDepth: 3,
  tells({ added, changed }, { now, operator }) {
    const today = dayOf(now().getTime(), operator.timeZone);
    return [usageHigh, usageFull].map((kind) => ({
      kind,
      causes: linesWithin(kind.band, today, [added, changed]),
    }));
  },
  async match(trx, { absent, staging, notes, context }) {
    // A row is one whole measurement, so nothing of the one before may stay.
    absent.clear();
    const staged = staging.table('usage');
    await stampUnmeasured(trx, staged, context.now());
    const older = await keepNewerFigures(trx, staged, context.now());
    if (older > 0) notes.push(`Rows left aside, since newer figures are stored: ${older}.`);
  },
});

export const usageImports: ImportKind[] = [usage];
