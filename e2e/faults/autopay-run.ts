import { sql } from 'kysely';
import type { Fault } from '../../sandbox/stand-ins/mollie';
import type { WebhookFate } from '../../sandbox/stand-ins/mollie/webhooks';
import { importRecords } from '../../server/cli/import-client';
import { callAt } from '../../server/testing/call';
import { addCustomer } from '../../server/testing/test-customers';
import { DAY, HOUR } from '../../server/utils/durations';
import { addDays, addMonths, dayOf, daysBetween, instantAt } from '../../src/utils/dates';
import type { Finding } from './audit';
import { startAutopaySite, type AutopaySite, type Edit } from './autopay-site';
import { diceFor } from './dice';

const ZONE = 'Europe/Berlin';
const LIMIT = 45;
const NOTICE_DAYS = 14;
/** Days of the run. The second month's bills fall due between the backup and its restore. */
const [BILLING_DAYS, OFF_DAY, BACKUP_DAY, RESTORE_DAY, LAST_DAY] = [[0, 30, 60], 27, 45, 57, 96];
const STEP_DAYS = 3;

/** What each kind of customer does, and how many debits each of their three bills must then have had. */
const KINDS = {
  plain: [1, 1, 1],
  'is billed late': [1, 1, 1],
  'has a limit': [1, 0, 1],
  'pays by hand': [0, 0, 0],
  'lacks funds once': [2, 1, 1],
  'takes one back': [1, 1, 1],
  'turns it off': [1, 0, 0],
};

type Payer = Awaited<ReturnType<typeof addCustomer>> & { kind: keyof typeof KINDS };
const numberOf = ({ username }: Payer, month: number) => `${username}-${month}`;
const amountOf = ({ kind }: Payer, month: number) => (kind === 'has a limit' && month === 1 ? 55 : 40);

async function inLanes<Item>(items: Item[], work: (item: Item) => Promise<unknown>) {
  const waiting = items.values();
  await Promise.all(
    Array.from({ length: 6 }, async () => {
      for (const item of waiting) await work(item);
    }),
  );
}

/** Tries again, as a customer would, while Mollie is failing. */
async function ask(site: AutopaySite, { token }: Payer, method: string, path: string, body?: object) {
  for (let tries = 1; ; tries++) {
    const reply = await callAt(site.url, method, `/v1${path}`, { token, body });
    if (reply.status < 300) return reply.body;
    if (reply.status < 500 || tries === 8)
      throw new Error(`${method} ${path}: ${JSON.stringify(reply.body)}`);
  }
}

async function addPayers(site: AutopaySite, count: number) {
  const context = { db: site.db, now: site.now };
  const kinds = Object.keys(KINDS) as Payer['kind'][];
  const payers: Payer[] = [];
  await inLanes([...Array(count).keys()], async (index) => {
    const payer = { ...(await addCustomer(context as never, [])), kind: kinds[index % kinds.length] };
    const limit = payer.kind === 'has a limit' ? String(LIMIT) : null;
    const { checkoutUrl } = await ask(site, payer, 'PUT', '/autopay', { methodKind: 'bank', limit });
    await site.mollie.setStatus(checkoutUrl.split('/').at(-1), 'paid');
    payers.push(payer);
  });
  return payers;
}

function misbehave({ mollie, kill }: AutopaySite, seed: number, count: number) {
  const quiet = Math.ceil(count / 3);
  const create = diceFor(seed, 'creating').deck<Fault | undefined>(
    [quiet, undefined],
    [1, { answer: 429 }],
    [1, { answer: 'reset' }],
    [1, { answer: 'reset', afterEffect: true }],
    [1, { answer: 500, afterEffect: true }],
  );
  const read = diceFor(seed, 'reading').deck<Fault | undefined>([40, undefined], [1, { answer: 500 }]);
  const fate = diceFor(seed, 'webhooks').deck<WebhookFate>([6, 'deliver'], [1, 'drop'], [1, { times: 2 }]);
  const strikes = { kills: 0, killsOwed: 0 };
  mollie.webhooks.fate = fate;
  mollie.fault = (operation) => {
    if (operation !== 'create') return read();
    if (strikes.killsOwed === 0) return create();
    // Mollie makes the debit, and no process lives to hear of it.
    Object.assign(strikes, { kills: strikes.kills + 1, killsOwed: 0 });
    return { wait: kill() };
  };
  return strikes;
}

