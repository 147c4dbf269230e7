import { wordsOf } from '../../../src/utils/words';

/** A final `*` stands for any ending. */
const BUILT_IN = [
  'fuck*',
  'motherfuck*',
  'asshole*',
  'bitch*',
  'cunt*',
  'dickhead*',
  'shit',
  'shitty',
  'bullshit',
  'whore*',
  'wanker*',
  'arschloch*',
  'fick',
  'ficke*',
  'fickt*',
  'fotze*',
  'hurensohn*',
  'missgeburt*',
  'scheiss*',
  'schlampe',
  'schlampen',
  'wichser*',
];

/**
 * Gives a function that names the first blocked word or phrase of a text. It compares whole words,
 * whatever their case and accents, so a harmless word that merely contains one passes.
 */
export function wordFilter(operatorWords: readonly string[]): (text: string) => string | undefined {
  const patterns = [...BUILT_IN, ...operatorWords]
    .filter((entry) => wordsOf(entry).length > 0)
    .map((entry) => wordsOf(entry).join(' ') + (entry.endsWith('*') ? '\\S*' : ''));
  const blocked = new RegExp(` (${patterns.join('|')}) `, 'u');
  // Invisible characters would otherwise split a word that still reads as one.
  return (text) => blocked.exec(` ${wordsOf(text.replace(/\p{Cf}/gu, '')).join(' ')} `)?.[1];
}
