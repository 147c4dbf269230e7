import { ChangeDetectionStrategy, Component, computed, inject, input, type OnInit } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import bell from 'lucide-static/icons/bell.svg';
import bellOff from 'lucide-static/icons/bell-off.svg';
import calendarOff from 'lucide-static/icons/calendar-off.svg';
import type { Programme } from '../../shared/contract/tv';
import { Clock } from '../../shared/clock';
import { EmptyState } from '../../shared/ui/empty-state';
import { Icon } from '../../shared/ui/icon';
import { Page } from '../../shared/ui/page';
import { InstantPipe, TextPipe } from '../../shared/ui/pipes';
import { ResourceView } from '../../shared/ui/resource-view';
import { GuideStore } from '../../store/tv/guide.store';
import { RemindersStore } from '../../store/tv/reminders.store';
import { dayOf, MINUTE_MS } from '../../utils/dates';
import { REMINDER_LEAD_MS } from '../../utils/reminders';
import { Airing } from './airing';
import { DayNamePipe } from './day-name';
import { Picture } from './picture';
import { ReminderNotices } from './reminder-notices';
import { ReminderSwitch } from './reminder-switch';
import { scheduleLink } from './tv-links';

@Component({
  selector: 'app-programme-page',
  imports: [
    Airing,
    DayNamePipe,
    EmptyState,
    Icon,
    InstantPipe,
    IonButton,
    IonRouterLink,
    Page,
    Picture,
    ReminderNotices,
    ResourceView,
    RouterLink,
    TextPipe,
  ],
  templateUrl: './programme.page.html',
  styles: `
    app-airing {
      margin-top: 8px;
    }
    .row-title .figure {
      margin-inline-end: 4px;
    }
    .rows {
      margin-top: 12px;
      --width: 40px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ProgrammePage implements OnInit {
  readonly channelId = input.required<string>();
  readonly id = input.required<string>();

  private readonly guide = inject(GuideStore);
  private readonly reminders = inject(RemindersStore);
  private readonly clock = inject(Clock);
  private readonly live = computed(() => this.guide.programme(this.id()));
  private readonly kept = computed(() => {
    const isThis = ({ id }: Programme): boolean => id === this.id();
    const listed =
      this.guide.listings(this.channelId()).find(isThis) ?? this.guide.sports.value()?.find(isThis);
    const reminded = this.reminders
      .all()
      .find(({ programme, dropped }) => !dropped && isThis(programme))?.programme;
    return reminded ? { ...listed, ...reminded } : listed;
  });

  protected readonly icons = { bell, bellOff, calendarOff };
  protected readonly bell = inject(ReminderSwitch);
  protected readonly channel = computed(() => this.guide.channel(this.channelId()));
  protected readonly scheduleLink = computed(() => scheduleLink(this.channelId()));
  protected readonly sources = computed(() => [this.live(), this.guide.channels]);
  /** What the device has is shown until the server answers, so a tapped reminder opens offline too. */
  protected readonly showsKept = computed(
    () => this.live().value() === undefined && this.kept() !== undefined,
  );
  protected readonly stamp = computed(() => {
    if (!this.showsKept()) return this.live();
    return this.guide.channels.value() && this.guide.channels;
  });
  protected readonly shown = computed(() => {
    const programme = this.showsKept() ? this.kept() : this.live().value();
    if (!programme) return undefined;
    const [start, now] = [Date.parse(programme.start), this.clock.now()];
    const phase = now < start ? 'ahead' : now < Date.parse(programme.end) ? 'on' : 'ended';
    const minutesToGo = Math.ceil((start - now) / MINUTE_MS);
    return { programme, phase, minutesToGo, day: dayOf(start), fireAt: start - REMINDER_LEAD_MS };
  });
  protected readonly isDropped = computed(() => this.live().value() === null);

  ngOnInit(): void {
    void this.guide.restore([this.channelId()]);
  }
}