async function live(site: AutopaySite, payers: Payer[], day: number, today: string) {
  const { mollie } = site;
  const those = (kind: Payer['kind']) => payers.filter((payer) => payer.kind === kind);
  await site.db
    .updateTable('sessions')
    .set({ expiresAt: new Date(site.now().getTime() + 30 * DAY) })
    .execute();
  const month = BILLING_DAYS.indexOf(day);
  if (month >= 0) {
    const bills = payers.map((payer) => ({
      ...{ username: payer.username, bill: numberOf(payer, month), period: addMonths('2026-01', month) },
      ...{ currency: 'EUR', description: 'Fibre 300', amount: String(amountOf(payer, month)) },
      dueDate: addDays(today, payer.kind === 'is billed late' ? 3 : 21),
    }));
    await importRecords(site.admin, 'bills', bills);
  }
  if (BILLING_DAYS.includes(day - 18)) {
    await inLanes(those('pays by hand'), async (payer) => {
      const [{ id }] = (await ask(site, payer, 'GET', '/bills')).items;
      await mollie.setStatus(
        (await ask(site, payer, 'POST', `/bills/${id}/payments`)).providerPaymentId,
        'paid',
      );
    });
  }
  if (day === OFF_DAY)
    await inLanes(those('turns it off'), (payer) => ask(site, payer, 'DELETE', '/autopay'));

  const firstDebitOf = (payer: Payer) =>
    mollie.payments().find(({ metadata }) => metadata?.bill === numberOf(payer, 0));
  await inLanes(those('lacks funds once').map(firstDebitOf), async (debit) => {
    if (debit?.status === 'pending') await mollie.failDebit(debit.id, 'AM04');
  });
  if (day === RESTORE_DAY - STEP_DAYS) {
    await inLanes(those('takes one back').map(firstDebitOf), async (debit) => {
      if (debit?.status === 'paid') await mollie.chargeBack(debit.id, undefined, 'MD06');
    });
  }
}

/** Judges by what Mollie took and by what customers were told, and not by our own collections. */
async function audit(site: AutopaySite, payers: Payer[]) {
  const findings: Finding[] = [];
  const { rows: notices } = await sql<{ number: string; amount: number; collectOn: string; createdAt: Date }>`
    select number, (data->>'amount')::int as amount, data->>'collectOn' as collect_on, created_at
    from notifications join bills on bills.id = (data->>'billId')::bigint where kind = 'autopay-notice'`.execute(
    site.db,
  );
  const all = site.mollie.payments();
  await inLanes(payers, async (payer) => {
    const { items: bills } = await ask(site, payer, 'GET', '/bills');
    for (const [month, expected] of KINDS[payer.kind].entries()) {
      const number = numberOf(payer, month);
      const note = (kind: string) => findings.push({ kind, detail: `${number}, who ${payer.kind}` });
      const payments = all.filter(({ metadata }) => metadata?.bill === number);
      const debits = payments.filter(({ sequenceType }) => sequenceType === 'recurring');
      const kept = payments.filter(
        ({ status, chargebacks }) => status === 'paid' && chargebacks.length === 0,
      );
      if (kept.length > 1 || debits.length > Math.max(expected, 1)) note('doubled');
      if (debits.length < expected) note('missed');
      if ((bills.find((bill) => bill.number === number).status === 'paid') !== kept.length > 0)
        note('misrecorded');
      if (payer.kind === 'turns it off' && debits.length > expected) note('without a mandate');
      const own = notices.filter((notice) => notice.number === number);
      for (const { amount, createdAt } of debits) {
        const day = dayOf(Date.parse(createdAt), ZONE);
        const index = own.findIndex(
          (notice) =>
            notice.amount >= Number(amount.value) * 100 &&
            notice.collectOn <= day &&
            daysBetween(dayOf(notice.createdAt.getTime(), ZONE), day) >= NOTICE_DAYS,
        );
        if (index < 0) note('unannounced');
        else own.splice(index, 1);
        if (payer.kind === 'has a limit' && Number(amount.value) > LIMIT) note('over the limit');
      }
    }
  });
  return findings;
}

/** Three months of autopay, with kills as Mollie makes a debit, a restored backup and a failing provider. */
export async function runAutopay({
  seed,
  customers,
  edits = [],
}: {
  seed: number;
  customers: number;
  edits?: Edit[];
}) {
  const site = await startAutopaySite(edits);
  try {
    const payers = await addPayers(site, customers);
    const strikes = misbehave(site, seed, customers);
    const firstDay = addDays(dayOf(Date.now(), ZONE), 1);
    for (let day = 0; day <= LAST_DAY; day += STEP_DAYS) {
      const today = addDays(firstDay, day);
      if (day === RESTORE_DAY) await site.restore();
      if (day === LAST_DAY - 2 * STEP_DAYS) site.mollie.heal();
      await live(site, payers, day, today);
      // Mollie has forgotten its keys from one round to the next.
      for (const hours of [0, 2, 4]) {
        await site.moveTo(instantAt(today, '09:00', ZONE) + hours * HOUR);
        if (hours === 0 && BILLING_DAYS.includes(day - 21)) strikes.killsOwed = 1;
        await site.work();
        if (!BILLING_DAYS.some((billed) => day - billed >= 15 && day - billed <= 24)) break;
      }
      strikes.killsOwed = 0;
      await site.mollie.passTime();
      if (day === BACKUP_DAY) await site.backUp();
    }
    const debits = site.mollie.payments().filter(({ sequenceType }) => sequenceType === 'recurring');
    const figures = { customers, kills: strikes.kills, debits: debits.length, calls: site.mollie.calls };
    return { findings: await audit(site, payers), figures };
  } finally {
    await site.close();
  }
}
