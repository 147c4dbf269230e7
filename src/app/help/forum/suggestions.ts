import { ChangeDetectionStrategy, Component, computed, effect, inject, input, signal } from '@angular/core';
import { LIMITS } from '../../../shared/limits';
import { afterTyping } from '../../../shared/after-typing';
import { TextPipe } from '../../../shared/ui/pipes';
import { FaqsStore } from '../../../store/help/faqs.store';
import { ForumStore } from '../../../store/help/forum.store';
import { textLength } from '../../../utils/text-length';
import { FaqRow } from '../faqs/faq-row';
import { DiscussionRow } from './discussion-row';

const FAQS_SHOWN = 2;

/** Answers that may already exist for the title being typed. */
@Component({
  selector: 'app-suggestions',
  imports: [DiscussionRow, FaqRow, TextPipe],
  template: `
    <div role="status">
      @if (faqs().length + discussions().length > 0) {
        <h2 class="section-label">{{ 'forum.suggestions' | t }}</h2>
      }
    </div>
    @for (hit of faqs(); track hit.item.id) {
      <app-faq-row
        [item]="hit.item"
        [open]="opened() === hit.item.id"
        (toggled)="opened.set(opened() === hit.item.id ? undefined : hit.item.id)"
      />
    }
    @for (discussion of discussions(); track discussion.id) {
      <app-discussion-row [discussion]="discussion" />
    }
  `,
  styles: `
    :host {
      display: block;
      margin-inline: calc(-1 * var(--margin));
    }
    .section-label {
      padding-top: 0;
      border-bottom: 1px solid var(--hairline);
    }
    :host:not(:has(h2)) {
      margin-top: -16px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Suggestions {
  readonly title = input.required<string>();

  private readonly faqsStore = inject(FaqsStore);
  private readonly forum = inject(ForumStore);
  private readonly typed = afterTyping(this.title);
  private readonly query = computed(() => {
    const length = textLength(this.typed());
    return length >= LIMITS.discussionTitle.min && length <= LIMITS.discussionTitle.max ? this.typed() : '';
  });
  private readonly similar = computed(() => (this.query() ? this.forum.similar(this.query()) : undefined));
  protected readonly opened = signal<string | undefined>(undefined);
  protected readonly faqs = computed(() => this.faqsStore.suggest(this.query()).slice(0, FAQS_SHOWN));
  protected readonly discussions = computed(() => this.similar()?.value()?.items ?? []);

  constructor() {
    void this.faqsStore.source.refresh();
    effect(() => void this.similar()?.refresh());
  }
}
