import { ChangeDetectionStrategy, Component, input } from '@angular/core';

export type Tone = 'good' | 'waiting' | 'bad' | 'accent' | 'quiet';

/** A sentence on a tint. A bad one interrupts a screen reader; the others wait their turn. */
@Component({
  selector: 'staff-notice',
  template: '<ng-content />',
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      justify-content: space-between;
      gap: 4px 12px;
      padding: 8px 12px;
      border-left: 3px solid var(--tone);
      border-radius: 4px;
      background: color-mix(in srgb, var(--tone) 9%, transparent);
    }
  `,
  host: { '[attr.data-tone]': 'tone()', '[attr.role]': "tone() === 'bad' ? 'alert' : 'status'" },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Notice {
  readonly tone = input<Tone>('bad');
}
