@let item = service();
<app-page back="/account" [heading]="item?.name ?? ('services.service' | t)" [sources]="store.sources">
  <app-resource skeleton="console" [of]="store.sources" [empty]="!item">
    <app-empty [icon]="icons.packageX" [heading]="'services.notOffered' | t">
      <ion-button fill="outline" routerLink="/account">{{ 'services.toAccount' | t }}</ion-button>
    </app-empty>
    @if (item) {
      <section class="console">
        <h2 class="console-label">{{ 'services.monthlyPrice' | t }}</h2>
        <p class="console-figure">{{ item.monthlyPrice | money: item.currency }}</p>
        <div #status class="stack" role="status" tabindex="-1" [style.--gap.px]="12">
          <app-service-lamp [state]="item.state" />
          @if (lateOrder(); as order) {
            <p>{{ 'services.late' | t: { day: order.placedAt | instant: 'long' } }}</p>
          } @else if (item.state === 'pending') {
            <p class="cluster progress-note">
              @if (orders.isFollowing(item.id)) {
                <app-ring tone="waiting" [label]="'shell.loading' | t" />
                {{ (item.order?.action === 'deactivate' ? 'services.ending' : 'services.starting') | t }}
              } @else {
                {{ 'services.slow' | t }}
              }
            </p>
          } @else if (item.order) {
            <p>
              <strong>{{
                (item.state === 'active' ? 'services.endFailed' : 'services.startFailed') | t
              }}</strong>
              {{ item.reason }}
            </p>
          }
        </div>
        @if (lateOrder()) {
          <ion-button
            fill="outline"
            routerLink="/help/status/write"
            [queryParams]="{ topic: 'services.orderTopic' | t: { name: item.name } }"
          >
            {{ 'services.askAboutOrder' | t }}
          </ion-button>
        } @else if (!session.may('order')) {
          @if (item.onSale && (item.state === 'available' || item.state === 'failed')) {
            <app-ask-owner [serviceId]="item.id" />
          }
        } @else if (item.state !== 'pending') {
          <app-failure [of]="ask.failure()" />
          @if (item.state === 'active') {
            <ion-button fill="outline" [attr.aria-busy]="ask.busy()" (click)="ask.run(item)">
              {{ 'services.deactivate' | t }}
            </ion-button>
          } @else if (item.onSale) {
            <ion-button [attr.aria-busy]="ask.busy()" (click)="ask.run(item)">
              {{ (item.state === 'failed' ? 'shell.retry' : 'services.activate') | t }}
            </ion-button>
          } @else {
            <p class="quiet">{{ 'services.notOffered' | t }}</p>
          }
        }
      </section>
      <h2 class="section-label">{{ 'services.about' | t }}</h2>
      <p class="prose description">{{ item.description }}</p>
      @if (connection(); as line) {
        <h2 class="section-label">{{ 'services.connection' | t }}</h2>
        <div class="rows"><app-connection-row [connection]="line" /></div>
      }
    }
  </app-resource>
  @if (offer(); as offered) {
    <app-activation-dialog
      [offer]="offered"
      [number]="connection()?.displayNumber"
      [busy]="accept.busy()"
      [failure]="tried() ? accept.failure() : undefined"
      (confirmed)="accept.run(offered)"
      (cancelled)="offer.set(undefined)"
    />
  }
</app-page>
