<app-page [back]="back()" [heading]="(why() === 'first' ? 'entry.code.firstTitle' : 'entry.code.title') | t">
  @if (!sentFor()) {
    <form class="pad stack" [formGroup]="request" (ngSubmit)="sendCode.run()">
      <p class="quiet">{{ 'entry.code.text' | t }}</p>
      <app-field [label]="'entry.username' | t" [hint]="'entry.usernameHint' | t">
        <ion-input formControlName="username" autocomplete="username" enterkeyhint="send" />
      </app-field>
      <app-failure [of]="sendCode.failure()" />
      <ion-button type="submit" [attr.aria-busy]="sendCode.busy()">{{ 'entry.code.send' | t }}</ion-button>
      <ion-button fill="clear" size="small" (click)="haveCode.run()">{{
        'entry.code.haveOne' | t
      }}</ion-button>
    </form>
  } @else {
    <form class="pad stack" [formGroup]="confirmation" (ngSubmit)="save.run()">
      <app-banner tone="accent" [icon]="icons.mailCheck">{{
        (justSent() ? 'entry.code.sent' : 'entry.code.enter') | t: { username: sentFor() }
      }}</app-banner>
      <!-- Tells a password manager whose password this is. -->
      <input hidden autocomplete="username" [value]="sentFor()" />
      <app-field #code [label]="'entry.code.label' | t">
        <ion-input class="figure" formControlName="code" inputmode="numeric" autocomplete="one-time-code" />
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
      @if (secondStep.asked()) {
        <app-one-time-code-field [control]="secondStep.control" [takesFocus]="true" />
      }
      <app-failure [of]="save.failure() ?? sendCode.failure()" />
      <ion-button type="submit" [attr.aria-busy]="save.busy()">{{ 'entry.code.save' | t }}</ion-button>
      <div class="actions">
        <ion-button fill="clear" size="small" [attr.aria-busy]="sendCode.busy()" (click)="sendCode.run()">
          {{ 'entry.code.again' | t }}
        </ion-button>
        <ion-button fill="clear" size="small" (click)="sentFor.set('')">
          {{ 'entry.code.otherName' | t }}
        </ion-button>
      </div>
    </form>
  }
  <app-contact-us />
</app-page>
