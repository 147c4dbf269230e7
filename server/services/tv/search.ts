import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Programme } from '../../../src/shared/contract/tv';
import { Search, searchText } from '../../../src/utils/search';
import { MAX_SEARCH_RESULTS, waysToMatch } from '../../../src/utils/tv-search';
import { readContentVersions } from '../../storage/content-versions.queries';
import { selectShowingsByTitle, type Showings } from '../../storage/tv/programmes.queries';
import { after, DAY, HOUR } from '../../utils/durations';
import { perServer, type Context } from '../plumbing/context';
import { GUIDE_CONTENT, listChannels } from './catalogue';
import { findProgrammes } from './programmes';

const HORIZON_MS = 14 * DAY;
const REBUILD_MS = 6 * HOUR;
/** Short queries let other requests through on the embedded database. */
const CHANNELS_PER_QUERY = 20;
const TITLES_PER_TURN = 5000;

type Title = Showings & { channelText: string };

// A text index in the database would slow every import. Titles are few enough to scan in memory.
const cacheOf = perServer<{ key?: string; titles?: Promise<Title[]> }>(() => ({}));

async function loadTitles(context: Context, from: Date): Promise<Title[]> {
  const span = { from, to: after(from, HORIZON_MS + REBUILD_MS) };
  const names = new Map((await listChannels(context)).map(({ id, name }) => [id, searchText(name)]));
  const channelIds = [...names.keys()];
  const titles: Title[] = [];
  while (channelIds.length > 0) {
    for (const row of await selectShowingsByTitle(context.db, channelIds.splice(0, CHANNELS_PER_QUERY), span))
      titles.push({ ...row, text: searchText(row.text), channelText: names.get(row.channelId) ?? '' });
  }
  return titles;
}

async function currentTitles(context: Context): Promise<Title[]> {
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

async function comingShowings(context: Context, search: Search): Promise<Title['showings']> {
  const titles = await currentTitles(context);
  const now = context.now().getTime();
  for (const matches of waysToMatch(search)) {
    const coming: Title['showings'] = [];
    for (const [index, { text, channelText, showings }] of titles.entries()) {
      if (matches(text, channelText)) coming.push(...showings.filter(([, , end]) => end > now));
      if (index % TITLES_PER_TURN === TITLES_PER_TURN - 1) await nextTurn();
    }
    if (coming.length > 0) return coming;
  }
  return [];
}

/** The soonest programmes, still to end, that hold every word of the query. */
export async function searchProgrammes(context: Context, query: string): Promise<Programme[]> {
  const ids = (await comingShowings(context, new Search(query, context.operator.search.synonyms)))
    .sort((a, b) => a[1] - b[1])
    .slice(0, MAX_SEARCH_RESULTS)
    .map(([id]) => id);
  const programmes = await findProgrammes(context, ids);
  return programmes.map((programme) => ({ ...programme, description: undefined }));
}
