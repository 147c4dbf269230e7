import { computed, inject, Injectable } from '@angular/core';
import { StatusApi } from '../../services/api/status.api';
import type { Notice } from '../../shared/contract/status';
import { Clock } from '../../shared/clock';
import type { Tone } from '../../shared/ui/tone';
import { NOTICES, STATUS_PLACE } from '../../storage/keys/status.keys';
import { typedPlace } from '../../utils/notice-areas';
import { phaseOf, reachOf, type NoticePhase } from '../../utils/notices';
import { Cache } from '../cache/cache';
import { Persistence } from '../cache/persistence';

export interface Verdict {
  tone: Tone;
  /** A text key. */
  text: string;
  count?: number;
}

const PHASES: NoticePhase[] = ['ongoing', 'upcoming', 'over'];

@Injectable({ providedIn: 'root' })
export class StatusStore {
  private readonly api = inject(StatusApi);
  private readonly now = inject(Clock).now;

  readonly notices = inject(Cache).resource(NOTICES, () => this.api.notices());
  /** The town or postcode that the customer last gave. */
  readonly place = inject(Persistence).value(STATUS_PLACE, '');
  readonly all = computed(() => this.notices.value()?.items ?? []);

  /** Those that may concern the customer's place, the pressing ones first. */
  readonly nearby = computed(() => {
    const covering = this.all().filter(
      (notice) => reachOf(notice)(undefined, typedPlace(this.place.value())) !== 'no',
    );
    return PHASES.flatMap((phase) => this.inPhase(covering, phase));
  });

  readonly verdict = computed<Verdict>(() => {
    const ongoing = this.inPhase(this.nearby(), 'ongoing');
    const count = ongoing.filter(({ kind }) => kind === 'outage').length;
    if (count > 0) return { tone: 'bad', text: 'status.verdict.outages', count };
    if (ongoing.length > 0) return { tone: 'waiting', text: 'status.verdict.work' };
    return { tone: 'good', text: 'status.verdict.fine' };
  });

  private inPhase(notices: Notice[], phase: NoticePhase): Notice[] {
    return notices.filter((notice) => phaseOf(notice, this.now()) === phase);
  }
}
