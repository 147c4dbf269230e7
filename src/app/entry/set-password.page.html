<app-page [back]="back()" [heading]="(why() === 'first' ? 'entry.code.firstTitle' : 'entry.code.title') | t">
  @if (!sentFor()) {
    <form class="pad stack" [formGroup]="request" (ngSubmit)="sendCode.run()">
      <p class="quiet">{{ 'entry.code.text' | t }}</p>
      <app-field [label]="'entry.username' | t">
        <input
          formControlName="username"
          autocomplete="username"
          autocapitalize="none"
          spellcheck="false"
          enterkeyhint="send"
        />
      </app-field>
      <app-failure [of]="sendCode.failure()" />
      <button class="btn primary" [attr.aria-busy]="sendCode.busy()">{{ 'entry.code.send' | t }}</button>
    </form>
  } @else {
    <form class="pad stack" [formGroup]="confirmation" (ngSubmit)="save.run()">
      <app-banner tone="accent" [icon]="icons.mailCheck">{{
        'entry.code.sent' | t: { username: sentFor() }
      }}</app-banner>
      <!-- Tells a password manager whose password this is. -->
      <input hidden autocomplete="username" [value]="sentFor()" />
      <app-field [label]="'entry.code.label' | t">
        <input #code class="figure" formControlName="code" inputmode="numeric" autocomplete="one-time-code" />
      </app-field>
      <app-field
        [label]="'entry.newPassword' | t"
        [hint]="'entry.newPasswordHint' | t: { count: limits.newPassword.min }"
      >
        <input
          formControlName="newPassword"
          type="password"
          autocomplete="new-password"
          autocapitalize="none"
          enterkeyhint="go"
        />
      </app-field>
      @if (secondStep.asked()) {
        <app-one-time-code-field [control]="secondStep.control" [takesFocus]="true" />
      }
      <app-failure [of]="save.failure() ?? sendCode.failure()" />
      <button class="btn primary" [attr.aria-busy]="save.busy()">{{ 'entry.code.save' | t }}</button>
      <div class="actions">
        <button
          type="button"
          class="btn link compact"
          [attr.aria-busy]="sendCode.busy()"
          (click)="sendCode.run()"
        >
          {{ 'entry.code.again' | t }}
        </button>
        <button type="button" class="btn link compact" (click)="sentFor.set('')">
          {{ 'entry.code.otherName' | t }}
        </button>
      </div>
    </form>
  }
  <p class="footnote">{{ 'entry.code.help' | t: { phone } }}</p>
</app-page>
