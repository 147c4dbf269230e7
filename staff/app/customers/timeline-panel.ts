import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { TimelineItem } from '../../../src/shared/contract/customers';
import { STATEMENT_KINDS } from '../../shared/texts/ledger.texts';
import { HAPPENINGS, TIMELINE } from '../../shared/texts/timeline.texts';
import { Loaded } from '../../shared/ui/loaded';
import { MoneyPipe, WhenPipe } from '../../shared/ui/pipes';
import { CustomerStore } from '../../store/customer.store';
import { SessionStore } from '../../store/session.store';

/** A kind that has no words here yet is shown by its name in the API. */
function headlineOf({ type, kind, by = '' }: TimelineItem): string {
  if (type === 'told') return TIMELINE.told(by);
  const words: Partial<Record<string, string>> = type === 'money' ? STATEMENT_KINDS : HAPPENINGS;
  return words[type === 'money' ? kind : `${type} ${kind}`] ?? kind;
}

@Component({
  selector: 'staff-timeline-panel',
  imports: [Loaded, MoneyPipe, RouterLink, WhenPipe],
  template: `
    <h2>{{ t.timeline }}</h2>
    <staff-loaded [query]="store.timeline">
      <ol [attr.aria-label]="t.timeline">
        @for (item of items(); track item.id) {
          <li [class]="item.type">
            <div class="cluster">
              @if (item.reportId && session.may('support')) {
                <a [routerLink]="['/conversations', item.reportId]">{{ item.headline }}</a>
              } @else {
                <strong>{{ item.headline }}</strong>
              }
              @if (item.amount) {
                <span class="end figure">{{ item.amount | money: item.currency }}</span>
              }
            </div>
            @if (item.title) {
              <p>{{ item.title }}</p>
            }
            @if (item.detail) {
              <p class="quiet small detail">{{ item.detail }}</p>
            }
            <p class="quiet small">
              <span class="figure">{{ item.at | when: (item.wholeDay ? 'medium' : 'dateTime') }}</span>
              @if (item.type === 'told') {
                · {{ item.read ? t.read : t.unread }}
              } @else if (item.by) {
                · {{ item.by }}
              }
            </p>
          </li>
        } @empty {
          <li class="quiet">{{ t.nothing }}</li>
        }
      </ol>
    </staff-loaded>
  `,
  styles: `
    ol {
      padding: 12px 12px 0 20px;
      list-style: none;
    }
    li {
      position: relative;
      padding: 0 0 12px 16px;
      border-left: 1px solid var(--hairline);
    }
    li::before {
      content: '';
      position: absolute;
      top: 0.4em;
      left: -5px;
      width: 9px;
      height: 9px;
      box-sizing: border-box;
      border: 1.75px solid var(--outline);
      border-radius: 50%;
      background: var(--surface);
    }
    .told::before {
      border-color: var(--accent);
    }
    :is(.staff, .verification)::before {
      border-color: var(--accent);
      background: var(--accent);
    }
    strong,
    a {
      font-weight: 600;
    }
    .detail {
      overflow-wrap: anywhere;
    }
  `,
  host: { class: 'panel' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class TimelinePanel {
  protected readonly store = inject(CustomerStore);
  protected readonly session = inject(SessionStore);
  protected readonly t = TIMELINE;
  protected readonly items = computed(() =>
    this.store.timeline.items().map((item) => ({ ...item, headline: headlineOf(item) })),
  );
}
