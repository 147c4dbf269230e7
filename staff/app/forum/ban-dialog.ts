import { ChangeDetectionStrategy, Component, inject, input, linkedSignal, viewChild } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonCheckbox } from '@ionic/angular/ion-checkbox';
import type { BanState } from '../../../src/shared/contract/forum-moderation';
import { LIMITS } from '../../../src/shared/limits';
import { problemOf } from '../../shared/api-error';
import { lengthWithin, Submission } from '../../shared/submission';
import { COMMON } from '../../shared/texts/common.texts';
import { FORUM } from '../../shared/texts/forum.texts';
import { Dialog } from '../../shared/ui/dialog';
import { Dialogs } from '../../shared/ui/dialogs';
import { Field } from '../../shared/ui/field';
import { Notice } from '../../shared/ui/notice';
import { WhenPipe } from '../../shared/ui/pipes';
import type { Versioned } from '../../shared/versioned';
import type { ForumStore } from '../../store/forum.store';

const WITHOUT_END = 0;

/** Closes with the sentence that says what was done. */
@Component({
  selector: 'staff-ban-dialog',
  imports: [Dialog, Field, IonButton, IonCheckbox, Notice, ReactiveFormsModule, WhenPipe],
  template: `
    <staff-dialog [heading]="heading()" [confirmLabel]="t.ban" [danger]="true" [submission]="ban">
      @if (seen().value.ban; as ban) {
        <staff-notice tone="waiting">
          <p>{{ t.alreadyBanned }} {{ ban.reason }} ({{ ban.until ? (ban.until | when) : t.forGood }})</p>
          <ion-button size="small" fill="outline" (click)="lift()">{{ t.liftBan }}</ion-button>
        </staff-notice>
      }
      <staff-field [control]="form.controls.reason" [label]="common.reason" [hint]="t.banReasonHint" />
      <staff-field [control]="form.controls.days" [label]="t.length" [choices]="lengths" />
      <div>
        <ion-checkbox labelPlacement="end" [formControl]="form.controls.hidePosts">{{
          t.hidePosts
        }}</ion-checkbox>
      </div>
      <ul class="effects">
        <li>{{ t.banEffect }}</li>
      </ul>
    </staff-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class BanDialog {
  readonly store = input.required<ForumStore>();
  readonly heading = input.required<string>();
  readonly memberId = input.required<string>();
  readonly state = input.required<Versioned<BanState>>();

  private readonly dialogs = inject(Dialogs);
  private readonly dialog = viewChild.required(Dialog);

  protected readonly t = FORUM;
  protected readonly common = COMMON;
  protected readonly seen = linkedSignal(this.state);
  protected readonly lengths = [
    ...[1, 7, 30, 365].map((days) => ({ value: days, label: FORUM.days(days) })),
    { value: WITHOUT_END, label: FORUM.forGood },
  ];
  protected readonly form = inject(NonNullableFormBuilder).group({
    reason: ['', lengthWithin({ ...LIMITS.complaintNote, min: 1 })],
    days: 7,
    hidePosts: false,
  });
  protected readonly ban = new Submission(async () => {
    const { days, ...rest } = this.form.getRawValue();
    const ban = days === WITHOUT_END ? rest : { ...rest, days };
    await this.showingTheirs(this.store().ban(this.memberId(), ban, this.seen().version));
    return FORUM.banned;
  }, this.form);

  protected async lift(): Promise<void> {
    const lifting = this.showingTheirs(this.store().liftBan(this.memberId(), this.seen().version));
    await this.dialogs.attempt(lifting.then(() => this.dialog().close(FORUM.banLifted)));
  }

  /** If a colleague was quicker, their ban is shown before a second try. */
  private async showingTheirs(write: Promise<void>): Promise<void> {
    try {
      await write;
    } catch (error) {
      if (problemOf(error)?.code === 'edited-meanwhile')
        this.seen.set(await this.store().readBan(this.memberId()));
      throw error;
    }
  }
}
