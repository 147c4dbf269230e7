import type { Channel, Movie } from '../../../src/shared/contract/tv';
import { selectFeedChannels, selectMovies, selectStaffChannels } from '../../storage/tv/catalogue.queries';
import type { Context } from '../plumbing/context';

/** The content version that every import of channels or listings raises. */
export const GUIDE_CONTENT = 'tv';
export const MOVIES_CONTENT = 'movies';

/**
 * Staff's `channels` import wins over `operator.json`, which wins over the feed. A channel that none
 * of them numbers follows the highest number, in the feed's order.
 */
export async function listChannels({ db, operator }: Context): Promise<Channel[]> {
  const feed = new Map((await selectFeedChannels(db)).map((row) => [row.id, row]));
  const staff = new Map((await selectStaffChannels(db)).map((row) => [row.id, row]));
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
  let highest = merged.reduce((most, { number }) => Math.max(most, number ?? 0), 0);
  return merged
    .map((channel) => ({ ...channel, number: channel.number ?? ++highest }))
    .sort((a, b) => a.number - b.number);
}

export async function listMovies({ db }: Context): Promise<Movie[]> {
  return (await selectMovies(db)).map(({ id, title, posterUrl, synopsis, availableFrom }) => ({
    id,
    title,
    posterUrl: posterUrl ?? '',
    synopsis: synopsis ?? '',
    availableFrom,
  }));
}
