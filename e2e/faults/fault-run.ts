import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { MINUTE } from '../../server/utils/durations';
import { audit, type Finding } from './audit';
import { act, addCustomers, type Customer } from './customers';
import { diceFor } from './dice';
import { auditInboxes } from './inbox-audit';
import { startMischief } from './mischief';
import { settle } from './settle';
import { startSite, type Site } from './site';

const DATABASE_DOWN_MS = 1000;

type Strike = 'kill' | 'kill at Mollie' | 'database restart';

export interface FaultRun {
  seed: number;
  /** Customers come in waves, and each wave is struck once while its requests are under way. */
  waves: number;
  waveSize: number;
  /** Only the stand-ins' refusals and losses: no kills, no restarts and no hangs. */
  mild?: boolean;
  bundle?: string;
  onWave?: (wave: number) => void;
}

/** Resolves as Mollie makes a payment, of which the server that asked cannot know yet. */
function nextCreation({ sandbox: { mollie } }: Site) {
  const { fault } = mollie;
  return new Promise<void>((resolve) => {
    mollie.fault = (operation) => {
      if (operation !== 'create') return fault(operation);
      mollie.fault = fault;
      resolve();
      return { wait: 500 };
    };
  });
}

async function sendWaves(site: Site, customers: Customer[], run: FaultRun, findings: Finding[]) {
  const { seed, waves, waveSize } = run;
  const dice = diceFor(seed, 'strikes');
  const nextStrike = dice.deck<Strike>([2, 'kill'], [1, 'kill at Mollie'], [1, 'database restart']);
  const counts = { kills: 0, databaseRestarts: 0 };
  const active = new Set<Promise<unknown>>();

  async function kill(places: number[]) {
    counts.kills += places.length;
    await Promise.all(places.map((place) => site.kill(place).then(() => site.start(place))));
  }
  async function strike(kind: Strike, ended: Promise<unknown>) {
    const moment =
      kind === 'kill at Mollie'
        ? nextCreation(site)
        : site.balancer.afterRequests(3 * waveSize + dice.below(3 * waveSize));
    await Promise.race([moment, ended]);
    // Mollie cannot tell which process is asking, so all of them go.
    if (kind === 'kill at Mollie') return kill([...site.servers.keys()]);
    if (kind === 'kill') return kill([dice.below(site.servers.length)]);
    counts.databaseRestarts++;
    await site.cluster.crash();
    await sleep(DATABASE_DOWN_MS);
    await site.cluster.start();
  }

  for (let wave = 0; wave < waves; wave++) {
    while (active.size > waveSize) await Promise.race(active);
    const acts = customers.slice(wave * waveSize, (wave + 1) * waveSize).map((customer) => {
      const acting = act(site, customer)
        .catch((error) => findings.push({ kind: 'gave up', detail: `${customer.username}: ${error}` }))
        .finally(() => active.delete(acting));
      active.add(acting);
      return acting;
    });
    if (!run.mild) await strike(nextStrike(), Promise.all(acts));
    run.onWave?.(wave + 1);
  }
  await Promise.all(active);
  return counts;
}

async function countSweeps({ db }: Site) {
  return (await sql`select from pgboss.job where name = 'sweep-payments'`.execute(db)).rows.length;
}

/** Each customer pays their bills and orders a service while things break. The findings are what went wrong. */
export async function runFaults(run: FaultRun) {
  const started = Date.now();
  const site = await startSite({ bundle: run.bundle });
  try {
    const customers = await addCustomers(site, run.waves * run.waveSize, run.seed);
    const mischief = startMischief(site.sandbox, run.seed, !run.mild);
    const findings: Finding[] = [];
    const strikes = await sendWaves(site, customers, run, findings);
    for (const { logs } of site.history.filter((server) => server.hasCrashed())) {
      findings.push({ kind: 'crashed', detail: logs.slice(-30).join('\n') });
    }
    const sweeps = await countSweeps(site);
    const minutes = Math.floor(Date.now() / MINUTE) - Math.floor(started / MINUTE) + 1;
    if (sweeps > minutes)
      findings.push({ kind: 'scheduled twice', detail: `${sweeps} sweeps in ${minutes} minutes` });
    // A quick run could otherwise end before the queue has met one refusal.
    const patience = AbortSignal.timeout(MINUTE);
    while (!mischief.struck['Back office: 500'] && !patience.aborted) await sleep(100);
    mischief.heal();
    await settle(site);
    findings.push(...(await audit(site, customers)), ...(await auditInboxes(site)));

    const { mollie, provisioning, backOffice } = site.sandbox;
    const paid = mollie.payments().filter(({ status }) => status === 'paid');
    const figures = {
      ...strikes,
      sweeps,
      payments: mollie.payments().length,
      paid: paid.length,
      payers: new Set(paid.map(({ description }) => description.split('/')[0])).size,
      forSeveralBills: paid.filter(({ description }) => description.includes(',')).length,
      refunds: paid.flatMap(({ refunds }) => refunds).length,
      orders: provisioning.orders.size,
      events: new Set(backOffice.received.map(({ id }) => id)).size,
      deliveries: backOffice.received.length,
      answers: site.balancer.statuses,
      faults: mischief.struck,
    };
    return { findings, figures };
  } finally {
    await site.close();
  }
}
