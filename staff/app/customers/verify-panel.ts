import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { FormControl, FormGroup, ReactiveFormsModule, Validators } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import type { CustomerSummary } from '../../../src/shared/contract/customers';
import { Submission } from '../../shared/submission';
import { VERIFICATION_STATES, VERIFY } from '../../shared/texts/customer.texts';
import { Field } from '../../shared/ui/field';
import { Notice } from '../../shared/ui/notice';
import { WhenPipe } from '../../shared/ui/pipes';
import { CustomerStore } from '../../store/customer.store';

@Component({
  selector: 'staff-verify-panel',
  imports: [Field, IonButton, Notice, ReactiveFormsModule, WhenPipe],
  template: `
    @let check = summary().verification;
    <header>
      <h2>{{ t.verify }}</h2>
      <span class="lamp" role="status" [attr.data-tone]="tones[state()]">{{ states[state()] }}</span>
    </header>
    <div class="pad stack">
      @if (check?.state === 'confirmed') {
        <p>{{ t.countsUntil(check!.expiresAt | when: 'time') }}</p>
      } @else {
        <div aria-live="polite">
          @if (check?.number; as number) {
            <p class="say">
              {{ t.sayNumber }} <strong class="console-figure">{{ number }}</strong>
            </p>
          } @else if (state() === 'declined') {
            <p class="toned" data-tone="bad">{{ t.declinedAdvice }}</p>
          } @else if (state() !== 'waiting') {
            <p class="quiet">{{ t.why }}</p>
          }
        </div>
        @if (state() === 'waiting' && check?.method === 'email') {
          <form class="filters" [formGroup]="form" (ngSubmit)="enterCode.run()">
            <staff-field inputmode="numeric" [control]="form.controls.code" [label]="t.code" />
            <ion-button type="submit" [class.busy]="enterCode.busy()">{{ t.check }}</ion-button>
          </form>
        }
        <div class="cluster">
          <ion-button
            size="small"
            fill="outline"
            [disabled]="summary().devices.length === 0"
            (click)="byApp.run()"
          >
            {{ t.byApp }}
          </ion-button>
          <ion-button
            size="small"
            fill="outline"
            [disabled]="!summary().details.email"
            (click)="byEmail.run()"
          >
            {{ t.byEmail }}
          </ion-button>
        </div>
        @if (byApp.failure() ?? byEmail.failure() ?? enterCode.failure(); as failure) {
          <staff-notice>{{ failure }}</staff-notice>
        }
      }
    </div>
  `,
  styles: `
    .say {
      display: flex;
      align-items: center;
      gap: 16px;
    }
    strong {
      color: var(--accent);
      letter-spacing: 0.1em;
    }
  `,
  host: { class: 'panel' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class VerifyPanel {
  readonly summary = input.required<CustomerSummary>();

  private readonly store = inject(CustomerStore);

  protected readonly t = VERIFY;
  protected readonly states = VERIFICATION_STATES;
  protected readonly tones = {
    none: 'quiet',
    expired: 'quiet',
    waiting: 'waiting',
    confirmed: 'good',
    declined: 'bad',
    failed: 'bad',
  };
  protected readonly state = computed(() => this.summary().verification?.state ?? 'none');
  protected readonly form = new FormGroup({
    code: new FormControl('', { nonNullable: true, validators: Validators.required }),
  });
  protected readonly byApp = new Submission(() => this.store.verify('app'));
  protected readonly byEmail = new Submission(() => this.store.verify('email').then(() => this.form.reset()));
  protected readonly enterCode = new Submission(
    () => this.store.enterCode(this.form.getRawValue().code),
    this.form,
  );
}
