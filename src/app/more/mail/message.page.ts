import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  signal,
  viewChild,
} from '@angular/core';
import { Router } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import download from 'lucide-static/icons/download.svg';
import file from 'lucide-static/icons/file.svg';
import imageOff from 'lucide-static/icons/image-off.svg';
import unread from 'lucide-static/icons/mail.svg';
import replyAll from 'lucide-static/icons/reply-all.svg';
import letters from 'lucide-static/icons/type.svg';
import trash from 'lucide-static/icons/trash-2.svg';
import type { MailAttachment, MailMessage } from '../../../shared/contract/mail';
import { toFailure } from '../../../shared/failure';
import { Translator } from '../../../shared/i18n/translator';
import { Banner } from '../../../shared/ui/banner';
import { Confirm } from '../../../shared/ui/confirm';
import { Icon } from '../../../shared/ui/icon';
import { Page } from '../../../shared/ui/page';
import { InstantPipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Toasts } from '../../../shared/ui/toasts';
import { MailDraftsStore } from '../../../store/more/mail-drafts.store';
import { MailSessionStore } from '../../../store/more/mail-session.store';
import { MailStore } from '../../../store/more/mail.store';
import { formatInstant } from '../../../utils/dates';
import { splitNameAndAddress } from '../../../utils/mail-address';
import { forwardOf, replyRecipients, replyTo, type DraftContent } from '../../../utils/mail-draft';
import { parseLine, type Inline } from '../../../utils/rich-text';
import { FileSizePipe } from '../../../shared/ui/file-size.pipe';
import { HtmlFrame } from './html-frame';
import { MailSignIn } from './mail-sign-in';

/** Longer text is shown without links, which could number tens of thousands. */
const MAX_LINKED_LENGTH = 50_000;

@Component({
  selector: 'app-message-page',
  imports: [
    Banner,
    FileSizePipe,
    HtmlFrame,
    Icon,
    InstantPipe,
    IonButton,
    MailSignIn,
    Page,
    ResourceView,
    TextPipe,
  ],
  templateUrl: './message.page.html',
  styleUrl: './message.page.css',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class MessagePage {
  readonly id = input.required<string>();

  private readonly confirm = inject(Confirm);
  private readonly drafts = inject(MailDraftsStore);
  private readonly router = inject(Router);
  private readonly store = inject(MailStore);
  private readonly toasts = inject(Toasts);
  private readonly translator = inject(Translator);
  private readonly page = viewChild.required(Page);
  protected readonly session = inject(MailSessionStore);

  protected readonly icons = { download, file, imageOff, replyAll, letters, trash, unread };
  protected readonly resource = computed(() => {
    this.session.address();
    return this.store.message(this.id());
  });
  protected readonly sources = computed(() =>
    this.session.signedIn() && !this.resource().value() ? [this.resource()] : [],
  );
  protected readonly message = computed(() =>
    this.session.signedIn() ? this.resource().value() : undefined,
  );
  protected readonly sender = computed(() => splitNameAndAddress(this.message()?.from ?? ''));
  /** Pictures within the text come last. They are listed so that they can be saved. */
  protected readonly files = computed(
    () => this.message()?.attachments.toSorted((a, b) => Number(a.inline) - Number(b.inline)) ?? [],
  );
  protected readonly asText = signal(false);
  protected readonly text = computed((): Inline[] => {
    const text = this.message()?.body ?? '';
    if (text.length > MAX_LINKED_LENGTH) return [{ text }];
    return parseLine(text, 'bare');
  });
  protected readonly hasOthers = computed(() => {
    const message = this.message();
    return message !== undefined && replyRecipients(message, this.session.address()).others.length > 0;
  });
  protected readonly remoteImages = signal(false);
  /** What is under way: `delete`, `unread` or an attachment's id. */
  protected readonly busyWith = signal<string | undefined>(undefined);

  protected reply(message: MailMessage, toAll: boolean): Promise<boolean> {
    const attribution = this.translator.t('mail.quote.reply', this.factsOf(message));
    return this.write(replyTo(message, this.session.address(), toAll, attribution));
  }

  protected forward(message: MailMessage): Promise<boolean> {
    return this.write(forwardOf(message, this.translator.t('mail.quote.forward', this.factsOf(message))));
  }

  protected openFile(message: MailMessage, attachment: MailAttachment): Promise<void> {
    return this.attempt(attachment.id, () => this.store.openAttachment(message, attachment));
  }

  protected markUnread(message: MailMessage): Promise<void> {
    return this.attempt('unread', async () => {
      await this.store.markUnread(message);
      await this.leave('mail.message.markedUnread');
    });
  }

  protected async delete(message: MailMessage): Promise<void> {
    const question = {
      title: 'mail.delete.title',
      message: 'mail.delete.text',
      confirm: 'mail.delete.action',
    };
    if (!(await this.confirm.ask({ ...question, danger: true }))) return;
    await this.attempt('delete', async () => {
      await this.store.delete(message);
      await this.leave('mail.delete.done');
    });
  }

  /** The buttons are all over a long screen, so a failure goes into a toast, which is always in view. */
  private async attempt(what: string, perform: () => Promise<void>): Promise<void> {
    if (this.busyWith() === what) return;
    this.busyWith.set(what);
    await perform().catch((error: unknown) => this.toasts.show(toFailure(error)));
    this.busyWith.set(undefined);
  }

  private async leave(notice: string): Promise<void> {
    this.toasts.show(notice);
    if (this.page().active()) await this.page().goBack();
  }

  private write(content: DraftContent): Promise<boolean> {
    return this.router.navigate(['/more/mail/drafts', this.drafts.begin(content)]);
  }

  private factsOf({ from, to, subject, date }: MailMessage): Record<string, string> {
    return {
      from: from || this.translator.t('mail.noSender'),
      to: to.join(', '),
      subject,
      date: formatInstant(date, this.translator.locale()),
    };
  }
}
