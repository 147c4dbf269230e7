<app-page back="/tv" [heading]="'tv.programme.title' | t" [sources]="sources()">
  @if (stamp(); as source) {
    <app-resource skeleton="console" [of]="source" [empty]="isDropped()">
      <app-empty [icon]="icons.calendarOff" [heading]="'tv.programme.dropped' | t">
        <ion-button fill="outline" [routerLink]="scheduleLink()">{{
          'tv.programme.schedule' | t
        }}</ion-button>
      </app-empty>
    </app-resource>
  }
  @if (shown(); as shown) {
    @let programme = shown.programme;
    @let state = bell.stateOf(programme);
    <section class="console">
      <p class="cluster">
        <span class="console-label"
          >{{ shown.day | dayName }}{{ programme.category ? ' · ' + programme.category : '' }}</span
        >
        @if (shown.phase === 'on') {
          <span class="lamp" data-tone="accent">{{ 'tv.now' | t }}</span>
        } @else if (shown.phase === 'ended') {
          <span class="lamp">{{ 'tv.programme.ended' | t }}</span>
        }
      </p>
      <h2 class="console-title">{{ programme.title }}</h2>
      @if (programme.subtitle) {
        <p class="quiet">{{ programme.subtitle }}</p>
      }
      <app-airing [programme]="programme" />
      @if (shown.phase === 'ahead' && state === 'late') {
        <p class="lamp" data-tone="accent">{{ 'tv.programme.startsIn' | t: { count: shown.minutesToGo } }}</p>
      } @else if (shown.phase === 'ahead') {
        @let isSet = state === 'on' || state === 'muted';
        <ion-button [fill]="state === 'off' ? 'solid' : 'outline'" (click)="bell.toggle(programme)">
          <app-icon [svg]="isSet ? icons.bellOff : icons.bell" />
          {{ (isSet ? 'tv.reminders.cancel' : 'tv.reminders.remindMe') | t }}
        </ion-button>
        @if (state === 'on') {
          <p class="lamp" data-tone="good">
            {{ 'tv.reminders.ringsAt' | t: { time: shown.fireAt | instant: 'time' } }}
          </p>
        }
      }
    </section>
    <app-reminder-notices [everyLimit]="state === 'on'" />
    @if (programme.description) {
      <p class="pad prose">{{ programme.description }}</p>
    }
    @if (channel(); as channel) {
      <div class="rows">
        <a class="row" [routerLink]="scheduleLink()">
          <app-picture [src]="channel.logoUrl" [name]="channel.name" />
          <span class="row-main">
            <span class="row-title"
              ><span class="figure quiet">{{ channel.number }}</span> {{ channel.name }}</span
            >
            <span class="row-sub">{{ 'tv.programme.schedule' | t }}</span>
          </span>
        </a>
      </div>
    }
  }
</app-page>
