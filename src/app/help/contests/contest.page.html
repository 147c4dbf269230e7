<app-page back="/help/forum" [heading]="'contests.one' | t" [sources]="[source()]">
  <app-resource skeleton="console" [of]="source()">
    @if (source().value(); as contest) {
      <section class="console">
        <app-contest-lamp [contest]="contest" />
        <h2 class="console-title">{{ contest.title }}</h2>
        <p class="quiet">
          {{
            (contest.state === 'open' ? 'contests.ends' : 'contests.ended')
              | t: { time: contest.endsAt | instant: 'dateTime' }
          }}
        </p>
        <p role="status">
          @if (contest.entered) {
            {{ 'contests.news.' + (contest.won ? 'won' : contest.state) | t }}
          }
        </p>
        @if (contest.state === 'open' && !contest.entered) {
          <ion-button [attr.aria-busy]="enter.busy()" (click)="enter.run()">
            {{ 'contests.enter' | t }}
          </ion-button>
          <p class="quiet small">{{ 'contests.consent' | t }}</p>
        }
        <app-failure [of]="enter.failure()" />
      </section>
      <h2 class="section-label">{{ 'contests.prize' | t }}</h2>
      <div class="rows">
        <div class="row">
          <app-icon [svg]="icons.gift" /><span class="row-main"
            ><span class="row-title">{{ contest.prize }}</span
            ><span class="row-sub">{{ 'contests.winners' | t: { count: contest.winnerCount } }}</span></span
          >
        </div>
        @if (contest.ticket) {
          <div class="row">
            <app-icon [svg]="icons.ticket" /><span class="row-main"
              ><span class="row-title code">{{ contest.ticket }}</span
              ><span class="row-sub">{{ 'contests.ticket' | t }}</span></span
            >
          </div>
        }
      </div>
      <h2 class="section-label">{{ 'contests.rules' | t }}</h2>
      <div class="rows">
        <div class="row text">
          <app-rich-text [text]="contest.rules" />
          <p class="quiet small">{{ contest.disclaimer }}</p>
        </div>
      </div>
      <h2 class="section-label">{{ 'contests.draw' | t }}</h2>
      <div class="rows">
        @if (contest.winningTickets.length > 0) {
          <div class="row text">
            <span class="row-sub">{{ 'contests.winningTickets' | t }}</span><span class="code prose">{{
              contest.winningTickets.join('\n')
            }}</span>
          </div>
        }
        <div class="row text">
          <span class="row-sub">{{ 'contests.commitment' | t }}</span><span class="code small">{{
            contest.commitment
          }}</span>
        </div>
        @if (contest.draw) {
          <button type="button" class="row" aria-haspopup="dialog" (click)="showsRecord.set(true)">
            <app-icon [svg]="icons.scrollText" /><span class="row-main row-title">{{
              'contests.record' | t
            }}</span>
          </button>
        }
      </div>
      @if (showsRecord()) {
        <app-draw-record [contest]="contest" (closed)="showsRecord.set(false)" />
      }
    }
  </app-resource>
</app-page>
