import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { Clock } from '../../../shared/clock';
import { Page } from '../../../shared/ui/page';
import { InstantPipe, TextPipe } from '../../../shared/ui/pipes';
import { StatusStore } from '../../../store/help/status.store';
import { phaseOf } from '../../../utils/notices';
import { NoticeView } from './notice-view';

/** The outages and planned work that touch the customer's connections, or one of them. It loads itself, and is empty without any. */
@Component({
  selector: 'app-my-outages',
  imports: [InstantPipe, NoticeView, TextPipe],
  template: `
    @if (notices().length > 0) {
      <h2 class="section-label">
        {{ (connectionId() ? 'status.group.thisLine' : 'status.group.mine') | t }}
      </h2>
      <div class="rows">
        @for (notice of notices(); track notice.id) {
          <app-notice [notice]="notice" [isMine]="true" [canFollow]="true" />
        }
      </div>
      @let state = mine.state();
      @if (state.failure && state.snapshot) {
        <p class="footnote">
          {{ 'status.lastKnown' | t: { time: state.snapshot.fetchedAt | instant: 'dayTime' } }}
        </p>
      }
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class MyOutages {
  readonly connectionId = input<string>();

  private readonly now = inject(Clock).now;

  protected readonly mine = inject(StatusStore).mine;
  protected readonly notices = computed(() => {
    const id = this.connectionId();
    return (this.mine.value()?.items ?? []).filter(
      (notice) =>
        phaseOf(notice, this.now()) !== 'over' && (id === undefined || notice.connectionIds.includes(id)),
    );
  });

  constructor() {
    inject(Page).alsoLoad(this.mine);
  }
}
