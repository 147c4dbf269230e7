import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  untracked,
  viewChild,
  afterRenderEffect,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import thumbsDown from 'lucide-static/icons/thumbs-down.svg';
import thumbsUp from 'lucide-static/icons/thumbs-up.svg';
import { action } from '../../../shared/action';
import { Confirm } from '../../../shared/ui/confirm';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Icon } from '../../../shared/ui/icon';
import { Page } from '../../../shared/ui/page';
import { DayPipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { ThreadMessage } from '../../../shared/ui/thread-message';
import { Toasts } from '../../../shared/ui/toasts';
import { ReportsStore } from '../../../store/help/reports.store';
import { AnswerTime } from './answer-time';
import { AttachmentView } from './attachment-view';
import { MessageComposer } from './message-composer';
import { ReportTitle } from './report-title';
import { REPORT_TONES } from './report-tones';
import { VisitLink } from './visit-link';

@Component({
  selector: 'app-conversation-page',
  imports: [
    VisitLink,
    AnswerTime,
    AttachmentView,
    DayPipe,
    FailureBanner,
    Icon,
    IonButton,
    IonRouterLink,
    MessageComposer,
    Page,
    ReportTitle,
    ResourceView,
    RouterLink,
    TextPipe,
    ThreadMessage,
  ],
  templateUrl: './conversation.page.html',
  styles: `
    .thread {
      display: flex;
      flex-direction: column;
      gap: 16px;
      padding-top: 20px;
    }
    app-answer-time,
    .footnote {
      text-align: center;
    }
    .rating {
      align-items: center;
      padding: 16px var(--margin);
      border-block: 1px solid var(--hairline);
      background: var(--surface);
      --icon-size: 18px;
    }
    .cluster {
      justify-content: center;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ConversationPage {
  readonly id = input.required<string>();

  private readonly confirm = inject(Confirm);
  private readonly toasts = inject(Toasts);
  private readonly page = viewChild.required(Page);
  private readonly length = computed(
    () => (this.source().value()?.messages.length ?? 0) + this.waiting().length,
  );

  protected readonly store = inject(ReportsStore);
  protected readonly icons = { thumbsDown, thumbsUp };
  protected readonly tones = REPORT_TONES;
  protected readonly source = computed(() => this.store.conversation(this.id()));
  protected readonly waiting = computed(() => this.store.waitingMessages(this.id()));
  /** Whether staff have seen the last message, if that is the customer's. */
  protected readonly receipt = computed(() => {
    const conversation = this.source().value();
    const last = conversation?.messages.at(-1);
    if (last?.from !== 'customer') return undefined;
    return Number(conversation?.staffReadUpTo ?? -1) >= Number(last.id)
      ? 'status.thread.read'
      : 'status.thread.sent';
  });
  protected readonly rate = action(async (helped: boolean | null) => {
    await this.store.rate(this.id(), helped);
    this.page().focusTitle();
    if (helped !== null) this.toasts.show(helped ? 'status.rating.thanks' : 'status.rating.sorry');
  });

  constructor() {
    effect(() => {
      const conversation = this.source().value();
      // A tab that is left open in the background has not read anything.
      if (!conversation?.unread || !this.page().active() || document.hidden) return;
      untracked(() => void this.store.markRead(conversation).catch(() => undefined));
    });
    afterRenderEffect(() => {
      if (this.length() === 0) return;
      const scroller = this.page().scroller().nativeElement;
      // Ionic lays a new screen out a frame after Angular has drawn it.
      requestAnimationFrame(() => scroller.scrollTo({ top: scroller.scrollHeight }));
    });
  }

  protected async discard(id: string): Promise<void> {
    const question = { title: 'status.thread.deleteTitle', confirm: 'status.reports.delete', danger: true };
    if (await this.confirm.ask(question)) await this.store.outbox.discard(id);
  }
}
