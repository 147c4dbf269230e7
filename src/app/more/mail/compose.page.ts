import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  DestroyRef,
  inject,
  Injector,
  input,
  linkedSignal,
  signal,
  untracked,
  viewChild,
  effect,
} from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import {
  NonNullableFormBuilder,
  ReactiveFormsModule,
  type AbstractControl,
  type ValidatorFn,
} from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { IonTextarea } from '@ionic/angular/ion-textarea';
import circleAlert from 'lucide-static/icons/circle-alert.svg';
import file from 'lucide-static/icons/file.svg';
import paperclip from 'lucide-static/icons/paperclip.svg';
import trash from 'lucide-static/icons/trash-2.svg';
import x from 'lucide-static/icons/x.svg';
import type { SendResult } from '../../../shared/contract/mail';
import { problemCode } from '../../../shared/failure';
import {
  LIMITS,
  MAX_MAIL_ATTACHMENT_BYTES,
  MAX_MAIL_ATTACHMENTS,
  MAX_MAIL_RECIPIENTS,
} from '../../../shared/limits';
import { action } from '../../../shared/action';
import { Banner } from '../../../shared/ui/banner';
import { Confirm } from '../../../shared/ui/confirm';
import { EmptyState } from '../../../shared/ui/empty-state';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Field } from '../../../shared/ui/field';
import { invalid, lengthWithin, submission } from '../../../shared/forms';
import { Icon } from '../../../shared/ui/icon';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { Toasts } from '../../../shared/ui/toasts';
import { MailDraftsStore } from '../../../store/more/mail-drafts.store';
import { MailSessionStore } from '../../../store/more/mail-session.store';
import { parseRecipients } from '../../../utils/mail-address';
import { fitInOneMessage, isBlank, type Draft, type DraftFile } from '../../../utils/mail-draft';
import { FileSizePipe } from '../../../shared/ui/file-size.pipe';
import { MailSignIn } from './mail-sign-in';

const SAVE_EVERY_MS = 500;
/** The server's answers to a message that has gone out before, or may have. */
const ASK_BEFORE_RESENDING: Partial<Record<string, string>> = {
  'send-unconfirmed': 'mail.again.unconfirmed',
  'idempotency-key-reused': 'mail.again.earlier',
};

function recipients(least: number): ValidatorFn {
  return ({ value }: AbstractControl<string>) => {
    const {
      addresses,
      invalid: [wrong],
    } = parseRecipients(value);
    if (wrong !== undefined) return invalid('mail.compose.badAddress', { address: wrong });
    if (addresses.length > MAX_MAIL_RECIPIENTS)
      return invalid('mail.compose.tooMany', { count: MAX_MAIL_RECIPIENTS });
    return addresses.length < least ? invalid('mail.compose.noRecipient') : null;
  };
}

