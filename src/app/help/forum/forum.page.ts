import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { Router } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import messagesSquare from 'lucide-static/icons/messages-square.svg';
import plus from 'lucide-static/icons/plus.svg';
import searchX from 'lucide-static/icons/search-x.svg';
import userRound from 'lucide-static/icons/user-round.svg';
import { afterTyping } from '../../../shared/after-typing';
import { BRAND } from '../../../shared/brand';
import { EmptyState } from '../../../shared/ui/empty-state';
import { Icon } from '../../../shared/ui/icon';
import { LoadMore } from '../../../shared/ui/load-more';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { SearchField } from '../../../shared/ui/search-field';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { ContestsStore } from '../../../store/help/contests.store';
import { EmptySearches } from '../../../store/help/empty-searches';
import { ForumStore } from '../../../store/help/forum.store';
import { resembling } from '../../../utils/highlight';
import { termsOf } from '../../../utils/search';
import { SignInGate } from '../../sign-in-gate';
import { FORUM_CATEGORIES } from '../categories';
import { ContestStrip } from '../contests/contest-strip';
import { DiscussionRow } from './discussion-row';

@Component({
  selector: 'app-forum-page',
  imports: [
    ContestStrip,
    DiscussionRow,
    EmptyState,
    Icon,
    IonButton,
    LoadMore,
    Page,
    ResourceView,
    Row,
    SearchField,
    TextPipe,
    VirtualList,
  ],
  templateUrl: './forum.page.html',
  styles: `
    .section-label {
      padding-block: 20px 4px;
    }
    .chips {
      margin-bottom: 8px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ForumPage {
  private readonly gate = inject(SignInGate);
  private readonly router = inject(Router);
  private readonly synonyms = inject(BRAND).search.synonyms;
  protected readonly store = inject(ForumStore);
  private readonly hasContests = inject(BRAND).features.contests;
  protected readonly contests = inject(ContestsStore).list;
  protected readonly categories = FORUM_CATEGORIES;
  protected readonly icons = { messagesSquare, plus, searchX, userRound };

  protected readonly typed = signal('');
  private readonly query = afterTyping(this.typed);
  protected readonly results = computed(() => (this.query() ? this.store.search(this.query()) : undefined));
  protected readonly found = computed(() => resembling(termsOf(this.query(), this.synonyms).flat(2)));
  protected readonly filtered = computed(() => this.store.mine() || this.store.category() !== undefined);
  protected readonly sources = computed(() => {
    const results = this.results();
    return results ? [results] : [this.store.discussions(), ...(this.hasContests ? [this.contests] : [])];
  });

  constructor() {
    inject(EmptySearches).watch(
      'forum',
      () => !this.filtered() && this.results()?.state().snapshot?.value.items.length === 0 && this.query(),
    );
  }

  protected showAll(): void {
    this.store.category.set(undefined);
    this.store.wantsMine.set(false);
  }

  protected toggleMine(): void {
    this.store.wantsMine.set(!this.store.mine());
    this.gate.pass();
  }

  protected open(path: string): void {
    if (this.gate.pass(path)) void this.router.navigateByUrl(path);
  }
}
