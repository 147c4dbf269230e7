import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  output,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { FormControl, NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { IonSelect } from '@ionic/angular/ion-select';
import { IonSelectOption } from '@ionic/angular/ion-select-option';
import { IonTextarea } from '@ionic/angular/ion-textarea';
import type { ForumCategory, NewDiscussion } from '../../../shared/contract/forum';
import { problemCode } from '../../../shared/failure';
import { LIMITS } from '../../../shared/limits';
import { Confirm } from '../../../shared/ui/confirm';
import { Dialog } from '../../../shared/ui/dialog';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Field } from '../../../shared/ui/field';
import { lengthWithin, submission } from '../../../shared/forms';
import { TextPipe } from '../../../shared/ui/pipes';
import { Drafts } from '../../../store/cache/drafts';
import { ForumDraftsStore, type Posting } from '../../../store/help/forum-drafts.store';
import { FORUM_CATEGORIES } from '../categories';
import { NicknameForm } from './nickname-form';

/** Every form that writes to the forum. It keeps a draft, and asks for a nickname when the server wants one. */
@Component({
  selector: 'app-post-form',
  imports: [
    Dialog,
    FailureBanner,
    Field,
    IonButton,
    IonInput,
    IonSelect,
    IonSelectOption,
    IonTextarea,
    NicknameForm,
    ReactiveFormsModule,
    TextPipe,
  ],
  template: `
    <form class="stack" [class.brief]="kind() === 'reply'" [formGroup]="form" (ngSubmit)="submit.run()">
      @if (kind() === 'discussion') {
        <app-field [label]="'forum.category' | t">
          <ion-select formControlName="category">
            @for (category of categories; track category) {
              <ion-select-option [value]="category">{{ 'help.category.' + category | t }}</ion-select-option>
            }
          </ion-select>
        </app-field>
      }
      @if (kind() !== 'reply') {
        <app-field [label]="'forum.title' | t" [counter]="limits.discussionTitle"
          ><ion-input
            formControlName="title"
            autocapitalize="sentences"
            [spellcheck]="true"
            [autocorrect]="true"
        /></app-field>
      }
      <ng-content />
      <app-field
        #body
        [label]="(kind() === 'reply' ? 'forum.yourReply' : 'forum.body') | t"
        [hint]="'forum.public' | t"
        [counter]="bodyLimit()"
      >
        <ion-textarea
          formControlName="body"
          [rows]="kind() === 'reply' ? 3 : 6"
          autocapitalize="sentences"
          [spellcheck]="true"
        />
      </app-field>
      <app-failure [of]="submit.failure()" />
      <div class="actions">
        <ion-button fill="outline" (click)="discard()">{{ 'shell.cancel' | t }}</ion-button>
        <ion-button type="submit" [attr.aria-busy]="submit.busy()">
          {{ submitLabel() }}
        </ion-button>
      </div>
    </form>
    @if (joining()) {
      <app-dialog [heading]="'forum.join' | t" (dismissed)="joining.set(false)">
        <app-nickname-form
          [submitLabel]="'forum.joinAndPost' | t"
          (saved)="joining.set(false); submit.run()"
        />
      </app-dialog>
    }
  `,
  styles: `
    .brief {
      --gap: 8px;
    }
    .actions > * {
      flex-basis: 5rem;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PostForm {
  /** A new discussion, the opening post of one that exists, or a reply. */
  readonly kind = input.required<'discussion' | 'opening' | 'reply'>();
  /** The name under which the text is kept on the device until it is sent. */
  readonly draftName = input.required<string>();
  readonly initial = input<Partial<NewDiscussion>>();
  readonly submitLabel = input.required<string>();
  readonly send = input.required<(fields: NewDiscussion, posting: Posting) => Promise<void>>();
  /** Sent, or given up. */
  readonly closed = output();

  private readonly drafts = inject(ForumDraftsStore);
  private readonly confirm = inject(Confirm);
  private readonly body = viewChild.required<Field>('body');
  protected readonly categories = FORUM_CATEGORIES;
  protected readonly limits = LIMITS;
  protected readonly bodyLimit = computed(() =>
    this.kind() === 'reply' ? LIMITS.replyBody : LIMITS.discussionBody,
  );
  protected readonly joining = signal(false);
  protected readonly form = inject(NonNullableFormBuilder).group({
    category: new FormControl<ForumCategory>('general', { nonNullable: true }),
    title: [''],
    body: [''],
  });
  readonly title = toSignal(this.form.controls.title.valueChanges, { initialValue: '' });

  private readonly kept = inject(Drafts).keep(
    this.form,
    () => this.drafts.keeping(this.draftName()),
    () => this.initial(),
  );

  protected readonly submit = submission(this.form, async (fields) => {
    try {
      await this.send()(fields, this.drafts.posting(this.draftName(), fields));
      await this.finish();
    } catch (error) {
      if (problemCode(error) !== 'profile-required') throw error;
      this.joining.set(true);
    }
  });

  constructor() {
    effect(() => {
      const { title, body } = this.form.controls;
      title.setValidators(this.kind() === 'reply' ? null : lengthWithin(LIMITS.discussionTitle));
      body.setValidators(lengthWithin(this.bodyLimit()));
      untracked(() => [title, body].forEach((control) => control.updateValueAndValidity()));
    });
  }

  focus(): void {
    void this.body().focus();
  }

  protected async discard(): Promise<void> {
    const { title, body } = this.form.getRawValue();
    const { title: titleBefore = '', body: bodyBefore = '' } = this.initial() ?? {};
    const written = title.trim() !== titleBefore || body.trim() !== bodyBefore;
    const question = {
      title: 'forum.discardTitle',
      confirm: 'forum.discard',
      cancel: 'forum.keepWriting',
      danger: true,
    };
    if (written && !(await this.confirm.ask(question))) return;
    await this.finish();
  }

  private async finish(): Promise<void> {
    await this.kept.discard();
    this.closed.emit();
  }
}
