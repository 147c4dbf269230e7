import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { Contest } from '../../../shared/contract/contests';
import { TextPipe } from '../../../shared/ui/pipes';

@Component({
  selector: 'app-contest-lamp',
  imports: [TextPipe],
  template: `
    <span class="lamp" [attr.data-tone]="tones[standing()]">{{ 'contests.standing.' + standing() | t }}</span>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ContestLamp {
  readonly contest = input.required<Contest>();

  protected readonly tones = {
    open: 'accent',
    entered: 'good',
    closed: 'waiting',
    drawn: 'neutral',
    won: 'good',
  } as const;
  protected readonly standing = computed(() => {
    const { won, entered, state } = this.contest();
    if (won) return 'won';
    return entered && state === 'open' ? 'entered' : state;
  });
}
