export type Noun = readonly [one: string, many: string];

export function formatCount(count: number): string {
  return count.toLocaleString('en');
}

export function inNumber(count: number, one: string, many: string): string {
  return count === 1 ? one : many;
}

export function counted(count: number, noun: Noun): string {
  return `${formatCount(count)} ${inNumber(count, ...noun)}`;
}
