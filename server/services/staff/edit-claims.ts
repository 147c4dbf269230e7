import { claimEdit, releaseEdit } from '../../storage/staff/edit-claims.queries';
import { after, MINUTE } from '../../utils/durations';
import { Refusal } from '../../utils/refusal';
import { STAFF_TEXTS } from '../../utils/texts/staff.texts';
import type { Context } from '../plumbing/context';

const ABANDONED_AFTER_MS = 2 * MINUTE;

export function editedMeanwhile(): Refusal {
  return new Refusal('outdated', 'edited-meanwhile', STAFF_TEXTS.editedMeanwhile);
}

/**
 * Keeps other editors off a record between comparing it and writing it, across server processes. It is
 * a row and not a lock, since a lock would hold the embedded database's one connection.
 */
export async function holdRecord(context: Context, path: string): Promise<() => Promise<void>> {
  const now = context.now();
  if (!(await claimEdit(context.db, path, now, after(now, -ABANDONED_AFTER_MS)))) throw editedMeanwhile();
  return () => releaseEdit(context.db, path);
}
