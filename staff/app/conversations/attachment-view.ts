import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  signal,
  untracked,
} from '@angular/core';
import paperclip from 'lucide-static/icons/paperclip.svg';
import type { Attachment } from '../../../src/shared/contract/reports';
import { Dialogs } from '../../shared/ui/dialogs';
import { Icon } from '../../shared/ui/icon';
import { ConversationStore } from '../../store/conversation.store';

/** A customer's file is drawn as a picture or saved, and never opened as a page of this origin. */
@Component({
  selector: 'staff-attachment',
  imports: [Icon],
  template: `
    <button type="button" (click)="dialogs.attempt(store.download(attachment()))">
      @if (picture(); as source) {
        <img alt="" [src]="source" />
      }
      <span class="cluster small"><staff-icon [svg]="paperclip" />{{ attachment().name }}</span>
    </button>
  `,
  styles: `
    button {
      display: grid;
      gap: 4px;
      max-width: 100%;
      padding: 6px;
      border: 1px solid var(--outline);
      border-radius: 8px;
      background: var(--surface);
      overflow-wrap: anywhere;
      --icon-size: 0.875rem;
      --gap: 4px;
    }
    img {
      max-width: 100%;
      max-height: 14rem;
      border-radius: 4px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class AttachmentView {
  readonly attachment = input.required<Attachment>();

  protected readonly store = inject(ConversationStore);
  protected readonly dialogs = inject(Dialogs);
  protected readonly paperclip = paperclip;
  protected readonly picture = signal<string | undefined>(undefined);
  private readonly isPicture = computed(() => this.attachment().type.startsWith('image/'));

  constructor() {
    effect((onCleanup) => {
      if (!this.isPicture()) return;
      // Without its preview, the button still saves the file, and says so if that fails too.
      untracked(() => this.store.readAttachment(this.attachment())).then(
        (blob) => this.picture.set(URL.createObjectURL(blob)),
        () => undefined,
      );
      onCleanup(() => URL.revokeObjectURL(this.picture() ?? ''));
    });
  }
}
