import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';

/** Decoration only. It is drawn as a mask, so the staff app never turns a string into markup. */
@Component({
  selector: 'staff-icon',
  template: '',
  styles: `
    :host {
      display: inline-block;
      flex: none;
      width: var(--icon-size, 1.125rem);
      height: var(--icon-size, 1.125rem);
      background: currentColor;
      mask-size: contain;
      forced-color-adjust: preserve-parent-color;
    }
  `,
  host: { 'aria-hidden': 'true', '[style.mask-image]': 'mask()' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Icon {
  /** An import from `lucide-static/icons`. */
  readonly svg = input.required<string>();

  protected readonly mask = computed(() => {
    const thinner = this.svg().replace('stroke-width="2"', 'stroke-width="1.75"');
    return `url("data:image/svg+xml,${encodeURIComponent(thinner)}")`;
  });
}
