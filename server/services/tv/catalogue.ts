import type { Operator } from '../../../src/shared/contract/operator';
import type { Channel, Movie } from '../../../src/shared/contract/tv';
import { toDecimal } from '../../../src/utils/money';
import type { Db } from '../../storage/database';
import {
  saveSpareNumbers,
  selectFeedChannels,
  selectMovies,
  selectSpareNumbers,
  selectStaffChannels,
} from '../../storage/tv/catalogue.queries';
import type { Context } from '../plumbing/context';

/** The content version that every import of channels or listings raises. */
export const GUIDE_CONTENT = 'tv';
export const MOVIES_CONTENT = 'movies';

/**
 * Staff's `channels` import wins over `operator.json`, which wins over the feed. A channel that none of
 * them numbers keeps the spare number that it has, unless another channel has since been given that.
 */
async function numberChannels(
  db: Db,
  operator: Operator,
): Promise<{ channels: Channel[]; newSpares: Map<string, number> }> {
  const feed = new Map((await selectFeedChannels(db)).map((row) => [row.id, row]));
  const staff = new Map((await selectStaffChannels(db)).map((row) => [row.id, row]));
  const spares = await selectSpareNumbers(db);
  const configured = new Map(Object.entries(operator.tv.channelNumbers));
  const merged = [...new Set([...feed.keys(), ...staff.keys()])].map((id) => {
    const [ours, theirs] = [staff.get(id), feed.get(id)];
    return {
      id,
      number: ours?.number ?? configured.get(id) ?? theirs?.number,
      name: ours?.name ?? theirs?.name ?? id,
      logoUrl: ours?.logoUrl ?? theirs?.logoUrl ?? '',
    };
  });
  const taken = new Set(merged.map(({ number }) => number ?? 0));
  let highest = [...taken, ...spares.values()].reduce((most, number) => Math.max(most, number), 0);
  const newSpares = new Map<string, number>();
  const spareFor = (id: string): number => {
    const kept = spares.get(id);
    if (kept !== undefined && !taken.has(kept)) return kept;
    newSpares.set(id, ++highest);
    return highest;
  };
  const channels = merged.map((channel) => ({ ...channel, number: channel.number ?? spareFor(channel.id) }));
  return { channels: channels.sort((a, b) => a.number - b.number), newSpares };
}

export async function listChannels({ db, operator }: Context): Promise<Channel[]> {
  return (await numberChannels(db, operator)).channels;
}

/** For each import of channels or listings, so that the next one shifts no number. */
export async function keepSpareNumbers(trx: Db, operator: Operator): Promise<void> {
  await saveSpareNumbers(trx, (await numberChannels(trx, operator)).newSpares);
}

export async function listMovies({ db, operator: { currency } }: Context): Promise<Movie[]> {
  return (await selectMovies(db)).map(
    ({ id, title, posterUrl, synopsis, availableFrom, price, watchUrl }) => ({
      id,
      title,
      posterUrl: posterUrl ?? '',
      synopsis: synopsis ?? '',
      availableFrom,
      ...(price !== null && { price: toDecimal(price, currency), currency }),
      watchUrl: watchUrl ?? undefined,
    }),
  );
}
