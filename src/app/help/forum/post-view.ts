import { ChangeDetectionStrategy, Component, computed, input, output } from '@angular/core';
import ellipsis from 'lucide-static/icons/ellipsis.svg';
import type { Post } from '../../../shared/contract/forum';
import { Icon } from '../../../shared/ui/icon';
import { RelativePipe, TextPipe } from '../../../shared/ui/pipes';
import { RichText } from '../rich-text';

@Component({
  selector: 'app-post-view',
  imports: [Icon, RelativePipe, RichText, TextPipe],
  template: `
    @let item = post();
    <article class="row" [class.solution]="solution()">
      <header>
        <span class="avatar" aria-hidden="true" [class.staff]="item.staff">{{ initial() }}</span>
        <span class="row-main">
          <span class="cluster"
            ><strong>{{ item.authorName }}</strong>
            @if (item.staff) {
              <span class="lamp" data-tone="accent">{{ 'forum.staff' | t }}</span>
            }
            @if (solution()) {
              <span class="lamp" data-tone="good">{{ 'forum.solution' | t }}</span>
            }
          </span>
          <span class="row-sub"
            ><time [attr.datetime]="item.createdAt">{{ item.createdAt | relative }}</time>
            @if (item.editedAt) {
              · {{ 'forum.edited' | t }}
            }
          </span>
        </span>
        <button
          type="button"
          class="icon-btn"
          aria-haspopup="dialog"
          [attr.aria-label]="'forum.options' | t: { name: item.authorName }"
          (click)="chosen.emit()"
        >
          <app-icon [svg]="icons.ellipsis" />
        </button>
      </header>
      <app-rich-text links="bare" [text]="item.body" />
    </article>
  `,
  styles: `
    article {
      flex-direction: column;
      align-items: stretch;
      gap: 8px;
      padding-block: 12px 16px;
    }
    .solution {
      box-shadow: inset 3px 0 var(--good);
    }
    header {
      display: flex;
      align-items: center;
      gap: 12px;
      margin-inline-end: -10px;
    }
    .row-main {
      gap: 0;
      --gap: 2px 8px;
    }
    .avatar {
      display: grid;
      flex: none;
      place-items: center;
      width: 36px;
      height: 36px;
      border: 1.75px solid var(--outline);
      border-radius: 50%;
      color: var(--quiet);
      font: 500 16px var(--mono);
    }
    .staff {
      border-color: var(--accent);
      color: var(--accent);
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class PostView {
  readonly post = input.required<Post>();
  readonly solution = input(false);
  readonly chosen = output();

  protected readonly icons = { ellipsis };
  protected readonly initial = computed(() =>
    /[\p{L}\p{N}]/u.exec(this.post().authorName)?.[0].toUpperCase(),
  );
}
