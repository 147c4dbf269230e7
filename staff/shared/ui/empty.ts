import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { Icon } from './icon';

/** Nothing here: an icon in fading rings, a sentence, and the next step as content. */
@Component({
  selector: 'staff-empty',
  imports: [Icon],
  template: `
    <div class="rings"><staff-icon [svg]="icon()" /></div>
    <p>{{ text() }}</p>
    <ng-content />
  `,
  styles: `
    :host {
      display: grid;
      place-content: center;
      place-items: center;
      gap: 8px;
      padding: 32px 16px;
      color: var(--quiet);
      text-align: center;
    }
    p {
      max-width: 30rem;
    }
    .rings {
      display: grid;
      place-items: center;
      width: 56px;
      height: 56px;
      margin: 28px;
      border-radius: 50%;
      outline: 1px solid color-mix(in srgb, var(--accent) 12%, transparent);
      outline-offset: 26px;
      box-shadow:
        0 0 0 1px color-mix(in srgb, var(--accent) 55%, transparent),
        0 0 0 13px var(--behind),
        0 0 0 14px color-mix(in srgb, var(--accent) 28%, transparent);
      color: var(--accent);
      --icon-size: 24px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Empty {
  readonly icon = input.required<string>();
  readonly text = input.required<string>();
}
