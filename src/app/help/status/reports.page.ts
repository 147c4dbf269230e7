import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import clipboardList from 'lucide-static/icons/clipboard-list.svg';
import squarePen from 'lucide-static/icons/square-pen.svg';
import { Confirm } from '../../../shared/ui/confirm';
import { EmptyState } from '../../../shared/ui/empty-state';
import { Icon } from '../../../shared/ui/icon';
import { LoadMore } from '../../../shared/ui/load-more';
import { Page } from '../../../shared/ui/page';
import { InstantPipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { ReportsStore } from '../../../store/help/reports.store';
import { ReportView } from './report-view';
import { VisitLink } from './visit-link';
import { canBookVisit } from '../../../utils/repair';

@Component({
  selector: 'app-reports-page',
  imports: [
    EmptyState,
    Icon,
    InstantPipe,
    IonButton,
    IonRouterLink,
    LoadMore,
    Page,
    ReportView,
    ResourceView,
    RouterLink,
    Row,
    TextPipe,
    VirtualList,
    VisitLink,
  ],
  template: `
    <app-page back="/help" [heading]="'status.reports.title' | t" [sources]="[store.sent]">
      <ion-button pageActions fill="clear" class="icon-btn" routerLink="/help/status/write">
        <app-icon [svg]="icons.squarePen" />
        <span class="sr-only">{{ 'status.report.write' | t }}</span>
      </ion-button>
      @if (store.waitingReports().length > 0) {
        <h2 class="section-label">{{ 'status.reports.onDevice' | t }}</h2>
        <div class="rows waiting">
          @for (item of store.waitingReports(); track item.id) {
            @let sending = store.outbox.sending() === item.id;
            <app-report
              [subject]="item.subject"
              [description]="item.report.description"
              [at]="item.writtenAt"
              [state]="item.refusal ? 'refused' : sending ? 'sending' : 'waiting'"
            >
              <p class="row-sub">{{ item.refusal ?? ('status.reports.waitingHint' | t) }}</p>
              <div class="cluster">
                @if (!item.refusal) {
                  <ion-button
                    fill="outline"
                    size="small"
                    [attr.aria-busy]="sending"
                    (click)="store.outbox.sendWaiting()"
                  >
                    {{ 'status.reports.sendNow' | t }}
                  </ion-button>
                }
                <ion-button fill="clear" size="small" (click)="discard(item.id)">
                  {{ 'status.reports.delete' | t }}
                </ion-button>
              </div>
            </app-report>
          }
        </div>
      }
      @if (store.sent.items().length > 0 || store.waitingReports().length === 0) {
        <app-resource [of]="store.sent" [empty]="store.sent.items().length === 0">
          <app-empty
            [icon]="icons.clipboardList"
            [heading]="'status.reports.none' | t"
            [text]="'status.reports.noneHint' | t"
          >
            <ion-button fill="outline" routerLink="/help/status/report">{{
              'status.report.fault' | t
            }}</ion-button>
          </app-empty>
          <h2 class="section-label">{{ 'status.reports.withUs' | t }}</h2>
          <app-virtual-list [rowHeight]="120" [label]="'status.reports.withUs' | t">
            <app-report
              *appRow="let report of store.sent.items()"
              [subject]="report.subject"
              [description]="report.description"
              [at]="report.createdAt"
              [state]="report.state"
              [reference]="report.id"
            >
              @if (report.replies.at(-1); as reply) {
                <div class="reply">
                  <p class="row-sub">
                    {{ 'status.reports.reply' | t: { time: reply.at | instant: 'dayTime' } }}
                  </p>
                  <p class="prose excerpt" data-truncates>{{ reply.body }}</p>
                </div>
              }
              @if (canBookVisit(report)) {
                <app-visit-link [report]="report" />
              }
              @if (report.unread > 0) {
                <span class="lamp" data-tone="accent">{{
                  'status.reports.answers' | t: { count: report.unread }
                }}</span>
              }
              @if (store.waitingMessages(report.id).length; as count) {
                <span class="lamp" data-tone="waiting">{{ 'status.reports.unsent' | t: { count } }}</span>
              }
            </app-report>
          </app-virtual-list>
          <app-load-more [of]="store.sent" />
        </app-resource>
      }
    </app-page>
  `,
  styles: `
    .waiting {
      margin-bottom: 12px;
    }
    .reply {
      margin-top: 4px;
      padding-inline-start: 12px;
      border-inline-start: 2px solid var(--accent);
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ReportsPage {
  private readonly confirm = inject(Confirm);

  protected readonly store = inject(ReportsStore);
  protected readonly canBookVisit = canBookVisit;
  protected readonly icons = { clipboardList, squarePen };

  protected async discard(id: string): Promise<void> {
    const question = { title: 'status.reports.deleteTitle', confirm: 'status.reports.delete', danger: true };
    if (await this.confirm.ask(question)) await this.store.outbox.discard(id);
  }
}
