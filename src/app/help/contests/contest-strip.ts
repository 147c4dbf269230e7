import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { TextPipe } from '../../../shared/ui/pipes';
import type { Contest } from '../../../shared/contract/contests';
import { ContestLamp } from './contest-lamp';

@Component({
  selector: 'app-contest-strip',
  imports: [ContestLamp, RouterLink, TextPipe],
  template: `
    @if (contests().length > 0) {
      <h2 class="section-label">{{ 'contests.title' | t }}</h2>
      <div class="chips">
        @for (contest of contests(); track contest.id) {
          <a class="graphite" [routerLink]="['/help/contests', contest.id]">
            <strong>{{ contest.title }}</strong>
            <span class="quiet small">{{ contest.prize }}</span>
            <app-contest-lamp [contest]="contest" />
          </a>
        }
      </div>
    }
  `,
  styles: `
    .section-label {
      padding-block: 12px 4px;
    }
    a {
      display: flex;
      flex: 1 0 min(14rem, 85%);
      flex-direction: column;
      gap: 2px;
      min-width: 0;
      padding: 12px 16px;
      border: 1px solid var(--hairline);
      border-radius: 14px;
      background: var(--console);
      color: var(--text);
      text-decoration: none;
    }
    a:active {
      background: var(--raised);
    }
    app-contest-lamp {
      margin-top: auto;
      padding-top: 6px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ContestStrip {
  readonly contests = input.required<readonly Contest[]>();
}
