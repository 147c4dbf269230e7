import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { FormControl, FormGroup } from '@angular/forms';
import type { ModeratedPost } from '../../../src/shared/contract/forum-moderation';
import { LIMITS } from '../../../src/shared/limits';
import { lengthWithin, Submission } from '../../shared/submission';
import { COMMON } from '../../shared/texts/common.texts';
import { FORUM } from '../../shared/texts/forum.texts';
import { Dialog } from '../../shared/ui/dialog';
import { Field } from '../../shared/ui/field';
import type { ForumStore } from '../../store/forum.store';

@Component({
  selector: 'staff-redact-dialog',
  imports: [Dialog, Field],
  template: `
    <staff-dialog
      [heading]="t.redact"
      [confirmLabel]="common.remove"
      [danger]="true"
      [submission]="redact"
      [disabled]="!isFound()"
    >
      <staff-field [control]="form.controls.text" [label]="t.detail" [hint]="t.detailHint" />
      <blockquote class="stack" (pointerup)="takeSelection()">
        @for (parts of pieces(); track $index) {
          <p class="prose">
            @for (part of parts; track $index) {
              @if (!$first) {
                <del [textContent]="detail()"></del>
              }
              <span [textContent]="part"></span>
            }
          </p>
        }
      </blockquote>
      <p class="quiet small">{{ t.closesReports }}</p>
    </staff-dialog>
  `,
  styles: `
    blockquote {
      margin: 0;
      padding: 12px;
      border-radius: 8px;
      background: var(--ground);
    }
    blockquote > :first-child {
      font-weight: 600;
    }
    del {
      background: color-mix(in srgb, var(--bad) 18%, transparent);
      text-decoration-color: var(--bad);
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class RedactDialog {
  readonly store = input.required<ForumStore>();
  readonly post = input.required<ModeratedPost>();

  protected readonly t = FORUM;
  protected readonly common = COMMON;
  protected readonly form = new FormGroup({
    text: new FormControl('', { nonNullable: true, validators: lengthWithin(LIMITS.replyBody) }),
  });
  private readonly typed = toSignal(this.form.controls.text.valueChanges, { initialValue: '' });
  protected readonly detail = computed(() => this.typed().trim());
  /** The title and the post, each cut where the detail stands. */
  protected readonly pieces = computed(() =>
    [this.post().title, this.post().body].map((text) => (this.detail() ? text.split(this.detail()) : [text])),
  );
  protected readonly isFound = computed(() => this.pieces().some((parts) => parts.length > 1));
  protected readonly redact = new Submission(
    () => this.store().redact(this.post().id, this.detail()),
    this.form,
  );

  protected takeSelection(): void {
    const selected = getSelection()?.toString().trim();
    if (selected) this.form.controls.text.setValue(selected);
  }
}
