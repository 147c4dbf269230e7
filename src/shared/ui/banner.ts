import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import circleAlert from 'lucide-static/icons/circle-alert.svg';
import info from 'lucide-static/icons/info.svg';
import { Icon } from './icon';
import type { Tone } from './tone';

/** A notice in the flow of a screen, announced when it appears. It may hold one `<ion-button>`. */
@Component({
  selector: 'app-banner',
  imports: [Icon],
  template: `
    <app-icon class="toned" [svg]="icon() ?? (tone() === 'bad' ? icons.circleAlert : icons.info)" />
    <div><ng-content /></div>
    <ng-content select="ion-button" />
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 0 12px;
      padding: 2px 12px;
      border-radius: 8px;
      background: color-mix(in srgb, var(--tone) 10%, var(--surface));
      font-size: 0.875rem;
      --icon-size: 20px;
    }
    div {
      flex: 1 1 9rem;
      padding-block: 10px;
    }
  `,
  host: { '[attr.data-tone]': 'tone()', '[attr.role]': "tone() === 'bad' ? 'alert' : 'status'" },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Banner {
  readonly tone = input<Tone>('neutral');
  readonly icon = input<string>();

  protected readonly icons = { circleAlert, info };
}
