import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import star from 'lucide-static/icons/star.svg';
import { Icon } from './icon';

@Component({
  selector: 'app-star',
  imports: [Icon],
  template: `
    <button
      type="button"
      class="icon-btn"
      [attr.aria-label]="label()"
      [attr.aria-pressed]="lit()"
      (click)="pressed.emit()"
    >
      <app-icon [svg]="star" />
    </button>
  `,
  styles: `
    :host {
      position: relative;
      display: flex;
      --icon-size: 22px;
    }
    [aria-pressed='true'] {
      --icon-fill: currentColor;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Star {
  readonly lit = input.required<boolean>();
  readonly label = input.required<string>();
  readonly pressed = output();

  protected readonly star = star;
}
