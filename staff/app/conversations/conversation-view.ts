import { ChangeDetectionStrategy, Component, computed, effect, inject } from '@angular/core';
import { NonNullableFormBuilder } from '@angular/forms';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import type { ReportState } from '../../../src/shared/contract/reports';
import { CONVERSATIONS, REPORT_STATES, titleOf } from '../../shared/texts/conversations.texts';
import { Dialogs } from '../../shared/ui/dialogs';
import { Field } from '../../shared/ui/field';
import { Loaded } from '../../shared/ui/loaded';
import { Notice } from '../../shared/ui/notice';
import { MoneyPipe, WhenPipe } from '../../shared/ui/pipes';
import { ConversationStore } from '../../store/conversation.store';
import { ConversationsStore } from '../../store/conversations.store';
import { SessionStore } from '../../store/session.store';
import { Composer } from './composer';
import { Thread } from './thread';

const STATES: ReportState[] = ['received', 'in-progress', 'resolved', 'closed'];

@Component({
  selector: 'staff-conversation',
  imports: [Composer, Field, IonButton, Loaded, MoneyPipe, Notice, RouterLink, Thread, WhenPipe],
  providers: [ConversationStore],
  template: `
    <staff-loaded [query]="store.conversation">
      @if (store.conversation.value(); as it) {
        <header class="pad filters">
          <div class="about">
            <h2>{{ titleOf(it.subject) }}</h2>
            <p class="cluster">
              <a [routerLink]="['/customers', it.username]">{{ it.name }}</a>
              @if (it.subject.kind === 'bill') {
                <span class="figure quiet">{{ it.subject.bill }}</span>
                <span class="figure quiet">{{ it.subject.amount | money: it.subject.currency }}</span>
              } @else if (it.subject.kind === 'fault' && it.subject.area) {
                <span class="quiet">{{ it.subject.area }}</span>
              }
              @if (it.noticeId) {
                <span class="lamp" data-tone="waiting">{{ t.linked }}</span>
              }
              @if (it.helped !== undefined) {
                <span class="lamp" [attr.data-tone]="it.helped ? 'good' : 'bad'">{{
                  it.helped ? t.helped : t.didNotHelp
                }}</span>
              }
            </p>
            @if (it.subject.kind === 'fault' && it.subject.tried) {
              <p class="small">
                <strong>{{ t.tried }}</strong> {{ it.subject.tried.join(' · ') }}
              </p>
            }
            @if (it.answerExpectedBy) {
              <p class="quiet small">{{ t.promised(it.answerExpectedBy | when: 'dayTime') }}</p>
            }
          </div>
          <div class="filters choices">
            @if (it.assignee !== me) {
              <ion-button fill="clear" (click)="change({ assignee: me })">{{ t.take }}</ion-button>
            }
            <staff-field [control]="form.controls.assignee" [label]="t.assignee" [choices]="assignees()" />
            <staff-field [control]="form.controls.state" [label]="t.state" [choices]="states()" />
          </div>
        </header>
        <staff-thread [conversation]="it" />
        @for (colleague of store.colleagues.items(); track colleague.name) {
          <staff-notice [tone]="colleague.isAnswering ? 'waiting' : 'quiet'">
            {{ colleague.isAnswering ? t.answering(colleague.name) : t.looking(colleague.name) }}
          </staff-notice>
        }
        <staff-composer [name]="it.name" />
      }
    </staff-loaded>
  `,
  styles: `
    :host {
      display: grid;
      grid-template: minmax(0, 1fr) / minmax(0, 1fr);
    }
    staff-loaded {
      gap: 0;
    }
    header {
      align-items: flex-start;
      border-bottom: 1px solid var(--hairline);
    }
    .about {
      flex: 1 1 14rem;
      min-width: 0;
    }
    .choices > staff-field {
      flex: none;
      width: 9.5rem;
    }
    staff-notice {
      border-radius: 0;
    }
  `,
  host: { class: 'panel' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ConversationView {
  private readonly dialogs = inject(Dialogs);
  private readonly team = inject(ConversationsStore).colleagues;

  protected readonly store = inject(ConversationStore);
  protected readonly me = inject(SessionStore).profile()?.member.name;
  protected readonly t = CONVERSATIONS;
  protected readonly titleOf = titleOf;
  protected readonly form = inject(NonNullableFormBuilder).group({ assignee: '', state: 'received' });
  private readonly assignee = computed(() => this.store.conversation.value()?.assignee);
  protected readonly states = computed(() => STATES.map((value) => ({ value, label: REPORT_STATES[value] })));
  protected readonly assignees = computed(() => {
    // The assignee may have left the team.
    const names = new Set(['', ...this.team.items().map(({ name }) => name), this.assignee() ?? '']);
    return [...names].map((name) => ({ value: name, label: name || CONVERSATIONS.nobody }));
  });

  constructor() {
    // At every poll, so a choice that the server refused goes back by itself.
    effect(() => {
      const { assignee = '', state = 'received' } = this.store.conversation.value() ?? {};
      this.form.setValue({ assignee, state }, { emitEvent: false });
    });
    this.form.controls.assignee.valueChanges.subscribe((name) => this.change({ assignee: name || null }));
    this.form.controls.state.valueChanges.subscribe((state) => this.change({ state: state as ReportState }));
  }

  protected change(update: Parameters<ConversationStore['change']>[0]): void {
    void this.dialogs.attempt(this.store.change(update));
  }
}
