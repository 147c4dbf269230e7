import { ChangeDetectionStrategy, Component, CUSTOM_ELEMENTS_SCHEMA, input } from '@angular/core';
import { defineCustomElement as defineContent } from '@ionic/core/components/ion-refresher-content.js';
import { defineCustomElement as defineRefresher } from '@ionic/core/components/ion-refresher.js';

defineRefresher();
defineContent();

@Component({
  selector: 'app-pull-to-refresh',
  schemas: [CUSTOM_ELEMENTS_SCHEMA],
  template: `
    <ion-refresher slot="fixed" aria-hidden="true" (ionRefresh)="run($event)">
      <ion-refresher-content />
    </ion-refresher>
  `,
  styles: ':host { display: contents; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PullToRefresh {
  readonly refresh = input.required<() => Promise<void>>();

  protected async run({ target }: Event): Promise<void> {
    await this.refresh()();
    await (target as HTMLIonRefresherElement).complete();
  }
}
