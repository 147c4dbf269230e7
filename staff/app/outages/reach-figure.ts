import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { NoticeReach } from '../../../src/shared/contract/status';
import { locale } from '../../shared/language';
import type { Query } from '../../shared/query';
import { COMMON } from '../../shared/texts/common.texts';
import { OUTAGES } from '../../shared/texts/outages.texts';

/** How many customers a notice touches. */
@Component({
  selector: 'staff-reach-figure',
  imports: [IonButton],
  template: `
    <span class="label">{{ t.touches }}</span>
    @if (query().value(); as reach) {
      <p class="cluster">
        <span class="console-figure">{{ format(reach.customers) }}</span>
        <span class="quiet">{{ t.connections(format(reach.connections)) }}</span>
      </p>
      @if (reach.uncertain > 0) {
        <p class="quiet small">{{ t.uncertain(format(reach.uncertain)) }}</p>
      }
      @if (reach.unmatchedAreas.length > 0) {
        <p class="toned small" data-tone="waiting">{{ t.unmatched(reach.unmatchedAreas.join(', ')) }}</p>
      }
    } @else if (query().failure(); as failure) {
      <p class="cluster">
        {{ failure }}
        <ion-button size="small" fill="outline" (click)="query().reload()">{{ common.retry }}</ion-button>
      </p>
    } @else {
      <p class="quiet">{{ query().loading() ? t.counting : t.chooseService }}</p>
    }
  `,
  styles: ':host { min-height: 6rem; } .cluster { align-items: baseline; --gap: 0 12px; }',
  host: { class: 'console', role: 'status' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ReachFigure {
  readonly query = input.required<Query<NoticeReach | undefined>>();

  protected readonly t = OUTAGES;
  protected readonly common = COMMON;

  protected format(count: number): string {
    return count.toLocaleString(locale());
  }
}
