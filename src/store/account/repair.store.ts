import { inject, Injectable } from '@angular/core';
import { BRAND } from '../../shared/brand';
import { Clock } from '../../shared/clock';
import type { ChangeOrder } from '../../shared/contract/connections';
import type { CheckAction } from '../../shared/contract/orders';
import type { Connection } from '../../shared/contract/services';
import { Translator } from '../../shared/i18n/translator';
import { dayOf, formatInstant } from '../../utils/dates';
import { phaseOf } from '../../utils/notices';
import { checksFor } from '../../utils/repair';
import { StatusStore } from '../help/status.store';
import { SessionStore } from '../shell/session.store';
import { ConnectionsStore } from './connections.store';

interface Finding {
  cause: 'outage' | 'account' | 'sim' | 'data';
  verdict: 'clear' | 'found' | 'unknown';
}

function finding(cause: Finding['cause'], isFound: boolean | undefined): Finding {
  if (isFound === undefined) return { cause, verdict: 'unknown' };
  return { cause, verdict: isFound ? 'found' : 'clear' };
}

/** What is known about why a connection does not work, and what has been tried. */
@Injectable({ providedIn: 'root' })
export class RepairStore {
  private readonly connections = inject(ConnectionsStore);
  private readonly status = inject(StatusStore);
  private readonly session = inject(SessionStore);
  private readonly translator = inject(Translator);
  private readonly brand = inject(BRAND);
  private readonly now = inject(Clock).now;

  /** A saved copy can name a cause, but only a fresh answer rules one out. */
  findings({ id, kind, usage }: Connection): Finding[] {
    const { mine } = this.status;
    const detail = this.connections.detail(id);
    const isFresh = [mine, detail].every((source) => source.value() && !source.state().failure);
    const known = (isFound: boolean | undefined): boolean | undefined =>
      isFound === true || isFresh ? isFound : undefined;
    const hasOutage = mine
      .value()
      ?.items.some(
        (notice) => notice.connectionIds.includes(id) && phaseOf(notice, this.now()) === 'ongoing',
      );
    const findings = [
      finding('outage', known(hasOutage)),
      finding('account', known(this.session.account()?.state !== 'active')),
    ];
    if (kind === 'mobile' && this.brand.features.simBlock)
      findings.push(finding('sim', known(detail.value()?.blocked)));
    if (usage) {
      const isCurrent = usage.resetDate > dayOf(this.now(), this.brand.timeZone);
      findings.push(
        finding('data', known(isCurrent ? usage.usedMb >= (usage.allowanceMb ?? Infinity) : undefined)),
      );
    }
    return findings;
  }

  verdictOf({ cause, verdict }: Finding): string {
    return this.translator.t(verdict === 'unknown' ? 'repair.unknown' : `repair.cause.${cause}.${verdict}`);
  }

  checks({ id, kind }: Connection): { action: CheckAction; order: ChangeOrder | undefined }[] {
    const { lineTest, routerRestart } = this.brand.features;
    return checksFor(kind)
      .filter((action) => (action === 'line-test' ? lineTest : routerRestart))
      .map((action) => ({ action, order: this.connections.detail(id).value()?.orders[action] }));
  }

  /** For the report, in the words that the customer saw. */
  tried(line: Connection, steps: readonly string[]): string[] {
    const t = this.translator.t.bind(this.translator);
    const ran = this.checks(line).flatMap(({ order }) => {
      if (!order) return [];
      const at = formatInstant(order.placedAt, this.translator.locale(), 'dayTime', this.brand.timeZone);
      return `${t(`connection.order.${order.action}`)} (${at}): ${t(`repair.outcome.${order.state}`)} ${order.reason ?? ''}`.trim();
    });
    return [
      ...this.findings(line).map(
        (each) => `${t(`repair.cause.${each.cause}.title`)}: ${this.verdictOf(each)}`,
      ),
      ...ran,
      ...steps.map((step) => `${step}: ${t('repair.outcome.done')}`),
    ];
  }
}
