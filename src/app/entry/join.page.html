<app-page [back]="session.signedIn() ? '/accounts' : '/sign-in'" [heading]="'household.join.title' | t">
  @if (invitation(); as invitation) {
    <section class="console">
      <p class="console-label">{{ 'household.join.invitedTo' | t }}</p>
      <h2 class="console-title">{{ invitation.accountName }}</h2>
      <p class="quiet">{{ 'household.join.as.' + invitation.role | t }}</p>
    </section>
    @if (session.signedIn()) {
      <div class="pad stack">
        <p class="quiet">{{ 'household.join.withThis' | t: { name: session.customer()?.name ?? '' } }}</p>
        <app-failure [of]="accept.failure()" />
        <ion-button [attr.aria-busy]="accept.busy()" (click)="accept.run()">{{
          'household.join.accept' | t
        }}</ion-button>
      </div>
    } @else if (invitation.hasSignIn) {
      <div class="pad stack">
        <p class="quiet">{{ 'household.join.known' | t: { email: invitation.email } }}</p>
        <ion-button (click)="signInFirst(invitation)">{{ 'household.join.signIn' | t }}</ion-button>
      </div>
    } @else {
      <form class="pad stack" [formGroup]="person" (ngSubmit)="signUp.run()">
        <p class="quiet">{{ 'household.join.new' | t: { email: invitation.email } }}</p>
        <!-- Tells a password manager whose password this is. -->
        <input hidden autocomplete="username" [value]="invitation.email" />
        <app-field [label]="'household.join.name' | t">
          <ion-input formControlName="name" autocomplete="name" autocapitalize="words" />
        </app-field>
        <app-field
          [label]="'entry.newPassword' | t"
          [hint]="'entry.newPasswordHint' | t: { count: limits.newPassword.min }"
        >
          <ion-input
            formControlName="newPassword"
            type="password"
            autocomplete="new-password"
            enterkeyhint="go"
          />
        </app-field>
        <app-failure [of]="signUp.failure()" />
        <ion-button type="submit" [attr.aria-busy]="signUp.busy()">{{
          'household.join.accept' | t
        }}</ion-button>
        <ion-button fill="clear" size="small" (click)="signInFirst(invitation)">{{
          'household.join.haveOne' | t
        }}</ion-button>
      </form>
    }
  } @else {
    <form class="pad stack" [formGroup]="request" (ngSubmit)="lookUp.run()">
      <p class="quiet">{{ 'household.join.text' | t }}</p>
      <app-field [label]="'household.join.code' | t">
        <ion-input
          class="figure"
          formControlName="code"
          autocapitalize="characters"
          autocomplete="off"
          enterkeyhint="go"
        />
      </app-field>
      <app-failure [of]="lookUp.failure()" />
      <ion-button type="submit" [attr.aria-busy]="lookUp.busy()">{{
        'household.join.continue' | t
      }}</ion-button>
    </form>
  }
</app-page>
