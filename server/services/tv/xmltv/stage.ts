import { LRUCache } from 'lru-cache';
import { dropRepeats } from '../../../storage/tv/listings-import';
import { reserveProgrammeIds, PROGRAMME_ID_BLOCK } from '../../../storage/tv/programmes.queries';
import type { ChannelRow } from '../../../storage/tv/tv.tables';
import { counted, formatCount } from '../../../utils/wording';
import { IMPORT_LIMITS } from '../../imports/limits';
import { ImportRefused } from '../../imports/problems';
import type { ImportRun } from '../../imports/run';
import { readElements } from './elements';
import { EntryReader } from './entries';

const MAX_CHANNELS = 50_000;
const REMEMBERED_TIMES = 50_000;

export const PROGRAMME_COLUMNS = {
  channel_id: 'text collate "C"',
  starts_at: 'timestamptz',
  ends_at: 'timestamptz',
  title: 'text',
  subtitle: 'text',
  category: 'text',
  other_categories: 'text',
  description: 'text',
  is_sport: 'boolean',
};

interface FoundChannel {
  line: number;
  declared?: ChannelRow;
  /** The time that the file covers on this channel, in epoch milliseconds. */
  from: number;
  to: number;
  lastStart: number;
  /** False while each entry starts after the one before. */
  mayRepeat: boolean;
}

function tooMany(limit: number, things: string): ImportRefused {
  return new ImportRefused(
    `The file has over ${formatCount(limit)} ${things}. Split it into several files.`,
    'too-large',
  );
}

/** Every programme gets a fresh id here. Those that the guide already has get theirs back later. */
async function stageProgrammes(run: ImportRun): Promise<Map<string, FoundChannel>> {
  const reader = new EntryReader(run.operator, run.options.timeZone, run);
  const writer = await run.staging.create('programmes', {
    row: 'integer',
    problem: 'text',
    id: 'bigint',
    ...PROGRAMME_COLUMNS,
  });
  const channels = new Map<string, FoundChannel>();
  const channelOf = (id: string, line: number): FoundChannel => {
    let channel = channels.get(id);
    if (channel) return channel;
    channel = { line, from: Infinity, to: -Infinity, lastStart: -Infinity, mayRepeat: false };
    channels.set(id, channel);
    if (channels.size > MAX_CHANNELS) throw tooMany(MAX_CHANNELS, 'channels');
    return channel;
  };
  // Channels share their times, and writing one out costs as much as the rest of its row.
  const spelt = new LRUCache<number, string>({
    max: REMEMBERED_TIMES,
    memoMethod: (time) => new Date(time).toISOString(),
  });
  let count = 0;
  let nextId = 0;

  for await (const elements of readElements(run)) {
    const rows: unknown[][] = [];
    for (const element of elements) {
      const [name, line] = element;
      const declared = name === 'channel' ? reader.channel(element) : undefined;
      if (declared) channelOf(declared.id, line).declared ??= declared;
      const entry = name === 'programme' ? reader.programme(element) : undefined;
      if (!entry) continue;

      const { channelId, start, end, title, subtitle, category, otherCategories, description, isSport } =
        entry;
      const channel = channelOf(channelId, line);
      channel.from = Math.min(channel.from, start);
      channel.to = Math.max(channel.to, end ?? start + 1);
      channel.mayRepeat ||= start <= channel.lastStart;
      channel.lastStart = start;
      if (count++ % PROGRAMME_ID_BLOCK === 0) nextId = await reserveProgrammeIds(run.context.db);
      const times = [spelt.memo(start), end === null ? null : spelt.memo(end)];
      const texts = [title, subtitle, category, otherCategories, description];
      rows.push([line, null, nextId++, channelId, ...times, ...texts, isSport]);
    }
    if (count > IMPORT_LIMITS.rows) throw tooMany(IMPORT_LIMITS.rows, 'programmes');
    await writer.write(rows);
  }
  await writer.close();
  if (count === 0 && run.rejected.count === 0) {
    throw new ImportRefused('The file has no programmes. Fetch or export it again.');
  }
  return channels;
}

async function stageChannels({ staging, notes }: ImportRun, found: Map<string, FoundChannel>): Promise<void> {
  const writer = await staging.create('feed_channels', {
    row: 'integer',
    problem: 'text',
    id: 'text collate "C"',
    number: 'integer',
    name: 'text',
    logo_url: 'text',
    position: 'integer',
    covered_from: 'timestamptz',
    covered_to: 'timestamptz',
  });
  await writer.write(
    [...found].map(([id, { line, declared, from, to }], position) => {
      const { number = null, name = id, logoUrl = null } = declared ?? {};
      const covered = from < to ? [new Date(from), new Date(to)] : [null, null];
      return [line, null, id, number, name, logoUrl, position, ...covered];
    }),
  );
  await writer.close();

  // Filled in when the guide is locked, since a span depends on the files before it.
  const spans = await staging.create('listing_spans', {
    row: 'integer',
    problem: 'text',
    channel_id: 'text collate "C"',
    covered_from: 'timestamptz',
    covered_to: 'timestamptz',
  });
  await spans.close();

  const undeclared = [...found.values()].filter(({ declared }) => !declared).length;
  const remark = undeclared > 0 ? `, ${formatCount(undeclared)} of them not declared` : '';
  notes.push(`The file names ${counted(found.size, ['channel', 'channels'])}${remark}.`);
}

export async function stageListings(run: ImportRun): Promise<void> {
  const channels = await stageProgrammes(run);
  await stageChannels(run, channels);
  const suspects = [...channels].flatMap(([id, { mayRepeat }]) => (mayRepeat ? [id] : []));
  const repeats = await dropRepeats(run.context.db, run.staging, suspects);
  if (repeats > 0)
    run.notes.push(`${counted(repeats, ['repeated entry was', 'repeated entries were'])} left out.`);
  if (run.options.replace)
    run.notes.push('Listings replace only what the file covers, with or without --replace.');
}
