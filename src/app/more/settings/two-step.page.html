<app-page back="/more/settings" [heading]="'settings.twoStep.title' | t" [sources]="[store.secondFactor]">
  <app-resource [of]="store.secondFactor">
    @let factor = store.secondFactor.value();
    @if (factor && factor.enabled) {
      <section class="console">
        <p class="console-title">{{ 'settings.twoStep.on' | t }}</p>
        <p class="quiet">{{ 'settings.twoStep.onText' | t }}</p>
        <span class="lamp" [attr.data-tone]="factor.recoveryCodesLeft > 3 ? 'good' : 'waiting'">{{
          'settings.twoStep.codesLeft' | t: { count: factor.recoveryCodesLeft }
        }}</span>
      </section>
      <h2 class="section-label">{{ 'settings.twoStep.turnOff' | t }}</h2>
      <form class="pad stack" [formGroup]="removal" (ngSubmit)="turnOff.run()">
        <p class="quiet">{{ 'settings.twoStep.turnOffText' | t }}</p>
        <app-current-password-field [control]="removal.controls.password" />
        <app-one-time-code-field [control]="removal.controls.oneTimeCode" />
        <app-failure [of]="turnOff.failure()" />
        <ion-button type="submit" fill="outline" color="danger" [attr.aria-busy]="turnOff.busy()">
          {{ 'settings.twoStep.turnOff' | t }}
        </ion-button>
      </form>
    } @else if (store.setup.value(); as setup) {
      <app-two-step-setup [setup]="setup" />
      <h2 class="section-label">{{ 'settings.twoStep.confirm' | t }}</h2>
      <form class="pad stack" [formGroup]="confirmation" (ngSubmit)="turnOn.run()">
        <app-field [label]="'entry.twoStep.app.label' | t" [hint]="'entry.twoStep.app.hint' | t">
          <ion-input
            class="figure"
            formControlName="oneTimeCode"
            inputmode="numeric"
            autocomplete="one-time-code"
            enterkeyhint="go"
          />
        </app-field>
        <p class="quiet">{{ 'settings.password.text' | t }}</p>
        <app-failure [of]="turnOn.failure()" />
        <ion-button type="submit" [attr.aria-busy]="turnOn.busy()">
          {{ 'settings.twoStep.turnOn' | t }}
        </ion-button>
        <ion-button fill="clear" size="small" (click)="cancel()">{{
          'settings.twoStep.cancel' | t
        }}</ion-button>
      </form>
    } @else {
      <section class="console">
        <p class="console-title">{{ 'settings.twoStep.off' | t }}</p>
        <p class="quiet">{{ 'settings.twoStep.offText' | t }}</p>
      </section>
      <form class="pad stack" [formGroup]="start" (ngSubmit)="begin.run()">
        <app-current-password-field [control]="start.controls.password" />
        <app-failure [of]="begin.failure()" />
        <ion-button type="submit" [attr.aria-busy]="begin.busy()">
          {{ 'settings.twoStep.setUp' | t }}
        </ion-button>
      </form>
    }
  </app-resource>
</app-page>
