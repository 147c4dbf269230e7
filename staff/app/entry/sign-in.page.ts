import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule, Validators } from '@angular/forms';
import { Title } from '@angular/platform-browser';
import { Router } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { ModalController } from '@ionic/angular/modal-controller';
import { BRAND } from '../../shared/brand';
import { Submission } from '../../shared/submission';
import { ENTRY } from '../../shared/texts/entry.texts';
import { Field } from '../../shared/ui/field';
import { Notice } from '../../shared/ui/notice';
import { SessionStore } from '../../store/session.store';
import { EntryPanel } from './entry-panel';

/** A screen at the start, and a cover over the open screen when a session ends. */
@Component({
  selector: 'staff-sign-in',
  imports: [EntryPanel, Field, IonButton, Notice, ReactiveFormsModule],
  template: `
    <staff-entry-panel [heading]="t.signIn">
      @if (earlier) {
        <staff-notice tone="waiting">{{ t.ended }}</staff-notice>
      }
      <form class="stack" [formGroup]="form" (ngSubmit)="signIn.run()">
        <staff-field type="email" autocomplete="username" [control]="form.controls.email" [label]="t.email" />
        <staff-field
          type="password"
          autocomplete="current-password"
          [control]="form.controls.password"
          [label]="t.password"
        />
        <staff-field
          autocomplete="one-time-code"
          [control]="form.controls.oneTimeCode"
          [label]="t.code"
          [hint]="t.codeHint"
        />
        @if (signIn.failure(); as failure) {
          <staff-notice>{{ failure }}</staff-notice>
        }
        <ion-button type="submit" [class.busy]="signIn.busy()">{{ t.signIn }}</ion-button>
      </form>
      <p class="quiet small">{{ t.lockedOut }}</p>
    </staff-entry-panel>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SignInPage {
  private readonly session = inject(SessionStore);
  private readonly router = inject(Router);
  private readonly modals = inject(ModalController);

  protected readonly t = ENTRY;
  protected readonly earlier = this.session.profile()?.member;
  protected readonly form = inject(NonNullableFormBuilder).group({
    email: [this.earlier?.email ?? '', Validators.required],
    password: ['', Validators.required],
    oneTimeCode: ['', Validators.required],
  });
  protected readonly signIn = new Submission(async () => {
    await this.session.signIn(this.form.getRawValue());
    await (this.earlier ? this.modals.dismiss() : this.router.navigateByUrl(this.router.url));
  }, this.form);

  constructor() {
    if (!this.earlier) inject(Title).setTitle(`${ENTRY.signIn} · ${BRAND.name}`);
  }
}
