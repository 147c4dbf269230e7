import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import calendarX from 'lucide-static/icons/calendar-x.svg';
import { action } from '../../../shared/action';
import { BRAND } from '../../../shared/brand';
import type { Slot, Visit } from '../../../shared/contract/visits';
import { Translator } from '../../../shared/i18n/translator';
import { Confirm } from '../../../shared/ui/confirm';
import { EmptyState } from '../../../shared/ui/empty-state';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { VisitsStore } from '../../../store/help/visits.store';
import { formatInstant } from '../../../utils/dates';

@Component({
  selector: 'app-visit-page',
  imports: [EmptyState, FailureBanner, IonButton, Page, ResourceView, TextPipe],
  template: `
    @let it = source().value();
    <app-page
      [back]="'/help/status/reports/' + id()"
      [heading]="'repair.visit.title' | t"
      [sources]="[source()]"
    >
      <app-failure class="pad" [of]="change.failure() ?? keep.failure()" />
      <app-resource [of]="source()" [empty]="!it?.visit && !it?.slots?.length">
        <app-empty
          [icon]="icons.calendarX"
          [heading]="'repair.visit.none' | t"
          [text]="'repair.visit.noneHint' | t"
        />
        @if (it?.visit; as visit) {
          <section class="console" aria-live="polite">
            <p class="console-label">{{ 'repair.visit.booked' | t }}</p>
            <h2 class="console-title">{{ day(visit) }}</h2>
            <p>{{ hours(visit) }}</p>
          </section>
          <div class="pad stack">
            <ion-button [attr.aria-busy]="keep.busy()" (click)="keep.run(visit)">{{
              'repair.visit.calendar' | t
            }}</ion-button>
            <ion-button fill="clear" color="danger" (click)="change.run(null)">{{
              'repair.visit.callOff' | t
            }}</ion-button>
          </div>
        }
        @if (it?.slots?.length) {
          <h2 class="section-label">{{ (it?.visit ? 'repair.visit.move' : 'repair.visit.choose') | t }}</h2>
          <div class="rows">
            @for (slot of it?.slots; track slot.id) {
              <button type="button" class="row" (click)="change.run(slot)">
                <span class="row-main">
                  <span class="row-title">{{ day(slot) }}</span>
                  <span class="row-sub">{{ hours(slot) }}</span>
                </span>
                <span class="row-end toned" data-tone="accent">{{ 'repair.visit.book' | t }}</span>
              </button>
            }
          </div>
        }
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class VisitPage {
  readonly id = input.required<string>();

  private readonly page = viewChild.required(Page);
  private readonly store = inject(VisitsStore);
  private readonly confirm = inject(Confirm);
  private readonly translator = inject(Translator);
  /** The engineer comes by the clock at the address, wherever the phone is now. */
  private readonly timeZone = inject(BRAND).timeZone;

  protected readonly icons = { calendarX };
  protected readonly source = computed(() => this.store.choices(this.id()));
  protected readonly keep = action((visit: Visit) => this.store.addToCalendar(this.id(), visit));
  protected readonly change = action(async (slot: Slot | null) => {
    const question = slot
      ? {
          title: 'repair.visit.question',
          message: 'repair.visit.atHome',
          confirm: 'repair.visit.book',
          params: { time: `${this.day(slot)}, ${this.hours(slot)}` },
        }
      : { title: 'repair.visit.callOffQuestion', confirm: 'repair.visit.callOff', danger: true };
    if (!(await this.confirm.ask(question))) return;
    // The booking, or why it failed, shows above the list.
    this.page().scrollToTop();
    await this.store.set(this.id(), slot?.id ?? null);
  });

  protected day({ startsAt }: Slot): string {
    return formatInstant(startsAt, this.translator.locale(), 'weekdayDay', this.timeZone);
  }

  protected hours({ startsAt, endsAt }: Slot): string {
    return [startsAt, endsAt]
      .map((at) => formatInstant(at, this.translator.locale(), 'time', this.timeZone))
      .join(' – ');
  }
}
