import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { ServiceState } from '../../../shared/contract/services';
import { TextPipe } from '../../../shared/ui/pipes';
import type { Tone } from '../../../shared/ui/tone';

const TONES: Record<ServiceState, Tone> = {
  available: 'neutral',
  pending: 'waiting',
  active: 'good',
  failed: 'bad',
};

@Component({
  selector: 'app-service-lamp',
  imports: [TextPipe],
  template: `{{ 'services.state.' + state() | t }}`,
  host: { class: 'lamp', '[attr.data-tone]': 'tones[state()]' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ServiceLamp {
  readonly state = input.required<ServiceState>();

  protected readonly tones = TONES;
}
