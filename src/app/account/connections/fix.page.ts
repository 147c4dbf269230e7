import {
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  input,
  linkedSignal,
  signal,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import unplug from 'lucide-static/icons/unplug.svg';
import { action } from '../../../shared/action';
import { BRAND } from '../../../shared/brand';
import type { CheckAction } from '../../../shared/contract/orders';
import { Translator } from '../../../shared/i18n/translator';
import { Confirm } from '../../../shared/ui/confirm';
import { EmptyState } from '../../../shared/ui/empty-state';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { OrderStatus } from '../../../shared/ui/order-status';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { ToggleRow } from '../../../shared/ui/toggle-row';
import { ConnectionsStore } from '../../../store/account/connections.store';
import { RepairStore } from '../../../store/account/repair.store';
import { ServicesStore } from '../../../store/account/services.store';
import { StatusStore } from '../../../store/help/status.store';
import { noticeText } from '../../../utils/notices';
import { FaultForm } from '../../help/status/fault-form';
import { MyOutages } from '../../help/status/my-outages';

/** The guided check: what we know, what our systems can try, what the customer can try, and then the report. */
@Component({
  selector: 'app-fix-page',
  imports: [
    EmptyState,
    FailureBanner,
    FaultForm,
    IonButton,
    IonRouterLink,
    MyOutages,
    OrderStatus,
    Page,
    ResourceView,
    RouterLink,
    TextPipe,
    ToggleRow,
  ],
  template: `
    @let line = services.connection(id());
    <app-page [back]="'/account/connections/' + id()" [heading]="'services.fix' | t" [sources]="sources()">
      <app-resource [of]="services.connections" [empty]="!line">
        <app-empty [icon]="icons.unplug" [heading]="'services.connectionGone' | t">
          <ion-button fill="outline" routerLink="/account">{{ 'services.toAccount' | t }}</ion-button>
        </app-empty>
        @if (line) {
          <h2 class="section-label">{{ 'services.kind.' + line.kind | t }} · {{ line.displayNumber }}</h2>
          <div class="rows">
            @for (finding of store.findings(line); track finding.cause) {
              <div class="row">
                <span class="row-main">
                  <span class="cluster spread">
                    <span class="row-title">{{ 'repair.cause.' + finding.cause + '.title' | t }}</span>
                    <span class="lamp" [attr.data-tone]="tones[finding.verdict]">{{
                      store.verdictOf(finding)
                    }}</span>
                  </span>
                  @if (finding.verdict === 'found') {
                    <span class="row-sub">{{ 'repair.cause.' + finding.cause + '.advice' | t }}</span>
                  }
                </span>
              </div>
            }
          </div>
          <app-my-outages [connectionId]="line.id" />
          @let checks = store.checks(line);
          @if (checks.length > 0) {
            <h2 class="section-label">{{ 'repair.remote' | t }}</h2>
            <div class="rows">
              @for (check of checks; track check.action) {
                <button
                  type="button"
                  class="row"
                  [disabled]="check.order?.state === 'pending'"
                  (click)="run.run(check.action)"
                >
                  <span class="row-main">
                    <span class="row-title">{{ 'connection.order.' + check.action | t }}</span>
                    <span class="row-sub">{{ 'repair.about.' + check.action | t }}</span>
                  </span>
                  <span class="row-end toned" data-tone="accent">{{ 'repair.start' | t }}</span>
                </button>
              }
            </div>
            @for (check of checks; track check.action) {
              <app-order-status [order]="check.order" />
            }
            <app-failure class="pad" [of]="run.failure()" />
          }
          @if (steps().length > 0) {
            <h2 class="section-label">{{ 'repair.steps' | t }}</h2>
            <div class="rows">
              @for (step of steps(); track $index) {
                <app-toggle-row
                  [label]="step.title"
                  [hint]="step.text"
                  [checked]="done().has($index)"
                  (checkedChange)="mark($index, $event)"
                />
              }
            </div>
            <p class="footnote">{{ 'repair.stepsHint' | t }}</p>
          }
          <h2 class="section-label">{{ 'repair.stillBroken' | t }}</h2>
          <p class="footnote">
            {{
              (features.engineerVisits && line.kind !== 'mobile'
                ? 'repair.carriedThenVisit'
                : 'repair.carried'
              ) | t
            }}
          </p>
          @if (reporting()) {
            <app-fault-form
              [connections]="[line]"
              [chosen]="line.id"
              [tried]="store.tried(line, stepsDone())"
            />
          } @else {
            <div class="pad stack">
              <ion-button (click)="reporting.set(true)">{{ 'services.reportFault' | t }}</ion-button>
            </div>
          }
        }
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class FixPage {
  readonly id = input.required<string>();

  private readonly connections = inject(ConnectionsStore);
  private readonly status = inject(StatusStore);
  private readonly confirm = inject(Confirm);
  private readonly language = inject(Translator).language;
  private readonly brand = inject(BRAND);

  protected readonly store = inject(RepairStore);
  protected readonly services = inject(ServicesStore);
  protected readonly features = this.brand.features;
  protected readonly icons = { unplug };
  protected readonly tones = { clear: 'good', found: 'bad', unknown: 'neutral' } as const;
  protected readonly reporting = signal(false);
  protected readonly sources = computed(() => [
    this.services.connections,
    this.connections.detail(this.id()),
    ...this.status.sources(),
  ]);

  /** They ship with the app, since whoever needs them may never have opened this screen online. */
  protected readonly steps = computed(() => {
    const kind = this.services.connection(this.id())?.kind;
    return this.brand.repairSteps
      .filter(({ kinds }) => kind && kinds.includes(kind))
      .map(({ title, text }) => ({
        title: noticeText(title, this.language()),
        text: noticeText(text, this.language()),
      }));
  });
  protected readonly done = linkedSignal({
    source: this.id,
    computation: (): ReadonlySet<number> => new Set(),
  });
  protected readonly stepsDone = computed(() =>
    this.steps()
      .filter((_, index) => this.done().has(index))
      .map(({ title }) => title),
  );

  protected readonly run = action(async (check: CheckAction) => {
    const question = {
      title: 'connection.order.restart-router',
      message: 'repair.about.restart-router',
      confirm: 'connection.confirm',
    };
    if (check === 'line-test' || (await this.confirm.ask(question)))
      await this.connections.check(this.id(), check);
  });

  protected mark(step: number, isDone: boolean): void {
    this.done.update(
      (done) => new Set(isDone ? [...done, step] : [...done].filter((other) => other !== step)),
    );
  }
}
