const [SHORTEST, LONGEST] = [3, 60];
/** An e-mail address, or as many digits as a house number, a postcode or a phone number has. */
const MAY_NAME_SOMEONE = /@|\d.*\d|(?<!\p{L})\d+[a-f]?(?!\p{L})/u;

/** A query as staff's counts hold it. Undefined for one that says too little, or may say who asked. */
export function countableQuery(typed: string): string | undefined {
  const query = typed
    .toLowerCase()
    .replace(/[\s\p{C}]+/gu, ' ')
    .trim();
  const fits = query.length >= SHORTEST && query.length <= LONGEST;
  return fits && !MAY_NAME_SOMEONE.test(query) ? query : undefined;
}
