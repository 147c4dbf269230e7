import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Discussion } from '../../../shared/contract/forum';
import { Icon } from '../../../shared/ui/icon';
import { RelativePipe, TextPipe } from '../../../shared/ui/pipes';
import type { WordTest } from '../../../utils/highlight';
import { CATEGORY_ICONS } from '../categories';
import { Marked } from '../marked';

@Component({
  selector: 'app-discussion-row',
  imports: [Icon, Marked, RelativePipe, RouterLink, TextPipe],
  template: `
    @let item = discussion();
    <a class="row plain" [routerLink]="['/help/forum', item.id]" [queryParams]="{ post: hit()?.id }">
      <app-icon [svg]="icons[item.category]" />
      <span class="row-main">
        <app-marked
          class="row-title"
          [text]="item.withdrawn ? ('forum.withdrawn' | t) : item.title"
          [found]="found()"
        />
        @if (hit(); as hit) {
          <app-marked class="small" [text]="hit.excerpt" [found]="found()" />
        }
        <span class="row-sub cluster">
          @if (item.solved) {
            <span class="lamp" data-tone="good">{{ 'forum.solved' | t }}</span>
          } @else if (item.locked) {
            <span class="lamp">{{ 'forum.closed' | t }}</span>
          }
          <span
            >{{ 'forum.replies' | t: { count: item.replyCount } }} · {{ item.lastActivity | relative }}</span
          >
          <span class="sr-only">{{ 'help.category.' + item.category | t }}</span>
        </span>
      </span>
    </a>
  `,
  styles: `
    .row {
      padding-block: 12px;
    }
    .row-main {
      gap: 4px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class DiscussionRow {
  readonly discussion = input.required<Discussion>();
  /** The post that a search found in it. */
  readonly hit = input<{ id: string; excerpt: string }>();
  readonly found = input<WordTest>();

  protected readonly icons = CATEGORY_ICONS;
}
