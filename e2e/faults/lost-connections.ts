import { importRecords } from '../../server/cli/import-client';
import { startCluster } from '../../server/testing/cluster';
import { billsOf, failureOf, Findings, secondsSince, startSmallOperator } from './small-operator';
import { startWire } from './wire';

const CUSTOMERS = 200;

type Site = Awaited<ReturnType<typeof startSmallOperator>>;
type Wire = Awaited<ReturnType<typeof startWire>>;

async function overWire<Figures>(run: (site: Site, wire: Wire, findings: Findings) => Promise<Figures>) {
  const cluster = await startCluster();
  const wire = await startWire(cluster);
  const findings = new Findings();
  try {
    const site = await startSmallOperator(CUSTOMERS, { settings: { DATABASE_URL: wire.url } });
    const figures = await run(site, wire, findings).finally(site.close);
    return { findings: findings.list, figures };
  } finally {
    wire.close();
    cluster.close();
  }
}

/** Every open connection goes silent, one of them an import's. Requests must fail and then work again, as must jobs. */
export const runFrozenConnections = () =>
  overWire(async ({ server, sandbox, get, pay }, wire, findings) => {
    const ask = () => Promise.all(['/readyz', '/v1/bills', '/v1/sessions', '/v1/payments'].map(get));
    await Promise.all([ask(), ask(), ask()]);
    const reached = wire.freezeAfter(/insert into "?bills/);
    const importing = failureOf(importRecords(server.admin, 'bills', billsOf(CUSTOMERS, '2026-02')));
    await reached;
    const frozen = Date.now();

    const statuses = (await ask()).map(({ status }) => status);
    const failedAfter = secondsSince(frozen);
    findings.expect('no refusal', statuses.includes(503) && !statuses.includes(500), statuses);
    await findings.eventually('no recovery', async () => (await ask()).every(({ status }) => status === 200));
    const answeredAfter = secondsSince(frozen);

    await findings.eventually('no checkout', async () => (await pay()).status < 300);
    await sandbox.mollie.setStatus(sandbox.mollie.payments().at(-1).id, 'paid');
    await findings.eventually('jobs stuck', async () => {
      await get(`/v1/bills/${(await get('/v1/bills')).body.items?.[0].id}`);
      return sandbox.backOffice.received.some(({ type }) => type === 'payment.paid');
    });
    const jobsAfter = secondsSince(frozen);

    const failure = await importing;
    findings.expect('import not failed', /busy/i.test(failure), failure);
    const again = await importRecords(server.admin, 'bills', billsOf(CUSTOMERS, '2026-02'));
    findings.expect('import not whole', again.added === CUSTOMERS, again);
    return { failedAfter, answeredAfter, jobsAfter, importedAgainAfter: secondsSince(frozen) };
  });

/** An import loses its connection while it holds every bill's lock, and PostgreSQL is not told. */
export const runOrphanedImport = () =>
  overWire(async ({ server, get, pay }, wire, findings) => {
    const cut = wire.cutAfter(/update "?bills/);
    const corrected = billsOf(CUSTOMERS, '2026-01', '29.99');
    const failure = await failureOf(importRecords(server.admin, 'bills', corrected));
    await cut;
    findings.expect('import not failed', /busy/i.test(failure), failure);

    const failed = Date.now();
    const { status, body } = await pay();
    findings.expect('payment held up', status < 300, body);
    const paidAfter = secondsSince(failed);
    const { items } = (await get('/v1/bills')).body;
    findings.expect('import half done', !JSON.stringify(items).includes('29.99'), items);
    return { paidAfter };
  });
