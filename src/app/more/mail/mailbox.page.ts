import { ChangeDetectionStrategy, Component, computed, effect, inject, linkedSignal } from '@angular/core';
import { Router, RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import inbox from 'lucide-static/icons/inbox.svg';
import searchX from 'lucide-static/icons/search-x.svg';
import sent from 'lucide-static/icons/send.svg';
import squarePen from 'lucide-static/icons/square-pen.svg';
import type { MailFolder } from '../../../shared/contract/mail';
import { Confirm } from '../../../shared/ui/confirm';
import { EmptyState } from '../../../shared/ui/empty-state';
import { Icon } from '../../../shared/ui/icon';
import { LoadMore } from '../../../shared/ui/load-more';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { SearchField } from '../../../shared/ui/search-field';
import { Segmented, type Segment } from '../../../shared/ui/segmented';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { MailDraftsStore } from '../../../store/more/mail-drafts.store';
import { MailSessionStore } from '../../../store/more/mail-session.store';
import { MailStore } from '../../../store/more/mail.store';
import { MailRow } from './mail-row';
import { MailSignIn } from './mail-sign-in';

/** A search makes the mail server read the whole folder, so it waits for a pause in typing. */
const TYPING_PAUSE_MS = 400;

@Component({
  selector: 'app-mailbox-page',
  imports: [
    EmptyState,
    Icon,
    IonButton,
    LoadMore,
    MailRow,
    MailSignIn,
    Page,
    ResourceView,
    RouterLink,
    Row,
    SearchField,
    Segmented,
    TextPipe,
    VirtualList,
  ],
  templateUrl: './mailbox.page.html',
  styles: `
    .address {
      padding: 0 4px 0 var(--margin);
      overflow-wrap: anywhere;
    }
    .drafts {
      margin-bottom: 16px;
    }
    [data-truncates] {
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class MailboxPage {
  private readonly confirm = inject(Confirm);
  private readonly router = inject(Router);
  protected readonly session = inject(MailSessionStore);
  protected readonly store = inject(MailStore);
  protected readonly drafts = inject(MailDraftsStore);

  protected readonly icons = { inbox, sent, searchX, squarePen };
  protected readonly folders: Segment<MailFolder>[] = [
    { value: 'inbox', label: 'mail.inbox' },
    { value: 'sent', label: 'mail.sent' },
  ];
  protected readonly typed = linkedSignal({ source: this.session.address, computation: () => '' });
  protected readonly sources = computed(() => (this.session.signedIn() ? [this.store.list()] : []));

  constructor() {
    this.store.search.set('');
    effect((onCleanup) => {
      const words = this.typed().trim();
      const pause = setTimeout(() => this.store.search.set(words), words ? TYPING_PAUSE_MS : 0);
      onCleanup(() => clearTimeout(pause));
    });
  }

  protected async write(): Promise<void> {
    await this.router.navigate(['/more/mail/drafts', this.drafts.begin()]);
  }

  protected async signOut(): Promise<void> {
    const question = {
      title: 'mail.signOut.title',
      message: 'mail.signOut.text',
      confirm: 'mail.signOut.action',
    };
    if (await this.confirm.ask(question)) await this.session.signOut();
  }
}
