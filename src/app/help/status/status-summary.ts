import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import activity from 'lucide-static/icons/activity.svg';
import clipboardList from 'lucide-static/icons/clipboard-list.svg';
import wrench from 'lucide-static/icons/wrench.svg';
import { Icon } from '../../../shared/ui/icon';
import { FailurePipe, InstantPipe, TextPipe } from '../../../shared/ui/pipes';
import { ReportsStore } from '../../../store/reports.store';
import { SessionStore } from '../../../store/session.store';
import { StatusStore } from '../../../store/status.store';

/** The network's state in a line, and the ways to report on it. Its page loads `StatusStore.notices`. */
@Component({
  selector: 'app-status-summary',
  imports: [FailurePipe, Icon, InstantPipe, RouterLink, TextPipe],
  template: `
    @let state = status.notices.state();
    @let verdict = status.verdict();
    <div class="rows">
      <a class="row" routerLink="/help/status">
        <app-icon [svg]="icons.activity" />
        <span class="row-main">
          <span class="row-title">{{ 'status.title' | t }}</span>
          @if (state.snapshot) {
            <span class="cluster">
              <span class="lamp" [attr.data-tone]="verdict.tone">{{
                verdict.text | t: { count: verdict.count }
              }}</span>
              <span class="row-sub">{{ status.place.value() }}</span>
            </span>
            @if (state.failure) {
              <span class="row-sub">{{
                'status.lastKnown' | t: { time: state.snapshot.fetchedAt | instant: 'dayTime' }
              }}</span>
            }
          } @else {
            <span class="row-sub">{{
              state.failure ? (state.failure | failure) : ('shell.loading' | t)
            }}</span>
          }
        </span>
      </a>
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
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class StatusSummary {
  protected readonly status = inject(StatusStore);
  protected readonly waiting = inject(ReportsStore).waiting;
  protected readonly signedIn = inject(SessionStore).signedIn;
  protected readonly icons = { activity, clipboardList, wrench };
}
