import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { action } from '../../../shared/action';
import type { PlanOffer } from '../../../shared/contract/connections';
import { Banner } from '../../../shared/ui/banner';
import { ConsoleAmount } from '../../../shared/ui/console-amount';
import { OrderSheet } from '../../../shared/ui/order-sheet';
import { OrderStatus } from '../../../shared/ui/order-status';
import { Page } from '../../../shared/ui/page';
import { ResourceView } from '../../../shared/ui/resource-view';
import { DayPipe, MoneyPipe, TextPipe } from '../../../shared/ui/pipes';
import { ConnectionsStore } from '../../../store/account/connections.store';
import { ServicesStore } from '../../../store/account/services.store';
import { SessionStore } from '../../../store/shell/session.store';

@Component({
  selector: 'app-plan-page',
  imports: [Banner, ConsoleAmount, DayPipe, MoneyPipe, OrderSheet, OrderStatus, Page, ResourceView, TextPipe],
  template: `
    @let it = source().value();
    @let line = services.connection(id());
    <app-page
      [back]="'/account/connections/' + id()"
      [heading]="'connection.plan.title' | t"
      [sources]="[source(), services.connections]"
    >
      <app-resource skeleton="console" [of]="[source(), services.connections]">
        @if (it && line) {
          <section class="console">
            <h2 class="console-label">{{ line.plan }} · {{ line.displayNumber }}</h2>
            @if (it.monthlyPrice) {
              <app-console-amount [amount]="it.monthlyPrice" [currency]="it.currency" />
              <p class="quiet">{{ 'services.monthlyPrice' | t }}</p>
            } @else {
              <p>{{ 'connection.plan.noPrice' | t }}</p>
            }
            @if (it.contractEnd) {
              <p>{{ 'connection.plan.contractEnd' | t: { day: it.contractEnd | day } }}</p>
            }
            @if (it.discountEnd) {
              <p>{{ 'connection.plan.discountEnd' | t: { day: it.discountEnd | day } }}</p>
            }
          </section>
          <app-order-status [order]="it.orders.plan" />
          @if (it.advice; as advice) {
            <app-banner tone="good">
              {{
                (advice.code ? 'connection.plan.cheaper' : 'connection.plan.best')
                  | t
                    : {
                        count: advice.periods,
                        name: find(advice.code)?.name,
                        saving: advice.saving | money: it.currency,
                      }
              }}
            </app-banner>
          }
          @if (it.plans.length > 0) {
            <h2 class="section-label">{{ 'connection.plan.others' | t }}</h2>
            <div class="rows">
              @for (plan of it.plans; track plan.code) {
                <button
                  type="button"
                  class="row"
                  [disabled]="!session.may('order') || it.orders.plan?.state === 'pending'"
                  (click)="code.set(plan.code); tried.set(false)"
                >
                  <span class="row-main">
                    <span class="row-title">{{ plan.name }}</span>
                    <span class="row-sub">{{ plan.description }}</span>
                  </span>
                  <span class="row-end">
                    <span class="figure">{{ plan.price | money: it.currency }}</span>
                    @if (plan.code === it.advice?.code) {
                      <span class="lamp" data-tone="good">{{ 'connection.plan.cheapest' | t }}</span>
                    }
                  </span>
                </button>
              }
            </div>
          }
          @if (find(code()); as plan) {
            <app-order-sheet
              [heading]="'connection.plan.question' | t: { name: plan.name }"
              [charges]="[
                { label: 'services.monthlyPrice', amount: (plan.price | money: it.currency) },
                { label: 'connection.plan.difference', amount: (plan.partMonth | money: it.currency) },
                {
                  label: 'services.confirm.nextBill',
                  note: ('services.confirm.estimate' | t),
                  amount: plan.nextBill && (plan.nextBill | money: it.currency),
                },
              ]"
              [busy]="change.busy()"
              [failure]="tried() ? change.failure() : undefined"
              (confirmed)="change.run(plan)"
              (cancelled)="code.set(undefined)"
            >
              <p class="quiet">{{ 'services.confirm.line' | t: { number: line.displayNumber } }}</p>
            </app-order-sheet>
          }
        }
      </app-resource>
    </app-page>
  `,
  styles: 'app-banner { margin: 8px var(--margin); }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PlanPage {
  readonly id = input.required<string>();

  private readonly store = inject(ConnectionsStore);

  protected readonly services = inject(ServicesStore);
  protected readonly session = inject(SessionStore);
  protected readonly source = computed(() => this.store.detail(this.id()));
  protected readonly code = signal<string | undefined>(undefined);
  /** Keeps the failure of an earlier sheet out of a new one. */
  protected readonly tried = signal(false);
  protected readonly change = action(async ({ code, price, partMonth }: PlanOffer) => {
    this.tried.set(true);
    await this.store.order(this.id(), { action: 'change-plan', code, price, partMonth });
    this.code.set(undefined);
  });

  protected find(code: string | undefined): PlanOffer | undefined {
    return this.source()
      .value()
      ?.plans.find((plan) => plan.code === code);
  }
}
