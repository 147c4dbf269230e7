<app-page #page back="/more" [heading]="'more.mail' | t" [sources]="sources()">
  @if (session.signedIn()) {
    <ng-container pageToolbar>
      <app-segmented
        [label]="'mail.folder' | t"
        [options]="folders"
        [value]="store.folder()"
        (valueChange)="store.folder.set($event); page.scrollToTop()"
      />
      <app-search
        [label]="'mail.search' | t"
        [value]="typed()"
        (valueChange)="typed.set($event); page.scrollToTop()"
      />
    </ng-container>
  }

  @if (session.signedIn()) {
    @let list = store.list();
    @let isInbox = store.folder() === 'inbox';
    <div class="address cluster spread">
      <span class="quiet small">{{ session.address() }}</span>
      <ion-button fill="clear" size="small" (click)="signOut()">
        {{ 'mail.signOut.action' | t }}
      </ion-button>
    </div>
    @if (!store.search() && drafts.drafts().length > 0) {
      <app-virtual-list class="drafts" [label]="'mail.drafts' | t">
        <a
          *appRow="let draft of drafts.drafts()"
          class="row plain message"
          [routerLink]="['/more/mail/drafts', draft.id]"
        >
          <span class="row-main">
            <span class="row-title" data-truncates>{{ draft.to || ('mail.noRecipient' | t) }}</span>
            <span class="row-sub" data-truncates>{{ draft.subject || ('mail.noSubject' | t) }}</span>
          </span>
          <span class="row-end">
            <span class="lamp" data-tone="waiting">{{ 'mail.draft' | t }}</span>
          </span>
        </a>
      </app-virtual-list>
    }
    <app-resource [of]="list" [empty]="list.items().length === 0 && !list.more().available">
      @if (store.search()) {
        <app-empty
          role="status"
          [icon]="icons.searchX"
          [heading]="'mail.empty.search' | t"
          [text]="'mail.empty.searchHint' | t"
        />
      } @else {
        <app-empty
          [icon]="icons[store.folder()]"
          [heading]="(isInbox ? 'mail.empty.inbox' : 'mail.empty.sent') | t"
        />
      }
      <app-virtual-list [label]="(isInbox ? 'mail.inbox' : 'mail.sent') | t">
        <app-mail-row *appRow="let message of list.items()" [message]="message" />
      </app-virtual-list>
      <app-load-more [of]="list" />
    </app-resource>
  } @else {
    <app-mail-sign-in />
  }
  @if (session.signedIn()) {
    <ion-button pageFooter (click)="write()">
      <app-icon [svg]="icons.squarePen" />{{ 'mail.compose.title' | t }}
    </ion-button>
  }
</app-page>
