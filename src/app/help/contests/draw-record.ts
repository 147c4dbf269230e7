import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import type { Contest } from '../../../shared/contract/contests';
import { Dialog } from '../../../shared/ui/dialog';
import { InstantPipe, TextPipe } from '../../../shared/ui/pipes';
import { ContestsStore } from '../../../store/help/contests.store';

/** How the winners were drawn, in words, with the figures that anyone needs to check it. */
@Component({
  selector: 'app-draw-record',
  imports: [Dialog, InstantPipe, IonButton, TextPipe],
  template: `
    <app-dialog [heading]="'contests.record' | t" (dismissed)="closed.emit()">
      @if (contest().draw; as draw) {
        <p>
          {{
            'contests.drawnFrom' | t: { count: draw.ticketCount, time: draw.drawnAt | instant: 'dateTime' }
          }}
        </p>
        <p class="quiet small">{{ 'contests.method' | t }}</p>
        <dl class="small">
          <dt class="quiet">{{ 'contests.seed' | t }}</dt>
          <dd>{{ draw.seed }}</dd>
          <dt class="quiet">{{ 'contests.seedHash' | t }}</dt>
          <dd>{{ contest().commitment }}</dd>
          <dt class="quiet">{{ 'contests.ticketsHash' | t }}</dt>
          <dd>{{ draw.ticketsHash }}</dd>
        </dl>
        <a class="small" target="_blank" rel="noopener" [href]="store.recordUrl(contest().id)">
          {{ 'contests.recordFile' | t }}
        </a>
      }
      <ion-button fill="outline" (click)="closed.emit()">{{ 'contests.close' | t }}</ion-button>
    </app-dialog>
  `,
  styles: `
    dd {
      margin: 0 0 8px;
      font: 500 0.8125rem var(--mono);
      overflow-wrap: anywhere;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class DrawRecord {
  readonly contest = input.required<Contest>();
  readonly closed = output();

  protected readonly store = inject(ContestsStore);
}
