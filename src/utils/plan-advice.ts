export interface Priced {
  price: number;
  /** Undefined is unlimited. */
  allowanceMb: number | undefined;
}

export interface Advice<P> {
  /** Undefined when the present plan is the cheapest. */
  plan: P | undefined;
  /** Over all the periods. */
  saving: number;
}

/** One month says too little. */
const LEAST_PERIODS = 2;

/** The cheapest way to cover an overrun with one kind of pack. Infinity if no pack can. */
function packCost(overMb: number, packs: readonly Priced[]): number {
  if (overMb <= 0) return 0;
  const costs = packs.flatMap(({ price, allowanceMb }) =>
    allowanceMb ? Math.ceil(overMb / allowanceMb) * price : [],
  );
  return Math.min(...costs);
}

function costOf(
  { price, allowanceMb = Infinity }: Priced,
  usedMb: readonly number[],
  packs: readonly Priced[],
): number {
  return usedMb.reduce((sum, used) => sum + price + packCost(used - allowanceMb, packs), 0);
}

/**
 * The plan that would have cost least for what a line used in its last whole periods, with packs for
 * any overrun. It gives no advice where the present plan's own cost cannot be told.
 */
export function advisePlan<P extends Priced>(
  present: Priced,
  usedMb: readonly number[],
  plans: readonly P[],
  packs: readonly Priced[],
): Advice<P> | undefined {
  const paid = costOf(present, usedMb, packs);
  if (usedMb.length < LEAST_PERIODS || paid === Infinity) return undefined;
  return plans.reduce<Advice<P>>(
    (best, plan) => {
      const saving = paid - costOf(plan, usedMb, packs);
      return saving > best.saving ? { plan, saving } : best;
    },
    { plan: undefined, saving: 0 },
  );
}
