import {
  ChangeDetectionStrategy,
  Component,
  CUSTOM_ELEMENTS_SCHEMA,
  inject,
  input,
  output,
} from '@angular/core';
import { FormControl, NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRadioGroup } from '@ionic/angular/ion-radio-group';
import { IonTextarea } from '@ionic/angular/ion-textarea';
import { defineCustomElement as defineRadio } from '@ionic/core/components/ion-radio.js';
import type { ComplaintReason } from '../../../shared/contract/forum';
import { LIMITS } from '../../../shared/limits';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Field } from '../../../shared/ui/field';
import { lengthWithin, submission } from '../../../shared/forms';
import { TextPipe } from '../../../shared/ui/pipes';
import { Toasts } from '../../../shared/ui/toasts';
import { Drafts } from '../../../store/cache/drafts';
import { ForumStore } from '../../../store/help/forum.store';

defineRadio();

@Component({
  selector: 'app-complaint-form',
  imports: [FailureBanner, Field, IonButton, IonRadioGroup, IonTextarea, ReactiveFormsModule, TextPipe],
  schemas: [CUSTOM_ELEMENTS_SCHEMA],
  template: `
    <form class="stack" [formGroup]="form" (ngSubmit)="send.run()">
      <ion-radio-group formControlName="reason" [attr.aria-label]="'forum.reason' | t">
        @for (reason of reasons; track reason) {
          <ion-radio label-placement="end" justify="start" [value]="reason">{{
            'forum.reasons.' + reason | t
          }}</ion-radio>
        }
      </ion-radio-group>
      <app-field [label]="'forum.note' | t" [counter]="limit">
        <ion-textarea formControlName="note" [rows]="2" autocapitalize="sentences" [spellcheck]="true" />
      </app-field>
      <app-failure [of]="send.failure()" />
      <div class="actions">
        <ion-button fill="outline" (click)="close()">{{ 'shell.cancel' | t }}</ion-button>
        <ion-button type="submit" [attr.aria-busy]="send.busy()">
          {{ 'forum.sendReport' | t }}
        </ion-button>
      </div>
    </form>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ComplaintForm {
  readonly postId = input.required<string>();
  readonly closed = output();

  private readonly store = inject(ForumStore);
  private readonly toasts = inject(Toasts);
  protected readonly reasons: ComplaintReason[] = ['spam', 'abuse', 'personal-data', 'other'];
  protected readonly limit = LIMITS.complaintNote;
  protected readonly form = inject(NonNullableFormBuilder).group({
    reason: new FormControl<ComplaintReason>('spam', { nonNullable: true }),
    note: ['', lengthWithin(this.limit)],
  });
  private readonly kept = inject(Drafts).keep(this.form, () => `complaint-${this.postId()}`);
  protected readonly send = submission(this.form, async (complaint) => {
    await this.store.complain(this.postId(), complaint);
    this.toasts.show('forum.reported');
    await this.close();
  });

  protected async close(): Promise<void> {
    await this.kept.discard();
    this.closed.emit();
  }
}
