import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule, Validators } from '@angular/forms';
import { ActivatedRoute, Router } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { renderSVG } from 'uqr';
import type { InvitationSetup } from '../../../src/shared/contract/staff';
import { LIMITS } from '../../../src/shared/limits';
import { lengthWithin, Submission } from '../../shared/submission';
import { ROLES } from '../../shared/texts/common.texts';
import { ENTRY } from '../../shared/texts/entry.texts';
import { Field } from '../../shared/ui/field';
import { Notice } from '../../shared/ui/notice';
import { SessionStore } from '../../store/session.store';
import { EntryPanel } from './entry-panel';

@Component({
  selector: 'staff-join',
  imports: [EntryPanel, Field, IonButton, Notice, ReactiveFormsModule],
  template: `
    <staff-entry-panel [heading]="t.join">
      @if (open.failure(); as failure) {
        <staff-notice>{{ failure }}</staff-notice>
      }
      @if (setup(); as setup) {
        <p>{{ t.welcome(setup.member.name, roles[setup.member.role]) }}</p>
        <h2>{{ t.scan }}</h2>
        <div class="cluster">
          <img [src]="qrCode()" [alt]="t.qrCode" width="132" height="132" />
          <code class="secret" data-testid="key">{{ setup.secret }}</code>
        </div>
        <h2>{{ t.keepCodes }}</h2>
        <ul class="secret codes">
          @for (code of setup.recoveryCodes; track code) {
            <li>{{ code }}</li>
          }
        </ul>
        <h2>{{ t.finish }}</h2>
        <form class="stack" [formGroup]="form" (ngSubmit)="join.run()">
          <input hidden autocomplete="username" [value]="setup.member.email" />
          <staff-field
            type="password"
            autocomplete="new-password"
            [control]="form.controls.newPassword"
            [label]="t.newPassword"
            [hint]="t.newPasswordHint"
          />
          <staff-field
            inputmode="numeric"
            autocomplete="one-time-code"
            [control]="form.controls.oneTimeCode"
            [label]="t.code"
            [hint]="t.firstCodeHint"
          />
          @if (join.failure(); as failure) {
            <staff-notice>{{ failure }}</staff-notice>
          }
          <ion-button type="submit" [class.busy]="join.busy()">{{ t.join }}</ion-button>
        </form>
      }
    </staff-entry-panel>
  `,
  styles: `
    :host {
      --entry-width: 32rem;
    }
    h2 {
      font-size: 0.875rem;
    }
    img {
      border-radius: 8px;
    }
    .codes {
      columns: 13rem;
      font-size: 0.75rem;
      list-style: none;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class JoinPage {
  private readonly session = inject(SessionStore);
  private readonly router = inject(Router);
  private readonly token = inject(ActivatedRoute).snapshot.fragment ?? '-';

  protected readonly t = ENTRY;
  protected readonly roles = ROLES;
  protected readonly setup = signal<InvitationSetup | undefined>(undefined);
  // Asked for once: each time makes a new key, which the app that scanned this one would not have.
  protected readonly open = new Submission(async () =>
    this.setup.set(await this.session.openInvitation(this.token)),
  );
  protected readonly qrCode = computed(
    () => `data:image/svg+xml;base64,${btoa(renderSVG(this.setup()?.uri ?? '', { border: 3 }))}`,
  );
  protected readonly form = inject(NonNullableFormBuilder).group({
    newPassword: ['', lengthWithin(LIMITS.newPassword)],
    oneTimeCode: ['', Validators.required],
  });
  protected readonly join = new Submission(async () => {
    await this.session.acceptInvitation({ token: this.token, ...this.form.getRawValue() });
    await this.router.navigateByUrl('/', { replaceUrl: true });
  }, this.form);

  constructor() {
    void this.open.run();
  }
}
