import { ChangeDetectionStrategy, Component, computed, inject, input, untracked } from '@angular/core';
import type { Failure } from '../failure';
import { WAKE_COUNT } from '../wake-count';
import { Banner } from './banner';
import { FailurePipe } from './pipes';

/** Why an action or a form failed. It takes no room while there is no failure. */
@Component({
  selector: 'app-failure',
  imports: [Banner, FailurePipe],
  template: `
    @if (shown(); as failure) {
      <app-banner tone="bad">{{ failure | failure }}</app-banner>
    }
  `,
  host: { '[style.display]': "shown() ? 'block' : 'none'" },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class FailureBanner {
  readonly of = input.required<Failure | undefined>();

  private readonly wakeCount = inject(WAKE_COUNT);
  private readonly met = computed(() => ({ failure: this.of(), wakeCount: untracked(this.wakeCount) }));
  /** A refusal stays true. Any other cause may have passed once the app has woken up. */
  protected readonly shown = computed(() => {
    const { failure, wakeCount } = this.met();
    return failure?.kind === 'refused' || wakeCount === this.wakeCount() ? failure : undefined;
  });
}
