import { Refusal } from '../../utils/refusal';
import { FORUM_TEXTS } from '../../utils/texts/forum.texts';
import { perServer, type Context } from '../plumbing/context';
import { wordFilter } from './word-filter';

const filterOf = perServer(({ operator }) => wordFilter(operator.forum.blockedWords));

/** Refuses the first field that holds a blocked word. */
export function requireCleanWords(context: Context, fields: Record<string, string | undefined>): void {
  for (const [field, text] of Object.entries(fields)) {
    const word = text && filterOf(context)(text);
    if (!word) continue;
    throw new Refusal('invalid', 'blocked-word', FORUM_TEXTS.blockedWord(word), { field });
  }
}

export function discussionLocked(): Refusal {
  return new Refusal('conflict', 'discussion-locked', FORUM_TEXTS.locked);
}

export function notTheAuthor(): Refusal {
  return new Refusal('forbidden', 'not-the-author', FORUM_TEXTS.notTheAuthor);
}
