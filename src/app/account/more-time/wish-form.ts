import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  type OnInit,
  signal,
} from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { Router } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { IonSelect } from '@ionic/angular/ion-select';
import { IonSelectOption } from '@ionic/angular/ion-select-option';
import type { MoreTime } from '../../../shared/contract/agreements';
import { invalid, submission } from '../../../shared/forms';
import { Banner } from '../../../shared/ui/banner';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Field } from '../../../shared/ui/field';
import { InstalmentRows } from '../../../shared/ui/instalment-rows';
import { DayPipe, TextPipe } from '../../../shared/ui/pipes';
import { Segmented } from '../../../shared/ui/segmented';
import { Toasts } from '../../../shared/ui/toasts';
import { AgreementsStore } from '../../../store/account/agreements.store';

type Kind = 'date' | 'instalments';

/** Asks for a later date or for instalments, and says beforehand whether the answer comes at once. */
@Component({
  selector: 'app-wish-form',
  imports: [
    Banner,
    DayPipe,
    FailureBanner,
    Field,
    InstalmentRows,
    IonButton,
    IonInput,
    IonSelect,
    IonSelectOption,
    ReactiveFormsModule,
    Segmented,
    TextPipe,
  ],
  template: `
    @let it = offer();
    <form [formGroup]="form" (ngSubmit)="send.run()">
      <div class="pad stack">
        <app-segmented
          [label]="'agreements.title' | t"
          [options]="kinds"
          [value]="kind()"
          (valueChange)="choose($event)"
        />
        @if (kind() === 'date') {
          <app-field
            [label]="'agreements.newDate' | t"
            [hint]="it.latestDate ? ('agreements.atOnceUntil' | t: { day: it.latestDate | day }) : undefined"
          >
            <ion-input type="date" formControlName="dueDate" [min]="it.earliestDate" />
          </app-field>
        } @else {
          <app-field [label]="'agreements.howMany' | t">
            <ion-select formControlName="instalments">
              @for (plan of it.plans; track $index) {
                <ion-select-option [value]="plan.instalments.length">{{
                  'agreements.months' | t: { number: plan.instalments.length }
                }}</ion-select-option>
              }
            </ion-select>
          </app-field>
        }
      </div>
      @if (kind() === 'instalments' && plan(); as plan) {
        <app-instalment-rows [instalments]="plan.instalments" [currency]="it.currency" />
        <p class="footnote">{{ 'agreements.ifMissed' | t }}</p>
      }
      <div class="pad stack">
        @if (!isGranted()) {
          <app-banner tone="waiting">{{ 'agreements.needsStaff' | t }}</app-banner>
        }
        <app-failure [of]="send.failure()" />
        <ion-button type="submit" [attr.aria-busy]="send.busy()">
          {{ (isGranted() ? 'agreements.agree.' + kind() : 'agreements.ask') | t }}
        </ion-button>
      </div>
    </form>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class WishForm implements OnInit {
  readonly offer = input.required<MoreTime>();

  private readonly store = inject(AgreementsStore);
  private readonly router = inject(Router);
  private readonly toasts = inject(Toasts);

  protected readonly kinds = (['date', 'instalments'] as const).map((value) => ({
    value,
    label: `agreements.kind.${value}`,
  }));
  protected readonly kind = signal<Kind>('date');
  protected readonly form = inject(NonNullableFormBuilder).group({
    dueDate: ['', ({ value }: { value: string }) => (value ? null : invalid('agreements.dateNeeded'))],
    instalments: 2,
  });
  private readonly dueDate = toSignal(this.form.controls.dueDate.valueChanges, { initialValue: '' });
  private readonly count = toSignal(this.form.controls.instalments.valueChanges, { initialValue: 2 });

  protected readonly plan = computed(() =>
    this.offer().plans.find(({ instalments }) => instalments.length === this.count()),
  );
  protected readonly isGranted = computed(() =>
    this.kind() === 'date' ? this.dueDate() <= (this.offer().latestDate ?? '') : this.plan()?.isGranted,
  );

  protected readonly send = submission(this.form, async ({ dueDate, instalments }) => {
    const wish = this.kind() === 'date' ? { dueDate } : { instalments };
    const { conversationId } = await this.store.ask({ ...wish, amount: this.offer().amount });
    if (conversationId) await this.router.navigate(['/help/status/reports', conversationId]);
    else this.toasts.show('agreements.agreed');
  });

  ngOnInit(): void {
    const { earliestDate = '', latestDate = '' } = this.offer();
    this.form.controls.dueDate.setValue(latestDate > earliestDate ? latestDate : earliestDate);
  }

  protected choose(kind: Kind): void {
    this.kind.set(kind);
    this.form.controls.dueDate[kind === 'date' ? 'enable' : 'disable']();
  }
}
