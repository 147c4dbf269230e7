<app-page back="/more" [heading]="'more.details' | t" [sources]="[store.details]">
  <app-resource [of]="store.details">
    @if (store.details.value(); as details) {
      <h2 class="section-label">{{ 'household.details.you' | t }}</h2>
      <div class="rows">
        <div class="row">
          <span class="row-main">
            <span class="row-sub">{{ 'household.details.name' | t }}</span>
            <span class="row-title">{{ details.name }}</span>
          </span>
        </div>
        @if (details.username) {
          <div class="row">
            <span class="row-main">
              <span class="row-sub">{{ 'household.details.username' | t }}</span>
              <span class="row-title">{{ details.username }}</span>
            </span>
          </div>
        }
        <a class="row" routerLink="/more/details/email">
          <span class="row-main">
            <span class="row-sub">{{ 'household.email.label' | t }}</span>
            <span class="row-title">{{ details.email ?? ('household.details.none' | t) }}</span>
          </span>
          @if (details.awaitedEmail) {
            <span class="row-end"
              ><span class="lamp" data-tone="waiting">{{ 'household.email.awaited' | t }}</span></span
            >
          }
        </a>
        @if (languages.length > 1) {
          <div class="row stack">
            <span class="row-sub" aria-hidden="true">{{ 'household.details.language' | t }}</span>
            <app-segmented
              [label]="'household.details.language' | t"
              [options]="languages"
              [value]="details.language ?? brand.languages[0]"
              (valueChange)="changeLanguage.run($event)"
            />
            <app-failure [of]="changeLanguage.failure()" />
          </div>
        }
      </div>

      @if (details.postal) {
        <h2 class="section-label">{{ 'household.details.account' | t }}</h2>
        <ng-template #address>
          <span class="row-main">
            <span class="row-sub">{{ 'household.address.label' | t }}</span>
            @for (line of addressLines(); track $index) {
              <span class="row-title">{{ line }}</span>
            } @empty {
              <span class="row-title">{{ 'household.details.none' | t }}</span>
            }
          </span>
        </ng-template>
        <div class="rows">
          @if (session.may('manage-account')) {
            <a class="row" routerLink="/more/details/address"
              ><ng-container [ngTemplateOutlet]="address"
            /></a>
          } @else {
            <div class="row"><ng-container [ngTemplateOutlet]="address" /></div>
          }
        </div>
      }
      @if (details.username) {
        <p class="footnote">{{ 'household.details.nameNote' | t }}</p>
      }
    }
  </app-resource>
</app-page>
