import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder, Validators } from '@angular/forms';
import type { AdminScope } from '../../../src/shared/contract/admin';
import { Submission } from '../../shared/submission';
import { TEAM } from '../../shared/texts/team.texts';
import { Dialog } from '../../shared/ui/dialog';
import { Field } from '../../shared/ui/field';
import { SessionStore } from '../../store/session.store';
import type { TeamStore } from '../../store/team.store';

@Component({
  selector: 'staff-token-dialog',
  imports: [Dialog, Field],
  template: `
    <staff-dialog [heading]="t.makeToken" [confirmLabel]="t.makeToken" [submission]="make">
      <staff-field [control]="form.controls.name" [label]="t.name" [hint]="t.tokenNameHint" />
      <staff-field [control]="form.controls.scopes" [label]="t.scopes" [choices]="scopes" [multiple]="true" />
      <staff-field inputmode="numeric" [control]="form.controls.days" [label]="t.days" />
    </staff-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class TokenDialog {
  readonly store = input.required<TeamStore>();

  protected readonly t = TEAM;
  protected readonly scopes = inject(SessionStore)
    .profile()
    ?.scopes.map((scope) => ({ value: scope, label: scope }));
  protected readonly form = inject(NonNullableFormBuilder).group({
    name: ['', Validators.required],
    scopes: [[] as AdminScope[], Validators.required],
    days: ['365', [Validators.required, Validators.pattern(/^\d+$/)]],
  });
  protected readonly make = new Submission(() => {
    const { days, ...token } = this.form.getRawValue();
    return this.store().makeToken({ ...token, days: Number(days) });
  }, this.form);
}
