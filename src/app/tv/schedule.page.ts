import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  signal,
} from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import calendarOff from 'lucide-static/icons/calendar-off.svg';
import type { Source } from '../../shared/source';
import { Clock } from '../../shared/clock';
import { EmptyState } from '../../shared/ui/empty-state';
import { Page } from '../../shared/ui/page';
import { DayPipe, TextPipe } from '../../shared/ui/pipes';
import { ResourceView } from '../../shared/ui/resource-view';
import { Toasts } from '../../shared/ui/toasts';
import { Row, VirtualList } from '../../shared/ui/virtual-list';
import { GuideStore } from '../../store/tv/guide.store';
import { guideDays, nowAndNext, overlapping, spanOfDays } from '../../utils/tv-guide';
import { Airing } from './airing';
import { ChannelStepper } from './channel-stepper';
import { DayNamePipe } from './day-name';
import { FavouriteStar } from './favourite-star';
import { Picture } from './picture';
import { ProgrammeRow } from './programme-row';
import { ReminderNotices } from './reminder-notices';
import { programmeLink } from './tv-links';

@Component({
  selector: 'app-schedule-page',
  imports: [
    Airing,
    ChannelStepper,
    DayNamePipe,
    DayPipe,
    EmptyState,
    FavouriteStar,
    IonButton,
    Page,
    Picture,
    ProgrammeRow,
    ReminderNotices,
    ResourceView,
    RouterLink,
    Row,
    TextPipe,
    VirtualList,
  ],
  templateUrl: './schedule.page.html',
  styleUrls: ['./console.css', './schedule.page.css'],
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SchedulePage {
  readonly channelId = input.required<string>();
  /** The channel that the customer stepped to. As a query parameter, it keeps this screen and its day. */
  readonly on = input<string>();

  private readonly guide = inject(GuideStore);
  private readonly router = inject(Router);
  private readonly toasts = inject(Toasts);
  private readonly clock = inject(Clock);
  private readonly shownId = computed(() => this.on() ?? this.channelId());
  private readonly week = computed(() => this.guide.week(this.shownId()));
  private readonly listings = computed(() => this.guide.listings(this.shownId()));
  protected readonly span = computed(
    () => {
      // The day's bounds move when the phone changes time zone, and the clock ticks on resume.
      this.clock.now();
      return spanOfDays(this.day(), 1);
    },
    { equal: (a, b) => a.from === b.from && a.to === b.to },
  );
  private readonly ofDay = computed(() => overlapping(this.listings(), this.span()));

  protected readonly calendarOff = calendarOff;
  protected readonly programmeLink = programmeLink;
  protected readonly channel = computed(() => this.guide.channel(this.shownId()));
  protected readonly canStep = computed(() => (this.guide.channels.value()?.length ?? 0) > 1);
  protected readonly days = computed(() => guideDays(this.guide.today()));
  /** The chosen day outlasts midnight, unless it has become yesterday. */
  protected readonly day = linkedSignal<string, string>({
    source: this.guide.today,
    computation: (today, chosen) => (chosen && chosen.value > today ? chosen.value : today),
  });
  protected readonly showsEarlier = signal(false);

  protected readonly sources = computed<Source[]>(() => [
    this.guide.channels,
    this.week(),
    ...this.guide.nearDays(),
  ]);
  /** Until the channel's own week is here, the guide of all channels has today and tomorrow. */
  protected readonly shownSources = computed<Source[]>(() => {
    const near = this.week().value() ? undefined : this.guide.nearDaysFor(this.span());
    const isKept = near?.every((day) => day.value()) && this.guide.channels.value();
    return near && isKept ? [this.guide.channels, ...near] : [this.week()];
  });
  protected readonly current = computed(() =>
    this.day() === this.guide.today() ? nowAndNext(this.listings(), this.clock.now()).current : undefined,
  );
  protected readonly programmes = computed(() => {
    if (this.showsEarlier() || this.day() !== this.guide.today()) return this.ofDay();
    return this.ofDay().filter((each) => each !== this.current() && Date.parse(each.end) > this.clock.now());
  });
  protected readonly isEmpty = computed(() => this.ofDay().length === 0);
  protected readonly hasEarlier = computed(
    () =>
      this.day() === this.guide.today() &&
      this.ofDay().some(({ end }) => Date.parse(end) <= this.clock.now()),
  );

  protected async stepTo(on: string): Promise<void> {
    await this.router.navigate([], { queryParams: { on }, replaceUrl: true });
    this.toasts.announce('tv.schedule.showing', { name: this.channel()?.name });
  }
}
