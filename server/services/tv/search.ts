import type { Programme } from '../../../src/shared/contract/tv';
import { fold } from '../../../src/utils/fold';
import { MAX_SEARCH_RESULTS, matcherOf } from '../../../src/utils/tv-search';
import { readContentVersions } from '../../storage/content-versions.queries';
import { selectFeedChannels } from '../../storage/tv/catalogue.queries';
import { selectShowingsByTitle, type Showings } from '../../storage/tv/programmes.queries';
import { after, DAY, HOUR } from '../../utils/durations';
import { perServer, type Context } from '../plumbing/context';
import { GUIDE_CONTENT } from './catalogue';
import { findProgrammes } from './programmes';

const HORIZON_MS = 14 * DAY;
const REBUILD_MS = 6 * HOUR;
/** Short queries let other requests through on the embedded database. */
const CHANNELS_PER_QUERY = 20;

// A text index in the database would slow every import. Titles are few enough to scan in memory.
const cacheOf = perServer<{ key?: string; titles?: Promise<Showings[]> }>(() => ({}));

async function loadTitles({ db }: Context, from: Date): Promise<Showings[]> {
  const span = { from, to: after(from, HORIZON_MS + REBUILD_MS) };
  const channelIds = (await selectFeedChannels(db)).map(({ id }) => id);
  const titles: Showings[] = [];
  while (channelIds.length > 0) {
    const rows = await selectShowingsByTitle(db, channelIds.splice(0, CHANNELS_PER_QUERY), span);
    for (const { text, showings } of rows) titles.push({ text: fold(text), showings });
  }
  return titles;
}

async function currentTitles(context: Context): Promise<Showings[]> {
  const from = Math.floor(context.now().getTime() / REBUILD_MS) * REBUILD_MS;
  const key = `${(await readContentVersions(context.db)).get(GUIDE_CONTENT) ?? 0} ${from}`;
  const cache = cacheOf(context);
  if (cache.key !== key || !cache.titles) {
    cache.key = key;
    cache.titles = loadTitles(context, new Date(from)).catch((error: unknown) => {
      cache.key = undefined;
      throw error;
    });
  }
  return cache.titles;
}

/** The soonest programmes, still to end, whose title and subtitle hold every word of the query. */
export async function searchProgrammes(context: Context, query: string): Promise<Programme[]> {
  const matches = matcherOf(query);
  const now = context.now().getTime();
  const ids = (await currentTitles(context))
    .flatMap(({ text, showings }) => (matches(text) ? showings : []))
    .filter(([, , end]) => end > now)
    .sort((a, b) => a[1] - b[1])
    .slice(0, MAX_SEARCH_RESULTS)
    .map(([id]) => id);
  const programmes = await findProgrammes(context, ids);
  return programmes.map((programme) => ({ ...programme, description: undefined }));
}
