import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { FormControl } from '@angular/forms';
import { IonButton } from '@ionic/angular/ion-button';
import type { SavedReply } from '../../../src/shared/contract/answering';
import { Search, searchText } from '../../../src/utils/search';
import { COMMON } from '../../shared/texts/common.texts';
import { CONVERSATIONS } from '../../shared/texts/conversations.texts';
import { Dialog } from '../../shared/ui/dialog';
import { Dialogs } from '../../shared/ui/dialogs';
import { Field } from '../../shared/ui/field';
import { Loaded } from '../../shared/ui/loaded';
import type { ConversationsStore } from '../../store/conversations.store';
import { SavedReplyDialog } from './saved-reply-dialog';

/** Closes with the text that was chosen. Enter in the filter chooses the first. */
@Component({
  selector: 'staff-saved-replies-dialog',
  imports: [Dialog, Field, IonButton, Loaded],
  template: `
    <staff-dialog #dialog [heading]="t.savedReplies">
      <staff-field
        [control]="filter"
        [label]="t.filter"
        (keydown.enter)="$event.preventDefault(); dialog.close(shown()[0]?.body)"
      />
      <staff-loaded [query]="store().savedReplies">
        <ul class="rows">
          @for (reply of shown(); track reply.id) {
            <li>
              <div class="cluster">
                <strong>{{ reply.title }}</strong>
                <ion-button class="end" size="small" fill="outline" (click)="dialog.close(reply.body)">{{
                  t.insert
                }}</ion-button>
                <ion-button size="small" fill="clear" (click)="edit(reply)">{{ common.edit }}</ion-button>
                <ion-button size="small" fill="clear" color="danger" (click)="remove(reply)">{{
                  common.remove
                }}</ion-button>
              </div>
              <p class="quiet small">{{ reply.body }}</p>
            </li>
          }
        </ul>
        @if (store().savedReplies.items().length === 0) {
          <p class="quiet">{{ t.noSavedReplies }}</p>
        }
      </staff-loaded>
      <ion-button dialogActions fill="outline" (click)="add()">{{ t.newReply }}</ion-button>
    </staff-dialog>
  `,
  styles: '.rows > li { padding-inline: 0; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SavedRepliesDialog {
  readonly store = input.required<ConversationsStore>();

  private readonly dialogs = inject(Dialogs);

  protected readonly t = CONVERSATIONS;
  protected readonly common = COMMON;
  protected readonly filter = new FormControl('', { nonNullable: true });
  private readonly typed = toSignal(this.filter.valueChanges, { initialValue: '' });
  protected readonly shown = computed(() => {
    const [search, all] = [new Search(this.typed()), this.store().savedReplies.items()];
    return search.isEmpty ? all : search.filter(all, ({ title, body }) => searchText(title, body));
  });

  protected async add(): Promise<void> {
    await this.dialogs.open(SavedReplyDialog, { store: this.store() }, { label: CONVERSATIONS.newReply });
  }

  protected async edit({ id, title }: SavedReply): Promise<void> {
    const earlier = await this.dialogs.attempt(this.store().readSavedReply(id));
    if (earlier)
      await this.dialogs.open(SavedReplyDialog, { store: this.store(), earlier }, { label: title });
  }

  protected async remove({ id, title }: SavedReply): Promise<void> {
    await this.dialogs.confirm({
      heading: CONVERSATIONS.removeReply(title),
      effects: [CONVERSATIONS.removeReplyEffect],
      confirmLabel: COMMON.remove,
      danger: true,
      run: () => this.store().removeReply(id),
    });
  }
}
