import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { Failure } from '../failure';
import { Banner } from './banner';
import { FailurePipe } from './pipes';

/** Why an action or a form failed. It takes no room while there is no failure. */
@Component({
  selector: 'app-failure',
  imports: [Banner, FailurePipe],
  template: `
    @if (of(); as failure) {
      <app-banner tone="bad">{{ failure | failure }}</app-banner>
    }
  `,
  host: { '[style.display]': "of() ? 'block' : 'none'" },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class FailureBanner {
  readonly of = input.required<Failure | undefined>();
}
