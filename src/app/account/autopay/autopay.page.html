@let it = store.autopay.value();
<app-page back="/account" [heading]="'account.autopay.title' | t" [sources]="sources()">
  <app-resource skeleton="console" [of]="store.autopay">
    @if (it) {
      @for (collection of waiting(); track collection.id) {
        <app-collection-console [collection]="collection" />
      } @empty {
        <section class="console">
          <p class="lamp" [attr.data-tone]="tones[it.state]">{{ 'account.autopay.' + it.state | t }}</p>
          <h2 class="console-title">{{ 'autopay.heading.' + it.state | t }}</h2>
          @if (it.failure; as failure) {
            <p>{{ 'autopay.failure.' + failure | t }}</p>
          }
          @if (it.state !== 'pending') {
            <p class="quiet">{{ 'autopay.promise' | t: { count: it.noticeDays } }}</p>
          }
        </section>
      }

      @if (it.setUp; as setUp) {
        <div class="pad stack">
          <app-banner tone="waiting">{{ 'autopay.setUp.' + setUp | t }}</app-banner>
          <app-failure [of]="resume.failure()" />
          @if (it.checkoutUrl) {
            <ion-button [attr.aria-busy]="resume.busy()" (click)="resume.run()">{{
              'autopay.continue' | t
            }}</ion-button>
          }
        </div>
      } @else if (it.state !== 'on') {
        <app-set-up-form [autopay]="it" [bill]="billToPay()" />
      }

      @if (it.mandate; as mandate) {
        <h2 class="section-label">{{ 'autopay.settings' | t }}</h2>
        <div class="rows">
          <button
            type="button"
            class="row"
            [attr.aria-expanded]="changing()"
            (click)="changing.set(!changing())"
          >
            <app-icon [svg]="mandate.method === 'directdebit' ? icons.landmark : icons.creditCard" />
            <span class="row-main">
              <span class="row-title">
                {{ mandate.method | paymentMethod }}
                @if (mandate.lastDigits; as digits) {
                  {{ 'autopay.endingIn' | t: { digits } }}
                }
              </span>
              @if (mandate.expiresOn; as day) {
                <span class="row-sub">{{ 'autopay.expires' | t: { day: day | day } }}</span>
              }
            </span>
            <span class="toned" data-tone="accent">{{ 'autopay.change' | t }}</span>
          </button>
          <button type="button" class="row" (click)="limiting.set(true)">
            <app-icon [svg]="icons.gauge" />
            <span class="row-main">
              <span class="row-title">{{ 'autopay.limit' | t }}</span>
              <span class="row-sub">
                {{
                  it.limit
                    ? ('autopay.asksAbove' | t: { amount: it.limit | money: it.currency })
                    : ('autopay.noLimit' | t)
                }}
              </span>
            </span>
            <span class="toned" data-tone="accent">{{ 'autopay.change' | t }}</span>
          </button>
        </div>
        @if (changing() && !it.setUp) {
          <app-set-up-form [autopay]="it" />
        }
        <p class="footnote">
          {{
            'autopay.mandate' | t: { reference: mandate.reference, day: mandate.acceptedAt | instant: 'long' }
          }}
        </p>
      }

      @if (past().length > 0) {
        <h2 class="section-label">{{ 'autopay.past' | t }}</h2>
        <div class="rows">
          @for (each of past(); track each.id) {
            <a class="row" [routerLink]="['/account/bills', each.billId]">
              <span class="row-main">
                <span class="row-title">{{ each.period | day: 'month' }}</span>
                <span class="row-sub">{{ each.collectOn | day: 'dayMonth' }}</span>
                @if (each.failure; as failure) {
                  <span class="row-sub">{{ 'autopay.failure.' + failure | t }}</span>
                }
              </span>
              <span class="row-end">
                <span class="figure">{{ each.amount | money: each.currency }}</span>
                <span class="lamp" [attr.data-tone]="tones[each.state]">{{
                  'autopay.state.' + each.state | t
                }}</span>
              </span>
            </a>
          }
        </div>
      }

      @if (it.state === 'on' || it.state === 'pending') {
        <div class="pad stack">
          <app-failure [of]="turnOff.failure()" />
          <ion-button fill="outline" color="danger" [attr.aria-busy]="turnOff.busy()" (click)="turnOff.run()">
            {{ 'autopay.turnOff' | t }}
          </ion-button>
        </div>
      }
    }
  </app-resource>
  @if (limiting()) {
    <app-limit-dialog (closed)="limiting.set(false)" />
  }
</app-page>
