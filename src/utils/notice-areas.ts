import type { ConnectionKind } from '../shared/contract/common';
import { searchWordsOf } from './search';
import { couldMean } from './typos';

/** Whether something applies to a place. `perhaps` is never told to anyone as a fact, nor as all being well. */
export type Reach = 'yes' | 'perhaps' | 'no';

/** A place in the form in which places are compared. */
export interface Place {
  /** In words, such as "22765" or "sw1a 1aa". */
  readonly postcode: string | undefined;
  readonly town: readonly string[];
  /** Typed by hand, so it may hold a street and a slip of the finger. */
  readonly isTyped?: boolean;
}

const hasDigit = (word: string): boolean => /\d/.test(word);
/** In a typed address, a shorter number is a house's. */
const POSTCODE = /^(\d{4,6}([a-z]{2})?|[a-z]{1,2}\d[a-z\d]?|\d[a-z]{2})$/;
/** As in "D-22765". */
const COUNTRY_PREFIX = /\b[A-Z]{1,2}-(?=\d{4})/;

const wordsIn = (text: string | null | undefined): string[] =>
  searchWordsOf((text ?? '').replace(COUNTRY_PREFIX, ''));

export function addressPlace(postcode: string | null | undefined, city: string | null | undefined): Place {
  return {
    postcode: wordsIn(postcode).join(' ') || undefined,
    town: wordsIn(city).filter((word) => !hasDigit(word)),
  };
}

export function typedPlace(text: string): Place {
  const words = wordsIn(text);
  const postcode = words.filter((word) => POSTCODE.test(word)).join(' ') || undefined;
  return { postcode, town: words.filter((word) => !hasDigit(word)), isTyped: true };
}

/** A cable ends at its address. A mobile's trouble may be far from home, so there what the customer typed goes first. */
export function faultPlace(kind: ConnectionKind, address: Place | undefined, typed = ''): Place {
  return address && (kind !== 'mobile' || typed.trim() === '') ? address : typedPlace(typed);
}

/** One of a notice's areas: a town, a district, a postcode or its start, or a postcode and its town. */
export function areaPlace(area: string): Place {
  const words = wordsIn(area);
  const isDutch = /^\d{4} [a-z]{2}$/.test(words.join(' '));
  const postcode = words.filter((word) => isDutch || hasDigit(word));
  return {
    postcode: postcode.join(' ') || undefined,
    town: words.filter((word) => !postcode.includes(word)),
  };
}

/** "227" holds 22765, and "SW1" holds SW1A 1AA but not SW10 9AA. */
function holdsPostcode(area: string, postcode: string): boolean {
  if (/^\d/.test(area)) return postcode.replaceAll(' ', '').startsWith(area.replaceAll(' ', ''));
  return postcode.startsWith(area) && !/^\d/.test(postcode.slice(area.length));
}

/** Where `part` stands in `whole` as a run of words, or -1. */
function positionOf(
  part: readonly string[],
  whole: readonly string[],
  same: (a: string, b: string) => boolean,
): number {
  return whole.findIndex((_, at) => part.every((word, index) => same(whole[at + index] ?? '', word)));
}

function townReach(area: readonly string[], { town, isTyped }: Place): Reach {
  const same = (a: string, b: string): boolean => a === b;
  const at = positionOf(area, town, same);
  // "Hamburg" holds "Hamburg-Altona". Further in, the word may be another town's: "Bad Neustadt".
  if (at === 0 || (at > 0 && isTyped)) return 'yes';
  if (at > 0 || positionOf(town, area, same) >= 0) return 'perhaps';
  const nearly =
    isTyped &&
    (positionOf(area, town, couldMean) >= 0 ||
      town.some((word) => couldMean(word, area[0] ?? '') && word !== area[0]));
  return nearly ? 'perhaps' : 'no';
}

/** Undefined when the two have nothing by which to compare them. */
export function areaReach(area: Place, place: Place): Reach | undefined {
  if (area.postcode !== undefined && place.postcode !== undefined) {
    return holdsPostcode(area.postcode, place.postcode) ? 'yes' : 'no';
  }
  if (area.town.length === 0 || place.town.length === 0) return undefined;
  const reach = townReach(area.town, place);
  return reach === 'yes' && area.postcode !== undefined ? 'perhaps' : reach;
}

/** Of a notice's areas together. None means everywhere. */
export function areasReach(areas: readonly Place[], place: Place): Reach {
  const reaches = areas.map((area) => areaReach(area, place));
  if (areas.length === 0 || reaches.includes('yes')) return 'yes';
  // Staff who list a district with its postcodes have said which part of the town they mean.
  const isRuledOutByPostcode =
    place.postcode !== undefined && areas.some(({ postcode }) => postcode !== undefined);
  if (isRuledOutByPostcode) return 'no';
  return reaches.includes('perhaps') || !reaches.includes('no') ? 'perhaps' : 'no';
}
