<app-page #page back="/tv" [heading]="channel()?.name ?? ('tv.schedule.title' | t)" [sources]="sources()">
  @if (channel(); as channel) {
    <app-favourite-star pageActions [item]="{ kind: 'channel', id: channel.id, name: channel.name }" />
  }
  <div pageToolbar class="chips" role="group" [attr.aria-label]="'tv.schedule.days' | t">
    @for (each of days(); track each) {
      <button
        type="button"
        class="chip"
        [attr.aria-pressed]="each === day()"
        (click)="day.set(each); page.scrollToTop()"
      >
        {{ each | dayName: 'weekdayShort' }}
        <span class="date">{{ each | day: 'short' }}</span>
      </button>
    }
  </div>

  <app-reminder-notices />
  <app-resource [of]="shownSources()" [empty]="isEmpty()">
    <app-empty
      [icon]="calendarOff"
      [heading]="'tv.schedule.empty' | t"
      [text]="'tv.schedule.tryAnother' | t"
    />
    @if (current(); as programme) {
      <a class="console" [routerLink]="programmeLink(programme.channelId, programme.id)">
        <div class="lead">
          <app-picture [src]="channel()?.logoUrl" [name]="channel()?.name ?? ''" />
          <div>
            <p class="console-label">{{ 'tv.now' | t }}</p>
            <h2 class="console-title">{{ programme.title }}</h2>
            @if (programme.subtitle) {
              <p class="quiet">{{ programme.subtitle }}</p>
            }
          </div>
        </div>
        <app-airing [programme]="programme" />
      </a>
    }
    @if (hasEarlier()) {
      <div class="cluster spread earlier">
        <h2 class="console-label">{{ (showsEarlier() ? 'tv.today' : 'tv.schedule.later') | t }}</h2>
        <ion-button fill="clear" size="small" (click)="showsEarlier.set(!showsEarlier())">
          {{ (showsEarlier() ? 'tv.schedule.hideEarlier' : 'tv.schedule.showEarlier') | t }}
        </ion-button>
      </div>
    }
    <app-virtual-list [label]="day() | dayName">
      <app-programme-row
        *appRow="let programme of programmes()"
        [programme]="programme"
        [dayStart]="span().from"
      />
    </app-virtual-list>
  </app-resource>
  @if (canStep() && channel(); as channel) {
    <app-channel-stepper pageFooter [channelId]="channel.id" (chosen)="stepTo($event); page.scrollToTop()" />
  }
</app-page>
