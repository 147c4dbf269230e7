import { Refusal } from '../../utils/refusal';
import { perServer, type Context } from '../context';
import { wordFilter } from './word-filter';

const filterOf = perServer(({ operator }) => wordFilter(operator.forum.blockedWords));

/** Refuses the first field that holds a blocked word. */
export function requireCleanWords(context: Context, fields: Record<string, string | undefined>): void {
  for (const [field, text] of Object.entries(fields)) {
    const word = text && filterOf(context)(text);
    if (!word) continue;
    const message = {
      en: `Please put this another way: “${word}” is not allowed in the forum.`,
      de: `Bitte formulieren Sie das anders: „${word}“ ist im Forum nicht erlaubt.`,
    };
    throw new Refusal('invalid', 'blocked-word', message, { field });
  }
}

export function discussionLocked(): Refusal {
  return new Refusal('conflict', 'discussion-locked', {
    en: 'This discussion is closed.',
    de: 'Diese Diskussion ist geschlossen.',
  });
}

export function notTheAuthor(): Refusal {
  return new Refusal('forbidden', 'not-the-author', {
    en: 'Only the author can do this.',
    de: 'Das kann nur tun, wer den Beitrag verfasst hat.',
  });
}
