import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { TextPipe } from '../../../shared/ui/pipes';
import { ServicesStore } from '../../../store/account/services.store';
import { LineNumberPipe } from '../../line-number.pipe';

/** A bill names a connection by number only. Its kind is added if the customer still has it. */
@Component({
  selector: 'app-connection-name',
  imports: [LineNumberPipe, TextPipe],
  template: `
    @if (kind(); as kind) {
      {{ 'services.kind.' + kind | t }} ·
    }
    <span class="figure quiet small">{{ number() | lineNumber }}</span>
  `,
  styles: '.figure { white-space: normal; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ConnectionName {
  readonly number = input.required<string>();

  private readonly connections = inject(ServicesStore).connections.value;

  protected readonly kind = computed(
    () => this.connections()?.find(({ number }) => number === this.number())?.kind,
  );
}
