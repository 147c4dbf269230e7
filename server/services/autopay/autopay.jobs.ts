import { Mutex } from 'async-mutex';
import { addDays } from '../../../src/utils/dates';
import { cancelWaitingCollections } from '../../storage/autopay/collections.queries';
import { expiringCards } from '../../storage/autopay/mandates.queries';
import { inLongTransaction } from '../../storage/transactions';
import { todayOf } from '../ledger/today';
import { notifyAll } from '../notifications/notify';
import { MollieError } from '../payments/mollie';
import { perServer, type Context, type Job } from '../plumbing/context';
import { cardExpiring } from './autopay.notifications';
import { collectDue } from './collect';
import { endUnbackedMandates, followMandates } from './mandates';
import { planAll } from './planning';

const CARD_WARNING_DAYS = 30;

/** The demo's clock runs jobs beside their schedule, and must see a day's debits through before it moves on. */
const collectingOf = perServer(() => new Mutex());

async function announceCollections(context: Context): Promise<void> {
  // Bills must not go on waiting for collections that an operator has switched off.
  if (!context.operator.features.autopay) return cancelWaitingCollections(context.db);
  await endUnbackedMandates(context);
  await planAll(context);
}

async function collect(context: Context): Promise<void> {
  try {
    await collectingOf(context).runExclusive(() => collectDue(context));
  } catch (err) {
    if (!(err instanceof MollieError)) throw err;
    context.log.warn({ err }, "nothing is collected until Mollie's payments can be read");
  }
}

async function warnOfExpiringCards(context: Context): Promise<void> {
  if (!context.operator.features.autopay) return;
  const today = todayOf(context);
  const cards = expiringCards(today, addDays(today, CARD_WARNING_DAYS));
  await inLongTransaction(context.db, (trx) => notifyAll(context, trx, cardExpiring, cards));
}

const withMollie =
  (run: (context: Context) => Promise<void>) =>
  async (context: Context): Promise<void> =>
    context.settings.MOLLIE_API_KEY ? run(context) : undefined;

export const autopayJobs: Job[] = [
  { name: 'follow-mandates', cron: '* * * * *', run: withMollie(followMandates) },
  { name: 'make-collections', cron: '* * * * *', run: withMollie(collect) },
  { name: 'announce-collections', cron: '*/15 * * * *', timeoutSeconds: 3600, run: announceCollections },
  { name: 'warn-of-expiring-cards', cron: '20 10 * * *', run: warnOfExpiringCards },
];
