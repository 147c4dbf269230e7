import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { BRAND } from '../../../shared/brand';
import type { ContractAction } from '../../../shared/contract/orders';
import type { Connection } from '../../../shared/contract/services';
import { LoadMore } from '../../../shared/ui/load-more';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { ContractStore } from '../../../store/account/contract.store';
import { ServicesStore } from '../../../store/account/services.store';
import { SessionStore } from '../../../store/shell/session.store';
import { RequestDialog } from './request-dialog';
import { RequestReceipt } from './request-receipt';

/** Moves or cancels any connection, or the one of `?connection=`, and keeps the confirmations. */
@Component({
  selector: 'app-contract-page',
  imports: [LoadMore, Page, RequestDialog, RequestReceipt, ResourceView, Row, TextPipe, VirtualList],
  template: `
    <app-page #page back="/account" [heading]="'services.moveOrCancel' | t" [sources]="sources">
      <app-resource [of]="sources">
        @if (store.requests.items().length > 0) {
          <h2 class="section-label">{{ 'contract.confirmations' | t }}</h2>
          <div class="rows" aria-live="polite">
            @for (request of store.requests.items(); track request.id) {
              <app-request-receipt [request]="request" />
            }
          </div>
          <app-load-more [of]="store.requests" />
        }
        @if (!session.may('manage-account')) {
          <p class="footnote">{{ 'contract.onlyOwner' | t }}</p>
        } @else if (lines().length === 0) {
          <p class="footnote">{{ 'services.noConnections' | t }}</p>
        } @else {
          <app-virtual-list [rowHeight]="160" [label]="'services.moveOrCancel' | t">
            <section *appRow="let line of lines()">
              <h2 class="section-label">{{ 'services.kind.' + line.kind | t }} · {{ line.displayNumber }}</h2>
              <div class="rows">
                @for (action of actionsFor(line); track action) {
                  <button type="button" class="row" (click)="asking.set({ action, line })">
                    <span class="row-main">
                      <span class="row-title toned" data-tone="accent">{{
                        'contract.' + action + '.title' | t
                      }}</span>
                      <span class="row-sub">{{ line.plan }}</span>
                    </span>
                  </button>
                }
              </div>
            </section>
          </app-virtual-list>
        }
        @if (asking(); as it) {
          <app-request-dialog
            [action]="it.action"
            [line]="it.line"
            (closed)="asking.set(undefined)"
            (sent)="asking.set(undefined); page.scrollToTop()"
          />
        }
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ContractPage {
  readonly connection = input<string>();

  private readonly connections = inject(ServicesStore).connections;
  private readonly features = inject(BRAND).features;

  protected readonly store = inject(ContractStore);
  protected readonly session = inject(SessionStore);
  protected readonly sources = [this.connections, this.store.requests];
  protected readonly asking = signal<{ action: ContractAction; line: Connection } | undefined>(undefined);
  protected readonly lines = computed(() =>
    (this.connections.value() ?? []).filter(
      (line) => line.id === (this.connection() ?? line.id) && this.actionsFor(line).length > 0,
    ),
  );

  /** A mobile line goes along by itself. */
  protected actionsFor({ kind }: Connection): ContractAction[] {
    const { moving, cancelling } = this.features;
    return (['move', 'cancel'] as const).filter((action) =>
      action === 'move' ? moving && kind !== 'mobile' : cancelling,
    );
  }
}
