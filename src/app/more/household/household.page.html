<app-page back="/more" [heading]="'more.household' | t" [sources]="[store.household, connections]">
  <app-resource [of]="store.household">
    @if (store.household.value(); as household) {
      @if (household.people.length + household.invitations.length === 0) {
        <app-empty
          [icon]="icons.users"
          [heading]="'household.none.title' | t"
          [text]="'household.none.text' | t"
        />
      }
      @if (household.people.length > 0) {
        <h2 class="section-label">{{ 'household.people' | t }}</h2>
        <div class="rows">
          @for (person of household.people; track person.id) {
            <a class="row" [routerLink]="['/more/household/people', person.id]">
              <app-icon [svg]="icons[person.role]" />
              <span class="row-main">
                <span class="row-title">{{ person.name }}</span>
                <span class="row-sub">
                  {{ 'household.role.' + person.role | t }}
                  @if (numberOf(person); as number) {
                    · <span class="figure">{{ number }}</span>
                  }
                </span>
              </span>
            </a>
          }
        </div>
      }
      @if (household.invitations.length > 0) {
        <h2 class="section-label">{{ 'household.invited' | t }}</h2>
        <div class="rows">
          @for (invitation of household.invitations; track invitation.id) {
            <div class="row">
              <app-icon [svg]="icons.mail" />
              <span class="row-main">
                <span class="row-title">{{ invitation.email }}</span>
                <span class="row-sub">
                  {{ 'household.role.' + invitation.role | t }} ·
                  {{ 'household.openUntil' | t: { day: invitation.expiresAt | instant: 'medium' } }}
                </span>
              </span>
              <ion-button fill="clear" class="icon-btn" (click)="withdraw.run(invitation)">
                <app-icon [svg]="icons.x" />
                <span class="sr-only">{{ 'household.withdraw.action' | t }} {{ invitation.email }}</span>
              </ion-button>
            </div>
          }
        </div>
      }
      <div class="pad stack">
        <app-failure [of]="withdraw.failure()" />
        @if (session.may('invite')) {
          <ion-button routerLink="/more/household/invite"
            ><app-icon [svg]="icons.userPlus" />{{ 'household.invite.title' | t }}</ion-button
          >
        } @else {
          <p class="quiet">{{ 'household.note.closed' | t }}</p>
        }
      </div>
    }
  </app-resource>
</app-page>
