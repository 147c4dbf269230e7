import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  linkedSignal,
  signal,
  untracked,
  viewChild,
  type ElementRef,
} from '@angular/core';
import { Router } from '@angular/router';
import search from 'lucide-static/icons/search.svg';
import type { FoundCustomer } from '../../../src/shared/contract/customers';
import { LIMITS } from '../../../src/shared/limits';
import { ACCOUNT_STATES, FOUND_BY, SEARCH } from '../../shared/texts/search.texts';
import { Icon } from '../../shared/ui/icon';
import { PreferencesStore } from '../../store/preferences.store';
import { SearchStore } from '../../store/search.store';

/** The API's default limit. */
const FULL_PAGE = 10;

/** A combobox as WAI-ARIA describes it. Ionic's search bar cannot name an active option, so the input is plain. */
@Component({
  selector: 'staff-search-box',
  imports: [Icon],
  templateUrl: './search-box.html',
  styleUrl: './search-box.css',
  host: { role: 'search', '(document:keydown)': 'takeShortcut($event)' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SearchBox {
  private readonly router = inject(Router);
  private readonly preferences = inject(PreferencesStore).preferences;
  private readonly box = viewChild.required<ElementRef<HTMLInputElement>>('box');
  /** Enter was pressed before the answer came. */
  private readonly opensWhenFound = signal(false);

  protected readonly store = inject(SearchStore);
  protected readonly t = SEARCH;
  protected readonly foundBy = FOUND_BY;
  protected readonly states = ACCOUNT_STATES;
  protected readonly icon = search;
  protected readonly maxLength = LIMITS.search.max;
  protected readonly hasFocus = signal(false);
  protected readonly isOpen = computed(() => this.hasFocus() && this.store.isSearching());
  /** The last hits stay while the next are on their way, so the list does not flicker. */
  protected readonly hits = linkedSignal<FoundCustomer[] | undefined, FoundCustomer[]>({
    source: () => (this.store.isSearching() && !this.store.answer.failure() ? this.store.found() : []),
    computation: (found, previous) => found ?? previous?.value ?? [],
  });
  protected readonly active = linkedSignal({ source: this.store.typed, computation: () => 0 });
  protected readonly status = computed(() => {
    const count = this.store.found()?.length;
    if (count === undefined) return this.store.answer.failure() ?? SEARCH.searching;
    return count === 0 ? SEARCH.nobody : count >= FULL_PAGE ? SEARCH.many : SEARCH.found(count);
  });

  constructor() {
    effect(() => {
      const found = this.store.found();
      if (!found || !this.opensWhenFound()) return;
      untracked(() => {
        this.opensWhenFound.set(false);
        // Among several, the agent has not yet seen which is first.
        if (found.length === 1) this.open(found[0]);
      });
    });
  }

  protected takeShortcut(event: KeyboardEvent): void {
    const isTyping = (event.target as HTMLElement).matches('input, textarea');
    const isSlash = event.key === '/' && !isTyping && this.preferences().slashSearches;
    const isChord = event.key === 'k' && (event.ctrlKey || event.metaKey);
    if ((!isSlash && !isChord) || document.querySelector('ion-modal')) return;
    event.preventDefault();
    this.box().nativeElement.select();
    this.box().nativeElement.focus();
  }

  protected type(text: string): void {
    this.opensWhenFound.set(false);
    this.store.typed.set(text);
  }

  protected move(event: Event, by: number): void {
    event.preventDefault();
    const count = this.hits().length || 1;
    this.active.update((index) => (index + by + count) % count);
    document.getElementById(`hit-${this.active()}`)?.scrollIntoView({ block: 'nearest' });
  }

  protected enter(): void {
    const found = this.store.found();
    if (found) this.open(found[this.active()]);
    else if (this.store.answer.failure()) void this.store.answer.reload();
    else this.opensWhenFound.set(this.store.isSearching());
  }

  protected open(customer: FoundCustomer | undefined): void {
    if (!customer) return;
    this.store.typed.set('');
    document.querySelector('main')?.focus();
    void this.router.navigate(['/customers', customer.username]);
  }
}
