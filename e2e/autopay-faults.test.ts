import { describe, expect, test } from 'vitest';
import { POSTGRES_BIN } from '../server/testing/cluster';
import { runAutopay } from './faults/autopay-run';
import type { Edit } from './faults/autopay-site';

// The short form of the autopay run in `npm run faults`.

const RULES = 'src/utils/autopay/collections.ts';
const CATCH_UP = 'server/services/autopay/catch-up.ts';

describe.skipIf(!POSTGRES_BIN)('three months of autopay', () => {
  test('no collection is doubled, unannounced, over the limit or missed', async () => {
    const { findings, figures } = await runAutopay({ seed: 1, customers: 14 });
    expect(findings).toEqual([]);
    expect(figures).toMatchObject({ kills: 3, debits: 32 });
  });

  test('the audit fails when guards are taken out', async () => {
    const withoutGuards: Record<string, Edit> = {
      doubled: [CATCH_UP, 'await scan(context);', ''],
      missed: [CATCH_UP, 'await takeBackAttempt(context, trx, current);', ''],
      unannounced: [RULES, 'dueDate > earliest ? dueDate : earliest', 'dueDate'],
      'over the limit': [RULES, 'amount > limit', 'false'],
    };
    const { findings } = await runAutopay({ seed: 1, customers: 14, edits: Object.values(withoutGuards) });
    expect(findings.map(({ kind }) => kind)).toEqual(expect.arrayContaining(Object.keys(withoutGuards)));
  });
});
