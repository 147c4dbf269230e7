import { deleteUnusedOriginals } from '../../storage/bills/originals.queries';
import { deleteImportsBefore } from '../../storage/imports/imports.queries';
import { dropStagingBefore } from '../../storage/imports/staging';
import { after, DAY, HOUR } from '../../utils/durations';
import type { Job } from '../plumbing/context';
import { IMPORT_LIMITS } from './limits';

/** Longer than any import runs. */
const ABANDONED_AFTER_MS = 12 * HOUR;

export const pruneImports: Job = {
  name: 'prune-imports',
  cron: '43 * * * *',
  async run({ db, now }) {
    await dropStagingBefore(db, now().getTime() - ABANDONED_AFTER_MS);
    await deleteImportsBefore(db, after(now(), -IMPORT_LIMITS.historyDays * DAY));
  },
};

export const pruneOriginals: Job = {
  name: 'prune-originals',
  cron: '53 3 * * *',
  run: ({ db }) => deleteUnusedOriginals(db),
};

export const importsJobs: Job[] = [pruneImports, pruneOriginals];
