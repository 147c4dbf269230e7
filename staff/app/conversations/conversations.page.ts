import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { Router, RouterLink, RouterOutlet } from '@angular/router';
import messages from 'lucide-static/icons/messages-square.svg';
import { CONVERSATIONS } from '../../shared/texts/conversations.texts';
import { Empty } from '../../shared/ui/empty';
import { Loaded } from '../../shared/ui/loaded';
import { Screen } from '../../shared/ui/screen';
import { Tabs } from '../../shared/ui/tabs';
import { ConversationsStore, QUEUES } from '../../store/conversations.store';
import { ConversationLinks } from './conversation-links';

@Component({
  selector: 'staff-conversations',
  imports: [ConversationLinks, Empty, Loaded, RouterLink, RouterOutlet, Screen, Tabs],
  providers: [ConversationsStore],
  template: `
    <staff-screen [heading]="t.conversations">
      @if (store.username(); as username) {
        <span screenNote class="cluster">
          <span class="figure">{{ username }}</span>
          <a routerLink=".">{{ t.everyone }}</a>
        </span>
      }
      <div class="split">
        <section class="panel queue" [attr.aria-label]="t.queues">
          <staff-tabs
            [label]="t.queues"
            [choices]="queues()"
            [value]="store.queue()"
            (valueChange)="show($event)"
          />
          <staff-loaded [query]="store.list">
            @if (store.list.items().length > 0) {
              <staff-conversation-links [conversations]="store.list.items()" [withNames]="true" />
            } @else {
              <p class="pad quiet">{{ t.emptyQueue }}</p>
            }
          </staff-loaded>
        </section>
        <router-outlet (activate)="isOpen.set(true)" (deactivate)="isOpen.set(false)" />
        @if (!isOpen()) {
          <staff-empty [icon]="icon" [text]="t.choose" />
        }
      </div>
    </staff-screen>
  `,
  styles: `
    .split {
      display: grid;
      grid-template-columns: minmax(0, 1fr);
      gap: 12px;
    }
    router-outlet {
      display: none;
    }
    .queue {
      display: flex;
      flex-direction: column;
      max-height: 18rem;
    }
    staff-loaded {
      overflow-y: auto;
    }
    @container desk (min-width: 56rem) {
      .split {
        flex: 1 1 0;
        grid-template: minmax(0, 1fr) / 22rem minmax(0, 1fr);
        min-height: 32rem;
      }
      .queue {
        max-height: none;
      }
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ConversationsPage {
  private readonly router = inject(Router);

  protected readonly store = inject(ConversationsStore);
  protected readonly t = CONVERSATIONS;
  protected readonly icon = messages;
  protected readonly isOpen = signal(false);
  protected readonly queues = computed(() => QUEUES.map((value) => ({ value, label: CONVERSATIONS[value] })));

  protected show(queue: string): void {
    void this.router.navigate([], { queryParams: { queue }, queryParamsHandling: 'merge' });
  }
}
