import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { Icon } from './icon';

/** One icon inside fading rings, a sentence, and as content the next step. */
@Component({
  selector: 'app-empty',
  imports: [Icon],
  template: `
    <div class="rings"><app-icon [svg]="icon()" /></div>
    <h2>{{ heading() }}</h2>
    @if (text()) {
      <p class="quiet">{{ text() }}</p>
    }
    <ng-content />
  `,
  styles: `
    :host {
      display: flex;
      flex-direction: column;
      align-items: center;
      gap: 12px;
      max-width: 24rem;
      margin-inline: auto;
      padding: 32px var(--margin);
      text-align: center;
      text-wrap: balance;
    }
    .rings {
      position: relative;
      display: grid;
      place-items: center;
      width: var(--rings, 168px);
      max-width: 100%;
      aspect-ratio: 1;
      color: var(--accent);
      --icon-size: 32px;
    }
    .rings::before {
      content: '';
      position: absolute;
      inset: 0;
      background: repeating-radial-gradient(
        circle,
        transparent 0 16px,
        currentColor 16.75px 17.25px,
        transparent 18px
      );
      mask-image: radial-gradient(closest-side, transparent 26px, #000 27px, transparent);
      opacity: 0.7;
    }
    h2 {
      font-size: var(--heading, 1.125rem);
    }
    p {
      margin: -4px 0 4px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class EmptyState {
  readonly icon = input.required<string>();
  readonly heading = input.required<string>();
  readonly text = input<string>();
}
