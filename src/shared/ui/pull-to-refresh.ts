import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { IonRefresher } from '@ionic/angular/ion-refresher';
import { IonRefresherContent } from '@ionic/angular/ion-refresher-content';

/** The page frame adds this after the first screen has painted. */
@Component({
  selector: 'app-pull-to-refresh',
  imports: [IonRefresher, IonRefresherContent],
  template: `
    <ion-refresher #refresher slot="fixed" aria-hidden="true" (ionRefresh)="run(refresher)">
      <ion-refresher-content />
    </ion-refresher>
  `,
  styles: ':host { display: contents; }',
  host: { slot: 'fixed' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PullToRefresh {
  readonly refresh = input.required<() => Promise<void>>();

  protected async run(refresher: IonRefresher): Promise<void> {
    await this.refresh()();
    await refresher.complete();
  }
}
