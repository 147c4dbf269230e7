<app-page back="/more" [heading]="'more.settings' | t">
  <h2 class="section-label">{{ 'settings.notifications' | t }}</h2>
  @if (obstacle(); as access) {
    <app-banner tone="waiting" [icon]="icons.bellOff">
      {{ 'settings.access.' + access | t }}
      @if (access === 'prompt') {
        <ion-button fill="clear" size="small" (click)="permissions.askForNotifications()">
          {{ 'settings.allow' | t }}
        </ion-button>
      }
    </app-banner>
  }
  <div class="rows">
    @if (session.signedIn()) {
      <a class="row" routerLink="/more/notifications/choices">
        <span class="row-main">
          <span class="row-title">{{ 'settings.personal' | t }}</span>
          <span class="row-sub">{{ 'settings.personalHint' | t }}</span>
        </span>
      </a>
    }
    @if (brand.features.news) {
      <app-toggle-row
        [label]="'settings.news' | t"
        [hint]="'settings.newsHint' | t"
        [checked]="settings.notifyNews()"
        (checkedChange)="notify({ notifyNews: $event })"
      />
      <app-toggle-row
        [label]="'settings.offers' | t"
        [hint]="'settings.offersHint' | t"
        [checked]="settings.notifyOffers()"
        (checkedChange)="notify({ notifyOffers: $event })"
      />
    }
  </div>

  <h2 class="section-label">{{ 'settings.display' | t }}</h2>
  <div class="rows">
    @if (brand.languages.length > 1) {
      <div class="row stack">
        <span class="row-title" aria-hidden="true">{{ 'settings.language' | t }}</span>
        <app-segmented
          [label]="'settings.language' | t"
          [options]="languages"
          [value]="settings.language()"
          (valueChange)="changeLanguage($event)"
        />
      </div>
    }
    <div class="row stack">
      <span class="row-title" aria-hidden="true">{{ 'settings.theme' | t }}</span>
      <app-segmented
        [label]="'settings.theme' | t"
        [options]="themes"
        [value]="settings.theme()"
        (valueChange)="settings.change({ theme: $event })"
      />
    </div>
  </div>

  @if (brand.features.hotspots) {
    <h2 class="section-label">{{ 'settings.hotspots' | t }}</h2>
    <div class="rows">
      <div class="row stack">
        <span id="hotspot-username" class="row-title">{{ 'settings.hotspotUsername' | t }}</span>
        <ion-input
          aria-labelledby="hotspot-username"
          aria-describedby="hotspot-hint"
          [maxlength]="limits.hotspotUsername.max"
          [value]="settings.hotspotUsername.value()"
          (ionInput)="settings.hotspotUsername.set($event.detail.value ?? '')"
          (ionChange)="settings.hotspotUsername.set($event.detail.value?.trim() ?? '')"
        />
        <span id="hotspot-hint" class="row-sub">{{ 'settings.hotspotHint' | t }}</span>
      </div>
    </div>
  }

  <h2 class="section-label">{{ 'shell.tabs.account' | t }}</h2>
  <div class="rows">
    @if (session.signedIn()) {
      <a class="row" routerLink="/more/settings/password">
        <app-icon [svg]="icons.keyRound" />
        <span class="row-main row-title">{{ 'settings.password.title' | t }}</span>
      </a>
      <a class="row" routerLink="/more/settings/two-step">
        <app-icon [svg]="icons.shieldCheck" />
        <span class="row-main row-title">{{ 'settings.twoStep.title' | t }}</span>
      </a>
      <a class="row" routerLink="/more/settings/devices">
        <app-icon [svg]="icons.smartphone" />
        <span class="row-main row-title">{{ 'settings.sessions.title' | t }}</span>
      </a>
      @if (canLock()) {
        <app-toggle-row
          #lockRow
          [label]="'settings.lock' | t"
          [hint]="'settings.lockHint' | t"
          [checked]="lock.enabled.value()"
          (checkedChange)="setLock($event, lockRow)"
        />
      }
      <button type="button" class="row danger" (click)="signOut()">
        <app-icon [svg]="icons.logOut" />
        <span class="row-main row-title">{{ 'settings.signOut' | t }}</span>
      </button>
    } @else {
      <button type="button" class="row" (click)="gate.pass()">
        <app-icon [svg]="icons.logIn" />
        <span class="row-main row-title">{{ 'shell.signIn' | t }}</span>
      </button>
    }
  </div>

  <h2 class="section-label">{{ 'settings.about' | t }}</h2>
  <div class="rows">
    @for (link of legal; track link.label) {
      <a class="row" target="_blank" rel="noopener" [href]="link.url">
        <span class="row-main row-title">{{ link.label | t }}</span>
        <app-icon class="leaves" [svg]="icons.arrowUpRight" />
      </a>
    }
    <div class="row">
      <span class="row-main row-title">{{ 'settings.version' | t }}</span>
      <span class="figure quiet">{{ brand.version }}</span>
    </div>
  </div>
</app-page>
