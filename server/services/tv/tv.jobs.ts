import { touchContent } from '../../storage/content-versions.queries';
import { selectFeedChannels } from '../../storage/tv/catalogue.queries';
import { deleteEmptyFeedChannels, deleteProgrammesBefore } from '../../storage/tv/programmes.queries';
import { deleteListingSpansBefore } from '../../storage/tv/listing-spans';
import { withTargetsLocked } from '../../storage/imports/publish';
import { after, DAY, HOUR, MINUTE, SECOND } from '../../utils/durations';
import { isLoopback } from '../../utils/loopback';
import type { Job } from '../plumbing/context';
import { runImport } from '../imports/run-import';
import { recheckPublicContent } from '../plumbing/public-content';
import { GUIDE_CONTENT } from './catalogue';
import { listings } from './tv.imports';

const KEPT_MS = 14 * DAY;
const MAX_REDIRECTS = 5;
const DOWNLOAD_TIMEOUT_MS = 20 * MINUTE;

export const pruneListings: Job = {
  name: 'prune-listings',
  cron: '41 4 * * *',
  async run(context) {
    const { db } = context;
    const before = after(context.now(), -KEPT_MS);
    for (const { id } of await selectFeedChannels(db)) await deleteProgrammesBefore(db, id, before);
    await withTargetsLocked(db, listings.targets, async (trx) => {
      await deleteEmptyFeedChannels(trx);
      await deleteListingSpansBefore(trx, before);
      await touchContent(trx, GUIDE_CONTENT);
    });
    recheckPublicContent(context);
  },
};

/** The address often holds a key, so no message repeats it. */
async function download(address: string, allowsHttp: boolean): Promise<AsyncIterable<Uint8Array>> {
  const url = new URL(address);
  // fetch refuses an address with a user and password in it.
  const login =
    url.username && Buffer.from(decodeURIComponent(`${url.username}:${url.password}`)).toString('base64');
  url.username = url.password = '';
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  for (let [target, redirects] = [url, 0]; ; redirects++) {
    const headers = login && target.origin === url.origin ? { authorization: `Basic ${login}` } : undefined;
    const response = await fetch(target, { headers, signal, redirect: 'manual' });
    if (response.ok && response.body) return response.body;
    await response.body?.cancel();
    const location = response.headers.get('location');
    if (!location || redirects === MAX_REDIRECTS)
      throw new Error(`TELECARE_LISTINGS_URL answered ${response.status} ${response.statusText}`);
    target = new URL(location, target);
    if (
      target.protocol !== 'https:' &&
      !allowsHttp &&
      !(isLoopback(url.href) && target.origin === url.origin)
    )
      throw new Error('TELECARE_LISTINGS_URL redirects to http, which needs TELECARE_LISTINGS_ALLOW_HTTP');
  }
}

export const fetchListings: Job = {
  name: 'fetch-listings',
  cron: '23 */3 * * *',
  timeoutSeconds: HOUR / SECOND,
  retry: { limit: 3, delaySeconds: 300, maxDelaySeconds: 1200 },
  async run(context) {
    const address = context.settings.TELECARE_LISTINGS_URL;
    if (!address) return;
    // Nobody is there to mend a bad entry, and one must not keep the whole guide out of date.
    const options = {
      skipInvalid: true,
      timeZone: context.operator.tv.feedTimeZone,
      fileName: new URL(address).host,
    };
    const report = await runImport(
      context,
      listings,
      await download(address, context.settings.TELECARE_LISTINGS_ALLOW_HTTP),
      {
        actor: 'listings feed',
        options,
      },
    );
    const { id, added, changed, removed, rejectedCount, rejected } = report;
    const summary = { id, added, changed, removed, rejectedCount, firstRejected: rejected[0] };
    context.log[rejectedCount > 0 ? 'warn' : 'info'](summary, 'listings imported');
  },
};

export const tvJobs: Job[] = [pruneListings, fetchListings];
