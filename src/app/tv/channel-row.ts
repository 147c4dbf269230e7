import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Channel } from '../../shared/contract/tv';
import { Clock } from '../../shared/clock';
import { InstantPipe, TextPipe } from '../../shared/ui/pipes';
import { GuideStore } from '../../store/tv/guide.store';
import { nowAndNext, progressOf } from '../../utils/tv-guide';
import { Picture } from './picture';
import { scheduleLink } from './tv-links';

/** A channel with what is on now and next. Its content stands at the row's end. */
@Component({
  selector: 'app-channel-row',
  imports: [InstantPipe, Picture, RouterLink, TextPipe],
  template: `
    @let shown = onAir();
    <div class="row">
      <app-picture [src]="channel().logoUrl" [name]="channel().name" />
      <a class="row-main" draggable="false" [routerLink]="link()">
        <span class="name quiet">
          <span class="figure">{{ channel().number }}</span>
          {{ channel().name }}
        </span>
        @if (shown.current; as current) {
          <span class="row-title" data-truncates>
            <span class="sr-only">{{ 'tv.now' | t }}:</span>
            {{ current.title }}
          </span>
        } @else if (loading()) {
          <span class="skeleton"></span>
        } @else {
          <span class="quiet">{{
            (guide.nearFailure() ? 'tv.notLoaded' : shown.next ? 'tv.nothingNow' : 'tv.noListings') | t
          }}</span>
        }
        <span class="progress" data-tone="accent" [style.--value]="shown.progress"></span>
        <span class="row-sub next" data-truncates>
          @if (shown.next; as next) {
            <span class="sr-only">{{ 'tv.next' | t }}:</span>
            <span class="figure">{{ shown.nextAt ?? next.start | instant: 'time' }}</span>
            {{ next.title }}
          }
        </span>
      </a>
      <div class="end"><ng-content /></div>
    </div>
  `,
  styleUrl: './rows.css',
  styles: `
    .row {
      padding-block: 10px;
    }
    .row-main {
      gap: 0;
    }
    .name {
      font-size: 0.8125rem;
      font-weight: 600;
    }
    .figure {
      margin-inline-end: 4px;
    }
    .name .figure {
      color: var(--text);
    }
    .skeleton {
      width: 55%;
      margin-block: 0.2625rem;
    }
    .next {
      position: relative;
      min-height: 1.4em;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ChannelRow {
  readonly channel = input.required<Channel>();

  protected readonly guide = inject(GuideStore);
  private readonly clock = inject(Clock);
  private readonly listings = computed(() => this.guide.nearListings(this.channel().id));

  protected readonly link = computed(() => scheduleLink(this.channel().id));
  protected readonly loading = computed(() =>
    this.guide.nearDays().some((day) => !day.state().snapshot && !day.state().failure),
  );
  protected readonly onAir = computed(() => {
    const now = this.clock.now();
    const { current, next, nextAt } = nowAndNext(this.listings(), now);
    return { current, next, nextAt, progress: (current && progressOf(current, now)) ?? 0 };
  });
}
