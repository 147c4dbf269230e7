import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import off from 'lucide-static/icons/bell.svg';
import muted from 'lucide-static/icons/bell-off.svg';
import on from 'lucide-static/icons/bell-ring.svg';
import { Icon } from './icon';

/** `muted` is set but will not ring. `late` can no longer be set, and says so when pressed. */
export type BellState = 'off' | 'on' | 'muted' | 'late';

@Component({
  selector: 'app-bell',
  imports: [Icon],
  template: `
    <button
      type="button"
      class="icon-btn"
      [class]="state()"
      [attr.aria-label]="label()"
      [attr.aria-pressed]="state() === 'on' || state() === 'muted'"
      (click)="pressed.emit()"
    >
      <app-icon [svg]="icons[state()]" />
    </button>
  `,
  styles: `
    :host {
      position: relative;
      display: flex;
      --icon-size: 22px;
    }
    .on {
      --icon-fill: color-mix(in srgb, currentColor 35%, transparent);
    }
    button.icon-btn.muted {
      color: var(--waiting);
    }
    .late app-icon {
      opacity: 0.45;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Bell {
  readonly state = input.required<BellState>();
  readonly label = input.required<string>();
  readonly pressed = output();

  protected readonly icons = { off, on, muted, late: off };
}
