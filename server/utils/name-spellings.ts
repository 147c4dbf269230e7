const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';
const SHORTEST = 3;
const LONGEST = 24;

/** What sounds alike on a telephone. */
const SOUNDS = [
  ['ei', 'ai', 'ey', 'ay'],
  ['t', 'tt', 'dt', 'th', 'd'],
  ['sch', 'sh'],
  ['f', 'ff', 'ph', 'v', 'pf'],
  ['k', 'c', 'ck', 'ch'],
  ['i', 'y', 'ie'],
  ['s', 'ss', 'z', 'tz'],
  ['x', 'ks', 'chs'],
  ['l', 'll'],
  ['m', 'mm'],
  ['n', 'nn'],
];

function soundalikes(word: string): string[] {
  return SOUNDS.flatMap((group) =>
    group.flatMap((heard) =>
      [...word.matchAll(new RegExp(heard, 'g'))].flatMap(({ index }) =>
        group.map((meant) => word.slice(0, index) + meant + word.slice(index + heard.length)),
      ),
    ),
  );
}

function slips(word: string): string[] {
  const letters = [...new Set(ALPHABET + word)];
  return Array.from({ length: word.length + 1 }, (_, at) => {
    const [start, rest] = [word.slice(0, at), word.slice(at)];
    return [
      start + rest.slice(1),
      start + rest.charAt(1) + rest.charAt(0) + rest.slice(2),
      ...letters.flatMap((letter) => [start + letter + rest, start + letter + rest.slice(1)]),
    ];
  }).flat();
}

/**
 * The spellings that a folded word of a name may stand for, the likelier first: itself, up to two sounds
 * written differently, or one slip of the finger. Listing them lets an index look each one up, at a cost
 * that does not grow with the number of customers.
 */
export function spellingsOf(word: string): string[] {
  if (word.length < SHORTEST || word.length > LONGEST || /\d/.test(word)) return [word];
  const alike = [...new Set(soundalikes(word))];
  return [...new Set([word, ...alike, ...slips(word), ...alike.flatMap(soundalikes)])];
}
