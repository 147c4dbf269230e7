import { createHash } from 'node:crypto';

/** Seeded choices. Each subject has dice of its own, so that its draws do not depend on the others' timing. */
export function diceFor(seed: number, subject: string) {
  let throws = 0;
  const below = (limit: number) =>
    createHash('sha256').update(`${seed} ${subject} ${throws++}`).digest().readUInt32BE() % limit;
  return {
    below,
    /** Deals without putting back, so even a short run meets every card, and none more than its share. */
    deck<T>(...cards: [count: number, card: T][]) {
      const left: T[] = [];
      return () => {
        if (left.length === 0) left.push(...cards.flatMap(([count, card]) => Array<T>(count).fill(card)));
        return left.splice(below(left.length), 1)[0];
      };
    },
  };
}
