import { ChangeDetectionStrategy, Component, computed, effect, inject, untracked } from '@angular/core';
import { RouterLink } from '@angular/router';
import repeat from 'lucide-static/icons/repeat.svg';
import { Icon } from '../../../shared/ui/icon';
import { TextPipe } from '../../../shared/ui/pipes';
import { AutopayStore } from '../../../store/account/autopay.store';
import { BalanceStore } from '../../../store/account/balance.store';

/** The overview's way to autopay, which says when it needs the customer. */
@Component({
  selector: 'app-autopay-row',
  imports: [Icon, RouterLink, TextPipe],
  template: `
    <div class="rows continued">
      <a class="row" routerLink="/account/autopay">
        <app-icon [svg]="icons.repeat" />
        <span class="row-main">
          <span class="row-title">{{ 'account.autopay.title' | t }}</span>
          @if (state(); as state) {
            <span
              class="row-sub"
              [class.toned]="state === 'held' || state === 'failed'"
              data-tone="waiting"
              >{{ 'account.autopay.' + state | t }}</span
            >
          }
        </span>
      </a>
    </div>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class AutopayRow {
  private readonly autopay = inject(AutopayStore).autopay;

  protected readonly icons = { repeat };
  protected readonly state = computed(() => {
    const autopay = this.autopay.value();
    return autopay?.collections.some(({ state }) => state === 'held') ? 'held' : autopay?.state;
  });

  constructor() {
    // The overview is part of the first screen and cannot name this store, so it follows the balance.
    const { balance } = inject(BalanceStore);
    const fetchedAt = computed(() => balance.state().snapshot?.fetchedAt);
    effect(() => {
      if (fetchedAt()) untracked(() => void this.autopay.refresh());
    });
  }
}
