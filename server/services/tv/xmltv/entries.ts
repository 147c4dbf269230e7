import type { Operator } from '../../../../src/shared/contract/operator';
import { fold } from '../../../../src/utils/fold';
import { MAX_PROGRAMME_DAYS } from '../../../storage/tv/programmes.queries';
import type { ChannelRow } from '../../../storage/tv/tv.tables';
import { DAY } from '../../../utils/durations';
import { Invalid, quote } from '../../imports/problems';
import type { RowNotes } from '../../imports/run';
import type { Element, Part } from './parser.worker';
import { createTimeReader, type TimeReader } from './times';

const MAX_ID_LENGTH = 200;
const MAX_NAME_LENGTH = 300;
const MAX_DESCRIPTION_LENGTH = 10_000;
const MAX_REMEMBERED = 10_000;
const CHANNEL_NUMBER = /^[1-9]\d{0,4}$/;
const PICTURE_ADDRESS = /^https?:\/\/\S{1,2000}$/i;
const UNTIDY = /[^\S ]|\p{Cc}| {2}/u;

export interface Entry {
  channelId: string;
  /** Epoch milliseconds. */
  start: number;
  end: number | null;
  title: string;
  subtitle: string | null;
  category: string | null;
  /** For search alone: "Football" often comes after "Sports". */
  otherCategories: string | null;
  description: string | null;
  isSport: boolean;
}

function tidy(written: string, max: number): string {
  const text = (UNTIDY.test(written) ? written.replace(/[\s\p{Cc}]+/gu, ' ') : written).trim();
  return text.length <= max ? text : `${text.slice(0, max - 1).replace(/\p{Cs}$/u, '')}…`;
}

function remembering<T>(compute: (key: string) => T): (key: string) => T {
  const known = new Map<string, T>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size >= MAX_REMEMBERED) known.clear();
      known.set(key, (value = compute(key)));
    }
    return value;
  };
}

function spacedWords(text: string): string {
  return ` ${fold(text).replace(/[^\p{L}\p{N}]+/gu, ' ')}`;
}

/** Turns XMLTV's elements into the guide's channels and programmes. Rows are numbered by their line. */
export class EntryReader {
  private readonly readTime: TimeReader;
  private readonly languageRank: (language: string) => number;
  private readonly namesSport: (category: string) => boolean;
  private previous?: Entry;

  constructor(
    { tv, languages }: Operator,
    timeZone: string | undefined,
    private readonly notes: { rejected: RowNotes; warnings: RowNotes },
  ) {
    const order = (tv.languageOrder ?? languages).map((language) => language.toLowerCase());
    const sportWords = tv.sportWords.map(spacedWords);
    this.readTime = createTimeReader(timeZone);
    this.languageRank = remembering((language) => {
      const tag = `${language.toLowerCase().replace('_', '-')}-`;
      const rank = order.findIndex((wanted) => tag.startsWith(`${wanted}-`));
      return rank < 0 ? order.length : rank;
    });
    // From the start of a word: "Sports" counts, and "Transport" does not.
    this.namesSport = remembering((category) =>
      sportWords.some((word) => spacedWords(category).includes(word)),
    );
  }

  channel([, line, written, , , parts]: Element): ChannelRow | undefined {
    const id = this.channelId(line, 'id', written);
    if (id === undefined) return undefined;
    const labels = parts.filter(([name]) => name === 'display-name' || name === 'lcn');
    const numeral = labels.find(([, , text]) => CHANNEL_NUMBER.test(text.trim()));
    const number = numeral?.[2].trim();
    const names = labels.filter((label) => label !== numeral);
    return {
      id,
      name: this.best(names, 'display-name') ?? number ?? id,
      number: number ? Number(number) : null,
      logoUrl: parts.find(([name, , text]) => name === 'icon' && PICTURE_ADDRESS.test(text))?.[2] ?? null,
    };
  }

  programme(element: Element): Entry | undefined {
    const [, line, channel, written, , parts] = element;
    const channelId = this.channelId(line, 'channel', channel);
    if (channelId === undefined) return undefined;
    const start = this.readTime(
      written,
      this.previous?.channelId === channelId ? this.previous.start : undefined,
    );
    if (start instanceof Invalid) {
      this.notes.rejected.add(line, `start: ${quote(written)} ${start.reason}.`);
      return undefined;
    }
    const subtitle = this.best(parts, 'sub-title');
    const title = this.best(parts, 'title') ?? subtitle;
    if (title === null) {
      this.notes.warnings.add(line, 'The programme has no title, so its slot stays empty.');
      return undefined;
    }
    const category = this.best(parts, 'category');
    const categories = parts.filter(([name]) => name === 'category').map(([, , text]) => text);
    const others = categories.filter((text) => text !== category);
    this.previous = {
      channelId,
      start,
      end: this.end(element, start),
      title,
      subtitle: subtitle === title ? null : subtitle,
      category,
      otherCategories: tidy(others.join(' '), MAX_NAME_LENGTH) || null,
      description: this.best(parts, 'desc', MAX_DESCRIPTION_LENGTH),
      isSport: categories.some(this.namesSport),
    };
    return this.previous;
  }

  private channelId(line: number, attribute: string, written: string): string | undefined {
    const id = written.trim();
    if (id !== '' && id.length <= MAX_ID_LENGTH) return id;
    this.notes.rejected.add(
      line,
      `${attribute}: ${quote(id)} is not a channel id of 1 to ${MAX_ID_LENGTH} characters.`,
    );
    return undefined;
  }

  /** A stop that equals the start is how feeds write a bulletin inside the next programme's slot. */
  private end([, line, , writtenStart, written]: Element, start: number): number | null {
    if (!written || written === writtenStart) return null;
    const end = this.readTime(written, start);
    if (typeof end === 'number' && end > start && end - start <= MAX_PROGRAMME_DAYS * DAY) return end;
    const reason =
      end instanceof Invalid ? end.reason : `is not within ${MAX_PROGRAMME_DAYS} days after the start`;
    this.notes.warnings.add(
      line,
      `stop: ${quote(written)} ${reason}. The programme runs until the next one.`,
    );
    return null;
  }

  /** The text in the most wanted language, and among equals the first. */
  private best(parts: readonly Part[], wanted: string, max = MAX_NAME_LENGTH): string | null {
    let [chosen, chosenRank]: [string | null, number] = [null, Infinity];
    for (const [name, language, written] of parts) {
      if (name !== wanted) continue;
      const rank = this.languageRank(language);
      const text = rank < chosenRank ? tidy(written, max) : '';
      if (text !== '') [chosen, chosenRank] = [text, rank];
    }
    return chosen;
  }
}
