import type { OfferedSlot, Slot, SlotOffer, VisitChoices } from '../../../src/shared/contract/visits';
import { canBookVisit } from '../../../src/utils/repair';
import type { Db } from '../../storage/database';
import { findPerson } from '../../storage/people/people.queries';
import { findReport, lockReport } from '../../storage/reports/reports.queries';
import {
  countVisits,
  findVisit,
  hasOtherVisit,
  lockSlot,
  saveSlot,
  saveVisit,
  selectFreeSlots,
  type SlotRow,
} from '../../storage/visits/visits.queries';
import { DAY } from '../../utils/durations';
import { found, Refusal } from '../../utils/refusal';
import { VISIT_TEXTS } from '../../utils/texts/visit.texts';
import type { Caller } from '../accounts/caller';
import { emitEvent } from '../events/events';
import { word } from '../notifications/kind';
import { notify } from '../notifications/notify';
import type { Context } from '../plumbing/context';
import { spend, type Throttle } from '../plumbing/throttle';
import { addMessage } from '../reports/messages';
import { readerOf } from '../reports/reports';
import { visitChanged } from './visits.notifications';

const SLOTS_SHOWN = 20;
const BOOKING: Throttle = { name: 'visit', limit: 20, windowMs: DAY };

const compact = (postcode: string | null): string => (postcode ?? '').replace(/[\s-]/g, '').toUpperCase();

function toSlot({ id, startsAt, endsAt }: SlotRow): Slot {
  return { id, startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString() };
}

export function offerSlot({ db }: Context, id: string, offer: SlotOffer): Promise<OfferedSlot> {
  const slot = {
    id,
    startsAt: new Date(offer.startsAt),
    endsAt: new Date(offer.endsAt),
    places: offer.places,
    postcodes: offer.postcodes.map(compact),
  };
  return db.transaction().execute(async (trx) => {
    const before = await lockSlot(trx, id);
    const booked = await countVisits(trx, id);
    if (before && booked > 0 && (+before.startsAt !== +slot.startsAt || +before.endsAt !== +slot.endsAt))
      throw new Refusal(
        'conflict',
        'slot-booked',
        'Customers have booked this slot, so its times cannot change. Offer a new one.',
      );
    await saveSlot(trx, slot);
    return { ...toSlot(slot), places: slot.places, booked };
  });
}

export async function readVisit(context: Context, caller: Caller, reportId: number): Promise<VisitChoices> {
  const { db } = context;
  const now = context.now();
  const report = found(await findReport(db, reportId, readerOf(caller)));
  const visit = await findVisit(db, reportId);
  const free = canBookVisit(report)
    ? await selectFreeSlots(db, { postcode: compact(report.postcode), now, limit: SLOTS_SHOWN })
    : [];
  return {
    visit: visit && visit.endsAt > now ? { ...toSlot(visit), revision: visit.revision } : undefined,
    slots: free.filter(({ id }) => id !== visit?.id).map(toSlot),
  };
}

/** Its places are counted only after the lock is won, so of two customers the second sees the first one's booking. */
async function takeSlot(trx: Db, id: string, postcode: string | null, now: Date): Promise<Slot> {
  await lockSlot(trx, id);
  const [slot] = await selectFreeSlots(trx, { id, postcode: compact(postcode), now, limit: 1 });
  if (!slot) throw new Refusal('conflict', 'slot-taken', VISIT_TEXTS.taken);
  return toSlot(slot);
}

/** Books or moves a report's visit, or with null calls it off. A move that fails keeps the old slot. */
export async function setVisit(
  context: Context,
  caller: Caller,
  reportId: number,
  slotId: string | null,
): Promise<VisitChoices> {
  const { operator } = context;
  const { personId, accountId } = caller;
  const { username } = found(await findReport(context.db, reportId, readerOf(caller)));
  if (slotId !== null) await spend(context, BOOKING, personId);
  await context.db.transaction().execute(async (trx) => {
    const now = context.now();
    const report = found(await lockReport(trx, reportId));
    if (((await findVisit(trx, reportId))?.id ?? null) === slotId) return;
    if (report.subject.kind !== 'fault' || (slotId !== null && !canBookVisit(report)))
      throw new Refusal('conflict', 'not-bookable', VISIT_TEXTS.notBookable);
    const { number } = report.subject;
    if (slotId !== null && (await hasOtherVisit(trx, report, number, now)))
      throw new Refusal('conflict', 'already-booked', VISIT_TEXTS.alreadyBooked);
    const slot = slotId === null ? undefined : await takeSlot(trx, slotId, report.postcode, now);
    const revision = await saveVisit(trx, reportId, slotId);
    await emitEvent(context, trx, 'visit.changed', {
      reportId: String(reportId),
      username,
      number,
      revision,
      slot,
    });

    // The conversation is where staff look, and it keeps every change.
    const data = { reportId, slot };
    const language = (await findPerson(trx, personId))?.language ?? operator.languages[0];
    const { body } = word(visitChanged, data, language, operator);
    await addMessage(context, trx, reportId, { by: { staffName: null }, writeId: null, body, files: [] });
    for (const id of new Set([personId, report.personId]))
      await notify(context, trx, visitChanged, {
        to: { personId: id, accountId },
        key: `${reportId}/${revision}`,
        data,
      });
  });
  return readVisit(context, caller, reportId);
}
