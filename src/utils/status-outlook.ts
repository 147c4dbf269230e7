import type { LocatedConnection, Notice } from '../shared/contract/status';
import { addressPlace, typedPlace, type Reach } from './notice-areas';
import { phaseOf, reachOf, type NoticePhase } from './notices';

/**
 * - `my-outage`, `my-work`: it touches one of the customer's own connections, for certain.
 * - `named`: something is going on that may concern them, so it is named without a judgement.
 * - `none-listed`: something is going on, but not in the place that they typed, if that is spelt as staff spelt it.
 * - `mine-fine`, `all-fine`: all is well on connections whose addresses are known, or everywhere.
 */
export type Verdict = 'my-outage' | 'my-work' | 'named' | 'none-listed' | 'mine-fine' | 'all-fine';

export interface Outlook {
  verdict: Verdict;
  /** The ongoing notices that the verdict is about. */
  causes: Notice[];
  /** By how surely each concerns the reader, the pressing ones first. */
  notices: Record<Reach, Notice[]>;
}

const PHASES: NoticePhase[] = ['ongoing', 'upcoming', 'over'];

export const hasAddress = ({ postcode, city }: LocatedConnection): boolean =>
  (postcode ?? city) !== undefined;

function reachOfLines(notice: Notice, lines: readonly LocatedConnection[], savedPlace: string): Reach {
  const judge = reachOf(notice);
  const reaches = lines.map((line) => {
    if (hasAddress(line) || notice.areas.length === 0)
      return judge(line.kind, addressPlace(line.postcode, line.city));
    // A place that was typed is never sure enough to call an outage the customer's own.
    return judge(line.kind, typedPlace(savedPlace)) === 'no' ? 'no' : 'perhaps';
  });
  return reaches.includes('yes') ? 'yes' : reaches.includes('perhaps') ? 'perhaps' : 'no';
}

/** What the notices mean for these connections or, without any, for this place. */
export function outlookOf(
  all: readonly Notice[],
  lines: readonly LocatedConnection[],
  place: string,
  now: number,
): Outlook {
  const notices: Outlook['notices'] = { yes: [], perhaps: [], no: [] };
  for (const notice of PHASES.flatMap((phase) => all.filter((each) => phaseOf(each, now) === phase))) {
    const reach =
      lines.length > 0 ? reachOfLines(notice, lines, place) : reachOf(notice)(undefined, typedPlace(place));
    notices[reach].push(notice);
  }
  const ongoing = (some: Notice[]): Notice[] => some.filter((notice) => phaseOf(notice, now) === 'ongoing');
  const [sure, unsure, elsewhere] = [ongoing(notices.yes), ongoing(notices.perhaps), ongoing(notices.no)];
  const outlook = (verdict: Verdict, causes: Notice[] = []): Outlook => ({ verdict, causes, notices });

  if (lines.length > 0 && sure.length > 0) {
    const outages = sure.filter(({ kind }) => kind === 'outage');
    return outages.length > 0 ? outlook('my-outage', outages) : outlook('my-work', sure);
  }
  if (sure.length + unsure.length > 0) return outlook('named', [...sure, ...unsure]);
  const unplaced = lines.filter((line) => !hasAddress(line));
  const mayBeMissed = elsewhere.some(
    ({ services }) => lines.length === 0 || unplaced.some(({ kind }) => services.includes(kind)),
  );
  if (mayBeMissed) return outlook('none-listed');
  return outlook(lines.length > 0 ? 'mine-fine' : 'all-fine');
}
