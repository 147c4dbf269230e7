import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule, Validators } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import { LIMITS } from '../../../src/shared/limits';
import { lengthWithin, Submission } from '../../shared/submission';
import { ENTRY } from '../../shared/texts/entry.texts';
import { FRAME } from '../../shared/texts/frame.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Field } from '../../shared/ui/field';
import { Notice } from '../../shared/ui/notice';
import { Screen } from '../../shared/ui/screen';
import { PreferencesStore } from '../../store/preferences.store';
import { SessionStore } from '../../store/session.store';

@Component({
  selector: 'staff-preferences',
  imports: [Field, IonButton, IonCheckbox, Notice, ReactiveFormsModule, Screen],
  template: `
    <staff-screen [heading]="t.preferences">
      <section class="panel">
        <h2>{{ t.thisBrowser }}</h2>
        <div class="pad stack">
          <staff-field [control]="choices.controls.language" [label]="t.language" [choices]="languages" />
          <staff-field
            [control]="choices.controls.theme"
            [label]="t.theme"
            [choices]="[
              { value: 'system', label: t.system },
              { value: 'light', label: t.light },
              { value: 'dark', label: t.dark },
            ]"
          />
          <ion-checkbox labelPlacement="end" justify="start" [formControl]="choices.controls.slashSearches">
            {{ t.slashSearches }}
          </ion-checkbox>
        </div>
      </section>
      <section class="panel">
        <h2>{{ t.changePassword }}</h2>
        <form class="pad stack" [formGroup]="passwords" (ngSubmit)="change.run()">
          <staff-field
            type="password"
            autocomplete="current-password"
            [control]="passwords.controls.currentPassword"
            [label]="t.currentPassword"
          />
          <staff-field
            type="password"
            autocomplete="new-password"
            [control]="passwords.controls.newPassword"
            [label]="entry.newPassword"
            [hint]="entry.newPasswordHint"
          />
          @if (change.failure(); as failure) {
            <staff-notice>{{ failure }}</staff-notice>
          }
          <ion-button class="end" type="submit" [class.busy]="change.busy()">{{
            t.changePassword
          }}</ion-button>
        </form>
      </section>
    </staff-screen>
  `,
  styles: `
    .panel {
      max-width: 30rem;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PreferencesPage {
  private readonly store = inject(PreferencesStore);
  private readonly session = inject(SessionStore);
  private readonly dialogs = inject(Dialogs);
  private readonly forms = inject(NonNullableFormBuilder);

  protected readonly t = FRAME;
  protected readonly entry = ENTRY;
  protected readonly languages = [
    { value: 'en', label: 'English' },
    { value: 'de', label: 'Deutsch' },
  ];
  protected readonly choices = this.forms.group(this.store.preferences());
  protected readonly passwords = this.forms.group({
    currentPassword: ['', Validators.required],
    newPassword: ['', lengthWithin(LIMITS.newPassword)],
  });
  protected readonly change = new Submission(async () => {
    await this.session.changePassword(this.passwords.getRawValue());
    this.passwords.reset();
    await this.dialogs.toast(FRAME.passwordChanged);
  }, this.passwords);

  constructor() {
    this.choices.valueChanges.subscribe((changes) => this.store.change(changes));
  }
}
