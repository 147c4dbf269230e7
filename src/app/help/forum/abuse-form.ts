import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import { FormControl, NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import type { AbuseReason } from '../../../shared/contract/forum';
import { LIMITS } from '../../../shared/limits';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Field } from '../../../shared/ui/field';
import { lengthWithin, submission } from '../../../shared/forms';
import { TextPipe } from '../../../shared/ui/pipes';
import { Toasts } from '../../../shared/ui/toasts';
import { ForumStore } from '../../../store/help/forum.store';

@Component({
  selector: 'app-abuse-form',
  imports: [FailureBanner, Field, ReactiveFormsModule, TextPipe],
  template: `
    <form class="stack" [formGroup]="form" (ngSubmit)="send.run()">
      <div role="radiogroup" [attr.aria-label]="'forum.reason' | t">
        @for (reason of reasons; track reason) {
          <label
            ><input type="radio" formControlName="reason" [value]="reason" />{{
              'forum.reasons.' + reason | t
            }}</label
          >
        }
      </div>
      <app-field [label]="'forum.note' | t" [counter]="limit">
        <textarea formControlName="note" rows="2"></textarea>
      </app-field>
      <app-failure [of]="send.failure()" />
      <div class="actions">
        <button type="button" class="btn" (click)="closed.emit()">{{ 'shell.cancel' | t }}</button>
        <button type="submit" class="btn primary" [attr.aria-busy]="send.busy()">
          {{ 'forum.sendReport' | t }}
        </button>
      </div>
    </form>
  `,
  styles: `
    label {
      display: flex;
      align-items: center;
      gap: 12px;
      min-height: 44px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class AbuseForm {
  readonly postId = input.required<string>();
  readonly closed = output();

  private readonly store = inject(ForumStore);
  private readonly toasts = inject(Toasts);
  protected readonly reasons: AbuseReason[] = ['spam', 'abuse', 'personal-data', 'other'];
  protected readonly limit = LIMITS.abuseReport;
  protected readonly form = inject(NonNullableFormBuilder).group({
    reason: new FormControl<AbuseReason>('spam', { nonNullable: true }),
    note: ['', lengthWithin(this.limit)],
  });
  protected readonly send = submission(this.form, async (report) => {
    await this.store.report(this.postId(), report);
    this.toasts.show('forum.reported');
    this.closed.emit();
  });
}
