import { ChangeDetectionStrategy, Component, inject, input, type OnInit } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import type { SavedReply } from '../../../src/shared/contract/answering';
import { LIMITS } from '../../../src/shared/limits';
import { lengthWithin, Submission } from '../../shared/submission';
import { CONVERSATIONS } from '../../shared/texts/conversations.texts';
import { Dialog } from '../../shared/ui/dialog';
import { Field } from '../../shared/ui/field';
import type { Versioned } from '../../shared/versioned';
import type { ConversationsStore } from '../../store/conversations.store';

@Component({
  selector: 'staff-saved-reply-dialog',
  imports: [Dialog, Field],
  template: `
    <staff-dialog [heading]="earlier()?.value?.title ?? t.newReply" [submission]="save">
      <staff-field [control]="form.controls.title" [label]="t.title" />
      <staff-field [rows]="6" [control]="form.controls.body" [label]="t.text" [hint]="t.placeholders" />
    </staff-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SavedReplyDialog implements OnInit {
  readonly store = input.required<ConversationsStore>();
  readonly earlier = input<Versioned<SavedReply>>();

  protected readonly t = CONVERSATIONS;
  protected readonly form = inject(NonNullableFormBuilder).group({
    title: ['', lengthWithin(LIMITS.savedReplyTitle)],
    body: ['', lengthWithin(LIMITS.message)],
  });
  protected readonly save = new Submission(
    () => this.store().saveReply(this.form.getRawValue(), this.earlier()),
    this.form,
  );

  ngOnInit(): void {
    this.form.patchValue(this.earlier()?.value ?? {});
  }
}
