import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import unplug from 'lucide-static/icons/unplug.svg';
import { EmptyState } from '../../../shared/ui/empty-state';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { BillsStore } from '../../../store/account/bills.store';
import { ServicesStore } from '../../../store/account/services.store';
import { StatusStore } from '../../../store/help/status.store';
import { FaultForm } from './fault-form';
import { QuestionForm } from './question-form';

/** A fault, perhaps on `?connection=`, or a question about `?bill=` and `?line=`. */
@Component({
  selector: 'app-report-page',
  imports: [
    EmptyState,
    FaultForm,
    IonButton,
    IonRouterLink,
    Page,
    QuestionForm,
    ResourceView,
    RouterLink,
    TextPipe,
  ],
  template: `
    <app-page
      back="/help"
      [heading]="(bill() ? 'status.report.question' : 'status.report.fault') | t"
      [sources]="sources()"
    >
      <app-resource
        [of]="billSource() ?? connections"
        [empty]="bill() ? !question() : !connections.value()?.length"
      >
        <app-empty
          [icon]="icons.unplug"
          [heading]="(bill() ? 'status.report.noLine' : 'services.noConnections') | t"
        >
          <ion-button fill="outline" routerLink="/more/contact">{{ 'status.report.contact' | t }}</ion-button>
        </app-empty>
        @if (question(); as about) {
          <app-question-form [bill]="about.bill" [index]="about.index" [line]="about.line" />
        } @else if (!bill() && connections.value()?.length) {
          <app-fault-form [connections]="connections.value() ?? []" [chosen]="connection()" />
        }
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ReportPage {
  readonly connection = input<string>();
  readonly bill = input<string>();
  readonly line = input<string>();

  private readonly bills = inject(BillsStore);
  private readonly status = inject(StatusStore);

  protected readonly connections = inject(ServicesStore).connections;
  protected readonly icons = { unplug };
  protected readonly billSource = computed(() => {
    const id = this.bill();
    return id ? this.bills.bill(id) : undefined;
  });
  protected readonly sources = computed(() => {
    const bill = this.billSource();
    return bill ? [bill] : [this.connections, ...this.status.sources()];
  });
  protected readonly question = computed(() => {
    const bill = this.billSource()?.value();
    const index = Number(this.line());
    const line = bill?.lines[index];
    return bill && line && { bill, index, line };
  });
}
