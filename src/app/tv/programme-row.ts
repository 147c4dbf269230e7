import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Programme } from '../../shared/contract/tv';
import { Bell } from '../../shared/ui/bell';
import { Clock } from '../../shared/clock';
import { InstantPipe, TextPipe } from '../../shared/ui/pipes';
import { GuideStore } from '../../store/tv/guide.store';
import { progressOf } from '../../utils/tv-guide';
import { Picture } from './picture';
import { ReminderSwitch } from './reminder-switch';
import { programmeLink } from './tv-links';

@Component({
  selector: 'app-programme-row',
  imports: [Bell, InstantPipe, Picture, RouterLink, TextPipe],
  template: `
    @let shown = programme();
    @let progress = progressOf(shown, clock.now());
    @let time = shown.start | instant: 'time';
    @let state = bell.stateOf(shown);
    <div class="row" [class.on-air]="progress !== undefined">
      <a class="row-main" [routerLink]="link()">
        <span class="figure time">{{ time }}</span>
        <span class="words">
          <span class="row-title">{{ shown.title }}</span>
          @if (shown.subtitle ?? shown.category; as detail) {
            <span class="row-sub">{{ detail }}</span>
          }
          @if (beganEarlier()) {
            <span class="lamp earlier">{{ 'tv.dayBefore' | t }}</span>
          }
          @if (channel(); as on) {
            <span class="row-sub channel"
              ><app-picture [src]="on.logoUrl" [name]="on.name" />{{ on.name }}</span
            >
          }
          @if (progress !== undefined) {
            <span class="live">
              <span class="lamp" data-tone="accent">{{ 'tv.now' | t }}</span>
              <span class="progress" data-tone="accent" [style.--value]="progress"></span>
            </span>
          }
        </span>
      </a>
      <app-bell
        [state]="state"
        [label]="
          (state === 'muted' ? 'tv.reminders.bellMuted' : 'tv.reminders.bell')
            | t: { title: shown.title, time }
        "
        (pressed)="bell.toggle(shown)"
      />
    </div>
  `,
  styleUrl: './rows.css',
  styles: `
    .row {
      padding-block: 10px;
    }
    .row-main {
      flex-flow: row wrap;
      align-items: baseline;
      gap: 0 14px;
    }
    .time {
      color: var(--quiet);
      font-size: 0.9375rem;
    }
    .on-air .time {
      color: var(--accent);
    }
    .words {
      display: grid;
      flex: 1 1 8rem;
      min-width: 0;
    }
    .earlier {
      justify-self: start;
      margin-top: 4px;
    }
    .channel,
    .live {
      display: flex;
      align-items: center;
      gap: 8px;
      margin-top: 4px;
      --width: 22px;
    }
    app-picture {
      border-radius: 4px;
    }
    .progress {
      flex: 1;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ProgrammeRow {
  readonly programme = input.required<Programme>();
  readonly namesChannel = input(false);
  /** When the day that the list shows begins, in epoch milliseconds. */
  readonly dayStart = input(0);

  private readonly guide = inject(GuideStore);

  protected readonly bell = inject(ReminderSwitch);
  protected readonly clock = inject(Clock);
  protected readonly progressOf = progressOf;
  protected readonly beganEarlier = computed(() => Date.parse(this.programme().start) < this.dayStart());
  protected readonly link = computed(() => programmeLink(this.programme().channelId, this.programme().id));
  protected readonly channel = computed(() =>
    this.namesChannel() ? this.guide.channel(this.programme().channelId) : undefined,
  );
}
