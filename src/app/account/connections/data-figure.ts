import type { DataUsage } from '../../../shared/contract/usage';
import type { Tone } from '../../../shared/ui/tone';
import { summariseUsage, usageTone } from '../../../utils/data-usage';

export interface DataFigure {
  /** A key, whose parameter is `amount`. */
  text: string;
  megabytes: number;
  /** How much is used. Undefined on an unlimited plan. */
  share: number | undefined;
  tone: Tone;
}

/** The one figure that a row shows of a line's data, while its period is running. */
export function dataFigure(
  usage: DataUsage | undefined,
  now: number,
  timeZone: string,
): DataFigure | undefined {
  const summary = usage && summariseUsage(usage, now, timeZone);
  if (!summary || summary.outdated) return undefined;
  const { leftMb, overMb, usedMb, share } = summary;
  const bar = { share, tone: usageTone(summary) };
  if (leftMb === undefined) return { ...bar, text: 'services.dataUnlimited', megabytes: usedMb };
  if (overMb >= 0.5) return { ...bar, text: 'services.dataOver', megabytes: overMb };
  return { ...bar, text: 'services.dataLeft', megabytes: leftMb };
}
