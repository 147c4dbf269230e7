import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  ElementRef,
  inject,
  input,
  untracked,
} from '@angular/core';
import { FormControl, FormGroup, ReactiveFormsModule } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import x from 'lucide-static/icons/x.svg';
import type { ReportState } from '../../../src/shared/contract/reports';
import { LIMITS } from '../../../src/shared/limits';
import { lengthWithin, Submission } from '../../shared/submission';
import { CONVERSATIONS } from '../../shared/texts/conversations.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Field } from '../../shared/ui/field';
import { Icon } from '../../shared/ui/icon';
import { Notice } from '../../shared/ui/notice';
import { Tabs } from '../../shared/ui/tabs';
import { ConversationStore } from '../../store/conversation.store';
import { ConversationsStore } from '../../store/conversations.store';
import { SessionStore } from '../../store/session.store';
import { fillSavedReply } from '../../utils/saved-reply';
import { SavedRepliesDialog } from './saved-replies-dialog';

@Component({
  selector: 'staff-composer',
  imports: [Field, Icon, IonButton, Notice, ReactiveFormsModule, Tabs],
  template: `
    @let draft = store.draft();
    <staff-tabs
      [label]="t.writeWhat"
      [choices]="[
        { value: 'reply', label: t.reply },
        { value: 'note', label: t.note },
      ]"
      [value]="draft.isNote ? 'note' : 'reply'"
      (valueChange)="store.edit({ isNote: $event === 'note' })"
    />
    <form class="pad stack" [formGroup]="form" (ngSubmit)="send()">
      <staff-field
        [rows]="3"
        [control]="form.controls.reply"
        [label]="draft.isNote ? t.noteLabel : t.replyTo(name())"
        (keydown.control.enter)="send()"
        (keydown.meta.enter)="send()"
      />
      @if (sending.failure(); as failure) {
        <staff-notice>{{ failure }}</staff-notice>
      }
      <div class="cluster">
        @if (!draft.isNote) {
          <ion-button size="small" fill="clear" (click)="insertSavedReply()">{{ t.savedReplies }}</ion-button>
          <ion-button size="small" fill="clear" (click)="picker.click()">{{ t.attach }}</ion-button>
          <input
            #picker
            hidden
            multiple
            type="file"
            accept=".jpg,.jpeg,.png,.webp,.pdf"
            (change)="attach(picker)"
          />
          @for (file of draft.files; track file) {
            <ion-button size="small" fill="outline" (click)="detach(file)">
              <staff-icon [svg]="x" /><span aria-hidden="true">{{ file.name }}</span>
              <span class="sr-only">{{ t.detach(file.name) }}</span>
            </ion-button>
          }
        }
        <span class="end quiet small">{{ t.sendHint }}</span>
        @if (!draft.isNote) {
          <ion-button fill="outline" (click)="send('resolved')">{{ t.sendAndResolve }}</ion-button>
        }
        <ion-button type="submit" [class.busy]="sending.busy()">{{
          draft.isNote ? t.addNote : t.send
        }}</ion-button>
      </div>
    </form>
  `,
  styles: `
    :host {
      max-height: 60dvh;
      overflow-y: auto;
      border-top: 1px solid var(--hairline);
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Composer {
  readonly name = input.required<string>();

  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  private readonly dialogs = inject(Dialogs);
  private readonly shared = inject(ConversationsStore);
  private readonly session = inject(SessionStore);
  private nextState: ReportState | undefined;

  protected readonly store = inject(ConversationStore);
  protected readonly t = CONVERSATIONS;
  protected readonly x = x;
  protected readonly form = new FormGroup({
    reply: new FormControl('', { nonNullable: true, validators: lengthWithin(LIMITS.message) }),
  });
  protected readonly sending = new Submission(async () => {
    await this.store.send(this.nextState);
    this.form.markAsUntouched();
  }, this.form);

  constructor() {
    const { reply } = this.form.controls;
    const text = computed(() => this.store.draft().text);
    effect(() => {
      if (reply.value !== text()) reply.setValue(text());
    });
    reply.valueChanges.subscribe((typed) => untracked(() => this.store.edit({ text: typed })));
  }

  protected send(state?: ReportState): void {
    this.nextState = state;
    void this.sending.run();
  }

  protected attach(picker: HTMLInputElement): void {
    this.store.edit({ files: [...this.store.draft().files, ...(picker.files ?? [])] });
    picker.value = '';
  }

  protected detach(file: File): void {
    this.store.edit({ files: this.store.draft().files.filter((each) => each !== file) });
  }

  protected async insertSavedReply(): Promise<void> {
    const options = { label: CONVERSATIONS.savedReplies, size: 'wide' } as const;
    const body = await this.dialogs.open<SavedRepliesDialog, string>(
      SavedRepliesDialog,
      { store: this.shared },
      options,
    );
    if (body === undefined) return;
    const filled = fillSavedReply(body, { name: this.name(), me: this.session.profile()?.member.name ?? '' });
    this.store.edit({ text: [this.store.draft().text.trim(), filled].filter(Boolean).join('\n\n') });
    this.host.querySelector('textarea')?.focus();
  }
}
