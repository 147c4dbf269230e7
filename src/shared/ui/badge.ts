import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { TextPipe } from './pipes';

/** How many are unread. It shows nothing for none. */
@Component({
  selector: 'app-badge',
  imports: [TextPipe],
  template: `
    @if (count(); as count) {
      <span class="badge" aria-hidden="true">{{ count > 99 ? '99+' : count }}</span>
      <span class="sr-only">{{ 'shell.unread' | t: { count } }}</span>
    }
  `,
  styles: ':host { display: flex; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Badge {
  readonly count = input.required<number | undefined>();
}
