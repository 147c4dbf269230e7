import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import type { ModeratedPost } from '../../../src/shared/contract/forum-moderation';
import { LIMITS } from '../../../src/shared/limits';
import { lengthWithin, Submission } from '../../shared/submission';
import { FORUM } from '../../shared/texts/forum.texts';
import { Dialog } from '../../shared/ui/dialog';
import { Field } from '../../shared/ui/field';
import type { ForumStore } from '../../store/forum.store';

@Component({
  selector: 'staff-reply-dialog',
  imports: [Dialog, Field],
  template: `
    <staff-dialog [heading]="post().title" [confirmLabel]="t.post" [submission]="reply">
      <p class="prose quiet">{{ post().authorName }}: {{ post().body }}</p>
      <staff-field [rows]="5" [control]="form.controls.body" [label]="t.yourReply" [hint]="t.replyHint" />
    </staff-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ReplyDialog {
  readonly store = input.required<ForumStore>();
  readonly post = input.required<ModeratedPost>();

  protected readonly t = FORUM;
  protected readonly form = inject(NonNullableFormBuilder).group({
    body: ['', lengthWithin(LIMITS.replyBody)],
  });
  protected readonly reply = new Submission(
    () => this.store().reply(this.post().discussionId, this.form.getRawValue().body),
    this.form,
  );
}
