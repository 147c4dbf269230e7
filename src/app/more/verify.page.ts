import { ChangeDetectionStrategy, Component, DestroyRef, inject } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import phoneCall from 'lucide-static/icons/phone-call.svg';
import shieldAlert from 'lucide-static/icons/shield-alert.svg';
import shieldCheck from 'lucide-static/icons/shield-check.svg';
import { action } from '../../shared/action';
import { lengthWithin, submission } from '../../shared/forms';
import { VERIFICATION_NUMBER } from '../../shared/limits';
import { EmptyState } from '../../shared/ui/empty-state';
import { FailureBanner } from '../../shared/ui/failure-banner';
import { Field } from '../../shared/ui/field';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';
import { ResourceView } from '../../shared/ui/resource-view';
import { VerificationsStore } from '../../store/more/verifications.store';

/** A customer on the phone with an agent shows here that the account is theirs. */
@Component({
  selector: 'app-verify-page',
  imports: [
    EmptyState,
    FailureBanner,
    Field,
    IonButton,
    IonInput,
    Page,
    ReactiveFormsModule,
    ResourceView,
    RouterLink,
    TextPipe,
  ],
  template: `
    <app-page back="/more/contact" [heading]="'verify.title' | t" [sources]="[store.prompts]">
      <app-resource [of]="store.prompts">
        @if (store.prompt()) {
          <section class="console">
            <h2 class="console-title">{{ 'verify.question' | t }}</h2>
            <p class="quiet">{{ 'verify.warning' | t }}</p>
          </section>
          <form class="pad stack" [formGroup]="form" (ngSubmit)="confirm.run()">
            <app-field [label]="'verify.number' | t" [hint]="'verify.numberHint' | t">
              <ion-input class="figure" formControlName="number" inputmode="numeric" autocomplete="off" />
            </app-field>
            <app-failure [of]="confirm.failure() ?? decline.failure()" />
            <ion-button type="submit" [attr.aria-busy]="confirm.busy()">{{
              'verify.confirm' | t
            }}</ion-button>
            <ion-button
              fill="outline"
              color="danger"
              [attr.aria-busy]="decline.busy()"
              (click)="decline.run()"
            >
              {{ 'verify.decline' | t }}
            </ion-button>
          </form>
        }
        <div role="status">
          @if (!store.prompt()) {
            @let state = store.outcome() ?? 'none';
            <app-empty
              [icon]="icons[state]"
              [heading]="'verify.' + state + '.title' | t"
              [text]="'verify.' + state + '.text' | t"
            >
              @if (state === 'declined') {
                <a routerLink="/more/settings/devices">{{ 'verify.devices' | t }}</a>
              } @else if (state === 'none') {
                <ion-button fill="outline" (click)="store.prompts.reload()">{{
                  'verify.look' | t
                }}</ion-button>
              }
            </app-empty>
          }
        </div>
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class VerifyPage {
  protected readonly store = inject(VerificationsStore);
  protected readonly icons = { none: phoneCall, confirmed: shieldCheck, declined: shieldAlert };
  protected readonly form = inject(NonNullableFormBuilder).group({
    number: ['', lengthWithin(VERIFICATION_NUMBER)],
  });
  protected readonly confirm = submission(this.form, async ({ number }) => {
    await this.store.answer(number);
    this.form.reset();
  });
  protected readonly decline = action(() => this.store.answer(null));

  constructor() {
    inject(DestroyRef).onDestroy(() => this.store.outcome.set(undefined));
  }
}