@Component({
  selector: 'app-compose-page',
  imports: [
    Banner,
    EmptyState,
    FailureBanner,
    Field,
    FileSizePipe,
    Icon,
    IonButton,
    IonInput,
    IonTextarea,
    MailSignIn,
    Page,
    ReactiveFormsModule,
    TextPipe,
  ],
  templateUrl: './compose.page.html',
  styles: `
    form,
    [pageFooter] {
      --gap: 8px;
    }
    .from {
      margin-block: -12px;
      overflow-wrap: anywhere;
    }
    .from ion-button {
      margin-inline-end: -12px;
    }
    ion-textarea {
      line-height: 1.5;
      field-sizing: content;
    }
    .rows {
      margin: 0 calc(-1 * var(--margin)) 8px;
    }
    @container page (min-width: 44rem) {
      .rows {
        margin-inline: 0;
      }
    }
    .row-title {
      overflow-wrap: anywhere;
    }
    .send {
      flex: 1 1 auto;
    }
  `,
  host: { '(document:visibilitychange)': 'saveNow()', '(window:pagehide)': 'saveNow()' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ComposePage {
  readonly id = input.required<string>();

  private readonly confirm = inject(Confirm);
  private readonly drafts = inject(MailDraftsStore);
  private readonly injector = inject(Injector);
  private readonly toasts = inject(Toasts);
  private readonly page = viewChild.required(Page);
  private readonly bodyField = viewChild<Field>('bodyField');
  private readonly ccField = viewChild<Field>('ccField');
  private saveTimer: ReturnType<typeof setTimeout> | undefined;
  protected readonly session = inject(MailSessionStore);

  /** Opened anew when another mailbox signs in, which must not see or send this one's draft. */
  private readonly opened = computed(() => {
    const id = this.id();
    this.session.address();
    return untracked(() => this.drafts.open(id));
  });
  private readonly lastSaved = linkedSignal(this.opened);
  protected readonly draft = linkedSignal(this.opened);

  protected readonly icons = { circleAlert, file, paperclip, trash, x };
  protected readonly limits = { files: MAX_MAIL_ATTACHMENTS, bytes: MAX_MAIL_ATTACHMENT_BYTES };
  protected readonly showsCc = linkedSignal(() => this.opened().cc !== '');
  protected readonly isSaved = computed(
    () => this.drafts.drafts().includes(this.draft()) && this.lastSaved() === this.draft(),
  );
  protected readonly tooLarge = signal<string | undefined>(undefined);
  /** A send that worked only in part, which the customer must not miss. */
  protected readonly mishap = signal<SendResult | undefined>(undefined);

  protected readonly form = inject(NonNullableFormBuilder).group({
    to: ['', recipients(1)],
    cc: ['', recipients(0)],
    subject: ['', lengthWithin(LIMITS.mailSubject)],
    body: ['', lengthWithin(LIMITS.mailBody, (text) => text.length)],
  });
  protected readonly send = submission(this.form, () => this.deliver());
  protected readonly attach = action((picker: HTMLInputElement) => this.addFiles(picker));

  constructor() {
    effect(() => {
      const draft = this.opened();
      untracked(() => this.form.reset(draft, { emitEvent: false }));
    });
    this.form.valueChanges.pipe(takeUntilDestroyed()).subscribe(() => this.change(this.form.getRawValue()));
    afterNextRender(() => {
      // A reply is written above its quotation.
      if (!this.draft().inReplyTo) return;
      void this.bodyField()
        ?.focus({ preventScroll: true })
        .then((body) => body?.setSelectionRange(0, 0));
    });
    inject(DestroyRef).onDestroy(() => this.saveNow());
  }

  protected showCc(): void {
    this.showsCc.set(true);
    afterNextRender(() => void this.ccField()?.focus(), { injector: this.injector });
  }

  protected removeFile(removed: DraftFile): void {
    this.tooLarge.set(undefined);
    this.change({ files: this.draft().files.filter((each) => each !== removed) });
    this.saveNow();
    void this.drafts.dropFiles([removed]);
  }

  protected async discard(): Promise<void> {
    const question = { title: 'mail.discard.title', confirm: 'mail.discard.action', danger: true };
    if (!isBlank(this.draft()) && !(await this.confirm.ask(question))) return;
    this.cancelSave();
    await this.drafts.discard(this.draft());
    await this.page().goBack();
  }

  protected saveNow(): void {
    if (this.saveTimer === undefined) return;
    this.cancelSave();
    const draft = this.draft();
    void this.drafts.save(draft).then((saved) => saved && this.lastSaved.set(draft));
  }

  private cancelSave(): void {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
  }

  private change(changes: Partial<Draft>): void {
    this.draft.update((draft) => ({ ...draft, ...changes }));
    this.saveTimer ??= setTimeout(() => this.saveNow(), SAVE_EVERY_MS);
  }

  private async addFiles(picker: HTMLInputElement): Promise<void> {
    const picked = Array.from(picker.files ?? []);
    picker.value = '';
    this.tooLarge.set(undefined);
    for (const one of picked) {
      if (!fitInOneMessage([...this.draft().files, one])) this.tooLarge.set(one.name);
      else {
        const kept = await this.drafts.keepFile(one);
        this.change({ files: [...this.draft().files, kept] });
        this.toasts.announce('mail.compose.attached', { name: one.name });
      }
    }
    this.saveNow();
  }

  private async deliver(): Promise<void> {
    this.saveNow();
    this.tooLarge.set(undefined);
    let result: SendResult;
    try {
      result = await this.drafts.send(this.draft());
    } catch (error) {
      const message = ASK_BEFORE_RESENDING[problemCode(error) ?? ''];
      if (!this.page().active()) return this.toasts.show('mail.outcome.notSent');
      if (!message) throw error;
      if (!(await this.confirm.ask({ title: 'mail.again.title', message, confirm: 'mail.again.action' })))
        return;
      this.draft.update((draft) => this.drafts.asNewAttempt(draft));
      return this.deliver();
    }
    if (result.refused.length > 0 || result.copyFailed) {
      this.mishap.set(result);
      const names = result.refused.join(', ');
      if (!this.page().active())
        this.toasts.show(names ? 'mail.outcome.refused' : 'mail.outcome.noCopy', { names });
      return;
    }
    this.toasts.show('mail.outcome.sent');
    if (this.page().active()) await this.page().goBack();
  }
}
