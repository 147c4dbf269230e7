import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { Winner } from '../../../src/shared/contract/contests';
import { CONTESTS, FIELDS } from '../../shared/texts/content.texts';
import { Dialog } from '../../shared/ui/dialog';
import { Dialogs } from '../../shared/ui/dialogs';
import { Column, Table } from '../../shared/ui/table';
import type { ContestsStore } from '../../store/contests.store';
import { SessionStore } from '../../store/session.store';

@Component({
  selector: 'staff-winners-dialog',
  imports: [Column, Dialog, IonButton, Table],
  template: `
    <staff-dialog [heading]="heading()">
      @let rows = winners();
      <staff-table [label]="fields.winners" [rows]="rows">
        <span *column="t.place of rows; let winner" class="figure">{{ winner.place }}</span>
        <span *column="t.ticket of rows; let winner" class="figure">{{ winner.ticket }}</span>
        @if (seesNames) {
          <span *column="fields.name of rows; let winner">{{ winner.name ?? t.erased }}</span>
          <span *column="t.email of rows; let winner">{{ winner.email }}</span>
        }
        <p class="quiet">{{ t.nobody }}</p>
      </staff-table>
      @if (!seesNames) {
        <p class="quiet small">{{ t.namesWithheld }}</p>
      }
      <ion-button dialogActions fill="clear" (click)="dialogs.attempt(store().downloadDraw(contestId()))">{{
        t.drawRecord
      }}</ion-button>
    </staff-dialog>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class WinnersDialog {
  readonly store = input.required<ContestsStore>();
  readonly contestId = input.required<string>();
  readonly heading = input.required<string>();
  readonly winners = input.required<Winner[]>();

  protected readonly dialogs = inject(Dialogs);
  protected readonly seesNames = inject(SessionStore).may('care');
  protected readonly t = CONTESTS;
  protected readonly fields = FIELDS;
}
