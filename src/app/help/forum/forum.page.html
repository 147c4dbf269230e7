<app-page #page back="/help" [heading]="'help.forum' | t" [sources]="sources()">
  <ion-button pageActions fill="clear" class="icon-btn" (click)="open('/help/forum/profile')">
    <app-icon [svg]="icons.userRound" />
    <span class="sr-only">{{ 'forum.profile' | t }}</span>
  </ion-button>
  <app-search pageToolbar [label]="'forum.search' | t" [(value)]="typed" (valueChange)="page.scrollToTop()" />
  @if (!results()) {
    <app-contest-strip [contests]="contests.value()?.items ?? []" />
  }
  <h2 class="section-label">{{ (results() ? 'forum.results' : 'forum.discussions') | t }}</h2>
  <div class="chips" role="group" [attr.aria-label]="'forum.filter' | t">
    <button type="button" class="chip" [attr.aria-pressed]="!filtered()" (click)="showAll()">
      {{ 'forum.all' | t }}
    </button>
    <button type="button" class="chip" [attr.aria-pressed]="store.mine()" (click)="toggleMine()">
      {{ 'forum.mine' | t }}
    </button>
    @for (category of categories; track category) {
      <button
        type="button"
        class="chip"
        [attr.aria-pressed]="store.category() === category"
        (click)="store.category.set(store.category() === category ? undefined : category)"
      >
        {{ 'help.category.' + category | t }}
      </button>
    }
  </div>
  @if (results(); as results) {
    <app-resource [of]="results" [empty]="results.items().length === 0">
      <app-empty
        role="status"
        [icon]="icons.searchX"
        [heading]="'forum.noResults' | t"
        [text]="'forum.noResultsHint' | t"
      />
      <app-virtual-list [label]="'forum.results' | t">
        <app-discussion-row
          *appRow="let hit of results.items()"
          [discussion]="hit.discussion"
          [hit]="hit"
          [found]="found()"
        />
      </app-virtual-list>
      <app-load-more [of]="results" />
    </app-resource>
  } @else {
    @let discussions = store.discussions();
    <app-resource [of]="discussions" [empty]="discussions.items().length === 0">
      <app-empty
        [icon]="icons.messagesSquare"
        [heading]="'forum.none' | t"
        [text]="(store.mine() ? 'forum.noneMineHint' : 'forum.noneHint') | t"
      />
      <app-virtual-list [label]="'forum.discussions' | t">
        <app-discussion-row *appRow="let discussion of discussions.items()" [discussion]="discussion" />
      </app-virtual-list>
      <app-load-more [of]="discussions" />
    </app-resource>
  }
  <ion-button pageFooter (click)="open('/help/forum/new')">
    <app-icon [svg]="icons.plus" />{{ 'forum.new' | t }}
  </ion-button>
</app-page>
