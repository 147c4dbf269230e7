import { describe, expect, test } from 'vitest';
import { POSTGRES_BIN } from '../server/testing/cluster';
import { runEmbeddedKills } from './faults/embedded-kills';
import { runFaults } from './faults/fault-run';
import { withMutant } from './faults/mutant';

// The short form of `npm run faults`.

describe.skipIf(!POSTGRES_BIN)('three processes on PostgreSQL', () => {
  test("after kills, a database restart and failing providers, our records equal the stand-ins'", async () => {
    const { findings, figures } = await runFaults({ seed: 1, waves: 4, waveSize: 12 });
    expect(findings).toEqual([]);
    expect(figures).toMatchObject({ kills: 5, databaseRestarts: 1, payers: 45, refunds: 12, orders: 48 });
  });

  test('the audit fails when guards are taken out', async () => {
    const withoutGuards = {
      'charged twice': [
        // Each request sees only the attempt that it made itself.
        ['.filter(overlaps)', '.filter(({ id }) => id === order.own)'],
        ['if (payment) await createCheckout(', 'if ((order.own = payment.id)) await createCheckout('],
        ['create unique index payment_bills_one_live', 'create index'],
        [' && isPayable(balances, row.id)', ''],
      ],
      'payment lost': [['metadata: { attempt, bill', 'metadata: { bill']],
      'ordered twice': [
        [' !== "pending") return true;', ' !== "never") return true;'],
        ['create unique index one_pending_order', 'create index'],
      ],
      'event lost': [['throw new Error(`The webhook answered', 'void (`']],
    } satisfies Record<string, [string, string][]>;
    const { findings } = await withMutant(Object.values(withoutGuards).flat(), (bundle) =>
      runFaults({ seed: 1, waves: 1, waveSize: 16, mild: true, bundle }),
    );
    expect(findings.map(({ kind }) => kind)).toEqual(expect.arrayContaining(Object.keys(withoutGuards)));
  });
});

test('the embedded database keeps every acknowledged write through kills, the first of them while it is made', async () => {
  expect((await runEmbeddedKills({ seed: 1, kills: 3 })).findings).toEqual([]);
});
