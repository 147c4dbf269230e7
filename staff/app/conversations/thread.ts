import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  ElementRef,
  inject,
  input,
} from '@angular/core';
import type { StaffConversation } from '../../../src/shared/contract/reports';
import { CONVERSATIONS } from '../../shared/texts/conversations.texts';
import { WhenPipe } from '../../shared/ui/pipes';
import { AttachmentView } from './attachment-view';

/** Messages and internal notes, in the order in which they were written. */
@Component({
  selector: 'staff-thread',
  imports: [AttachmentView, WhenPipe],
  template: `
    @for (entry of entries(); track entry.from + entry.id) {
      <article [class]="entry.from">
        <p class="cluster small">
          <strong>{{ entry.author ?? (entry.from === 'customer' ? conversation().name : '') }}</strong>
          @if (entry.from === 'note') {
            <span class="toned" data-tone="waiting">{{ t.note }}</span>
          }
          <span class="end figure quiet">{{ entry.at | when: 'dayTime' }}</span>
          @if (entry.from === 'staff' && +entry.id <= +(conversation().customerReadUpTo ?? -1)) {
            <span class="quiet">{{ t.read }}</span>
          }
        </p>
        <p class="prose">{{ entry.body }}</p>
        @for (attachment of entry.attachments; track attachment.id) {
          <staff-attachment [attachment]="attachment" />
        }
      </article>
    }
  `,
  styles: `
    :host {
      display: flex;
      flex: 1;
      flex-direction: column;
      gap: 8px;
      min-height: 6rem;
      padding: 12px;
      overflow-y: auto;
      outline-offset: -2px;
    }
    article {
      display: grid;
      gap: 4px;
      align-self: flex-end;
      max-width: min(90%, 38rem);
      padding: 8px 12px;
      border-radius: 8px;
      background: color-mix(in srgb, var(--accent) 9%, var(--surface));
    }
    .customer {
      align-self: flex-start;
      background: var(--ground);
    }
    .note {
      border: 1px dashed var(--waiting);
      background: none;
    }
  `,
  host: { role: 'log', tabindex: '0', '[attr.aria-label]': 't.messages' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Thread {
  readonly conversation = input.required<StaffConversation>();

  protected readonly t = CONVERSATIONS;
  protected readonly entries = computed(() => {
    const { messages, notes } = this.conversation();
    const asEntries = notes.map((note) => ({ ...note, from: 'note' as const, attachments: [] }));
    return [...messages, ...asEntries].sort((a, b) => a.at.localeCompare(b.at));
  });
  private readonly count = computed(() => this.entries().length);

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    const toEnd = (): void => host.scrollTo(0, host.scrollHeight);
    // A picture makes its message taller once it has arrived.
    host.addEventListener('load', toEnd, { capture: true });
    afterRenderEffect(() => {
      this.count();
      toEnd();
    });
  }
}
