import type { DataUsage, UsageReply } from '../../../src/shared/contract/usage';
import { clampMb } from '../../../src/utils/data-usage';
import { selectUsage, type UsageRow } from '../../storage/usage/usage.queries';
import type { Context } from '../plumbing/context';
import { identifyLine, type NetworkCaller } from './mobile-sessions';

/** How many billing systems write an unlimited allowance. */
const UNLIMITED_MB = -1;

export function toDataUsage({ usedMb, allowanceMb, resetDate, measuredAt }: UsageRow): DataUsage {
  return {
    usedMb: clampMb(usedMb),
    allowanceMb: allowanceMb === null || allowanceMb === UNLIMITED_MB ? undefined : clampMb(allowanceMb),
    resetDate,
    measuredAt: measuredAt.toISOString(),
  };
}

export async function usageByNumber(context: Context, numbers: string[]): Promise<Map<string, DataUsage>> {
  return new Map((await selectUsage(context.db, numbers)).map((row) => [row.number, toDataUsage(row)]));
}

/** Figures and nothing else, since a tethered laptop looks just like the phone whose line it shares. */
export async function usageOfCaller(context: Context, caller: NetworkCaller): Promise<UsageReply> {
  const number = await identifyLine(context, caller);
  if (number === undefined) return { notOnNetwork: true };
  return (await usageByNumber(context, [number])).get(number) ?? { notOnNetwork: true, notMeasured: true };
}
