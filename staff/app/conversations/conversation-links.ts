import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { RouterLink, RouterLinkActive } from '@angular/router';
import type { StaffReport } from '../../../src/shared/contract/reports';
import { CONVERSATIONS, REPORT_STATES, titleOf } from '../../shared/texts/conversations.texts';
import { AgoPipe } from '../../shared/ui/pipes';
import { SessionStore } from '../../store/session.store';

@Component({
  selector: 'staff-conversation-links',
  imports: [AgoPipe, RouterLink, RouterLinkActive],
  template: `
    <ul class="rows">
      @for (each of conversations(); track each.id) {
        <li>
          <a
            routerLinkActive
            ariaCurrentWhenActive="page"
            queryParamsHandling="preserve"
            [routerLink]="session.may('support') ? ['/conversations', each.id] : null"
          >
            <span class="line">
              <span class="title">{{ withNames() ? each.name : titleOf(each.subject) }}</span>
              <span class="quiet small">{{ each.waitingSince ?? each.updatedAt | ago }}</span>
            </span>
            @if (withNames()) {
              <span class="cut">{{ titleOf(each.subject) }}</span>
            }
            <span class="cut quiet small">{{ each.description }}</span>
            <span class="cluster small">
              @if (each.unread > 0) {
                <span class="lamp" data-tone="accent">{{ t.unread(each.unread) }}</span>
              }
              @if (isLate(each)) {
                <span class="lamp" data-tone="bad">{{ t.late }}</span>
              }
              <span class="quiet">{{ states[each.state] }}</span>
              <span class="end quiet">{{ each.assignee }}</span>
            </span>
          </a>
        </li>
      }
    </ul>
  `,
  styles: `
    .rows > li {
      padding: 0;
    }
    a {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
      gap: 1px;
      padding: 8px 12px;
      color: inherit;
      text-decoration: none;
      outline-offset: -2px;
    }
    a[href]:hover,
    a[aria-current] {
      background: color-mix(in srgb, var(--raised) 45%, var(--surface));
    }
    a[aria-current] {
      box-shadow: inset 3px 0 var(--accent);
    }
    .line {
      display: flex;
      justify-content: space-between;
      gap: 8px;
      white-space: nowrap;
    }
    .title,
    .cut {
      overflow: hidden;
      text-overflow: ellipsis;
      white-space: nowrap;
    }
    .title {
      font-weight: 600;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ConversationLinks {
  readonly conversations = input.required<StaffReport[]>();
  readonly withNames = input(false);

  protected readonly session = inject(SessionStore);
  protected readonly t = CONVERSATIONS;
  protected readonly states = REPORT_STATES;
  protected readonly titleOf = titleOf;

  protected isLate({ answerExpectedBy }: StaffReport): boolean {
    return answerExpectedBy !== undefined && Date.parse(answerExpectedBy) < Date.now();
  }
}
