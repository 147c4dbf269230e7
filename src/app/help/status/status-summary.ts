import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import chevronRight from 'lucide-static/icons/chevron-right.svg';
import clipboardList from 'lucide-static/icons/clipboard-list.svg';
import messageSquare from 'lucide-static/icons/message-square.svg';
import wrench from 'lucide-static/icons/wrench.svg';
import { Icon } from '../../../shared/ui/icon';
import { FailurePipe, InstantPipe, TextPipe } from '../../../shared/ui/pipes';
import { ReportsStore } from '../../../store/help/reports.store';
import { StatusStore } from '../../../store/help/status.store';
import { SessionStore } from '../../../store/shell/session.store';
import { StatusVerdict } from './status-verdict';

/** The network's state in a few words, and the ways to report on it. Its page loads `StatusStore.sources` and the reports. */
@Component({
  selector: 'app-status-summary',
  imports: [FailurePipe, Icon, InstantPipe, RouterLink, StatusVerdict, TextPipe],
  template: `
    @let state = status.notices.state();
    <a class="console" routerLink="/help/status">
      <span class="console-label">
        {{ 'status.title' | t }}
      </span>
      <span class="verdict">
        @if (status.isKnown()) {
          <app-status-verdict [outlook]="status.outlook()" [place]="status.place.value()" />
        } @else {
          <span class="console-title quiet">{{
            state.failure ? (state.failure | failure) : ('shell.loading' | t)
          }}</span>
        }
        <app-icon class="quiet" [svg]="icons.chevronRight" />
      </span>
      @if (state.snapshot && state.failure) {
        <span class="quiet small">{{
          'status.lastKnown' | t: { time: state.snapshot.fetchedAt | instant: 'dayTime' }
        }}</span>
      }
    </a>
    <div class="rows">
      <a class="row" routerLink="/help/status/report">
        <app-icon [svg]="icons.wrench" />
        <span class="row-main row-title">{{ 'status.report.fault' | t }}</span>
      </a>
      <a class="row" routerLink="/help/status/write">
        <app-icon [svg]="icons.messageSquare" />
        <span class="row-main row-title">{{ 'status.report.write' | t }}</span>
      </a>
      @if (signedIn()) {
        <a class="row" routerLink="/help/status/reports">
          <app-icon [svg]="icons.clipboardList" />
          <span class="row-main row-title">{{ 'status.reports.title' | t }}</span>
          <span class="row-end">
            @if (reports.answered(); as count) {
              <span class="lamp" data-tone="accent">{{ 'status.reports.answers' | t: { count } }}</span>
            }
            @if (reports.outbox.waiting().length; as count) {
              <span class="lamp" data-tone="waiting">{{ 'status.reports.unsent' | t: { count } }}</span>
            }
          </span>
        </a>
      }
    </div>
  `,
  styles: `
    .console {
      margin-bottom: 16px;
      text-decoration: none;
    }
    .console:active {
      background: var(--raised);
    }
    .verdict {
      display: flex;
      align-items: center;
      justify-content: space-between;
      gap: 12px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class StatusSummary {
  protected readonly status = inject(StatusStore);
  protected readonly reports = inject(ReportsStore);
  protected readonly signedIn = inject(SessionStore).signedIn;
  protected readonly icons = { chevronRight, clipboardList, messageSquare, wrench };
}
