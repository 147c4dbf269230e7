import { dayOf } from '../../../src/utils/dates';
import { recordPeriods } from '../../storage/usage/periods.queries';
import { linesWithin } from '../../storage/usage/usage-alerts.queries';
import { keepNewerFigures, stampUnmeasured, usageRules } from '../../storage/usage/usage-import';
import { SKIP_ERASED_LINE } from '../../storage/accounts/erasures.queries';
import { day, instant } from '../imports/cells';
import { allowanceField, megabytes, numberField } from '../imports/common-fields';
import type { ImportKind } from '../imports/kind';
import { tableKind } from '../imports/table-kind';
import { usageFull, usageHigh } from './usage.notifications';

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
    allowanceMb: allowanceField,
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
  async afterChange(trx, numbers, { operator }, { isUndo }) {
    if (operator.features.usageHistory) await recordPeriods(trx, numbers, operator.timeZone, isUndo);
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
