import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Shop } from '../../shared/contract/places';
import { Translator } from '../../shared/i18n/translator';
import { TextPipe } from '../../shared/ui/pipes';
import { PlacesStore } from '../../store/find/places.store';
import { formatDay } from '../../utils/dates';
import { DAY_MINUTES, openState } from '../../utils/opening-hours';

/** "Open now · Closes at 18:00", by the shop's own clock. */
@Component({
  selector: 'app-open-status',
  imports: [TextPipe],
  template: `
    @if (state(); as state) {
      <span class="lamp" [attr.data-tone]="state.open ? 'good' : 'neutral'">{{
        (state.open ? 'find.openNow' : 'find.closed') | t
      }}</span>
      <span [class]="large() ? 'console-title' : 'row-sub'">{{ next() }}</span>
    } @else {
      <span [class]="large() ? 'console-title' : 'row-sub'">{{ 'find.hoursUnknown' | t }}</span>
    }
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 2px 8px;
    }
    .console-title {
      flex-basis: 100%;
      margin-top: 6px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class OpenStatus {
  readonly shop = input.required<Shop>();
  readonly large = input(false);

  private readonly store = inject(PlacesStore);
  private readonly translator = inject(Translator);

  protected readonly state = computed(() => openState(this.shop(), this.store.clockAt(this.shop())));
  protected readonly next = computed(() => {
    const { open, change } = this.state() ?? {};
    if (!change) return open ? this.translator.t('find.alwaysOpen') : '';
    // From a week on, a weekday alone could be this week's.
    const style = change.inMinutes < 6 * DAY_MINUTES ? 'weekdayShort' : 'weekdayDay';
    const when = { time: change.time, day: formatDay(change.date, this.translator.locale(), style) };
    if (open)
      return this.translator.t(change.inMinutes < DAY_MINUTES ? 'find.closesAt' : 'find.closesOn', when);
    return this.translator.t(change.today ? 'find.opensAt' : 'find.opensOn', when);
  });
}
