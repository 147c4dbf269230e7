import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import chevronRight from 'lucide-static/icons/chevron-right.svg';
import clipboardList from 'lucide-static/icons/clipboard-list.svg';
import wrench from 'lucide-static/icons/wrench.svg';
import { Icon } from '../../../shared/ui/icon';
import { FailurePipe, InstantPipe, TextPipe } from '../../../shared/ui/pipes';
import { ReportsStore } from '../../../store/help/reports.store';
import { SessionStore } from '../../../store/shell/session.store';
import { StatusStore } from '../../../store/help/status.store';

/** The network's state in a few words, and the ways to report on it. Its page loads `StatusStore.notices`. */
@Component({
  selector: 'app-status-summary',
  imports: [FailurePipe, Icon, InstantPipe, RouterLink, TextPipe],
  template: `
    @let state = status.notices.state();
    @let verdict = status.verdict();
    <a class="console" routerLink="/help/status">
      <span class="console-label">
        {{ 'status.title' | t }}
        @if (status.place.value(); as place) {
          · {{ place }}
        }
      </span>
      <span class="verdict">
        @if (state.snapshot) {
          <span class="console-title toned" [attr.data-tone]="verdict.tone">{{
            verdict.text | t: { count: verdict.count }
          }}</span>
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
      @if (signedIn()) {
        <a class="row" routerLink="/help/status/reports">
          <app-icon [svg]="icons.clipboardList" />
          <span class="row-main row-title">{{ 'status.reports.title' | t }}</span>
          @if (waiting().length; as count) {
            <span class="row-end">
              <span class="lamp" data-tone="waiting">{{ 'status.reports.unsent' | t: { count } }}</span>
            </span>
          }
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
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class StatusSummary {
  protected readonly status = inject(StatusStore);
  protected readonly waiting = inject(ReportsStore).waiting;
  protected readonly signedIn = inject(SessionStore).signedIn;
  protected readonly icons = { chevronRight, clipboardList, wrench };
}
