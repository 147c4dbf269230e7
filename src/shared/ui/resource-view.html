@let failed = failure();
@if (fetchedAt()) {
  @if (failed) {
    <app-banner tone="waiting" [icon]="offline() ? icons.cloudOff : icons.circleAlert">
      <strong>{{ (offline() ? 'shell.noConnection' : 'shell.notRefreshed') | t }}</strong>
      <div>{{ 'shell.lastUpdated' | t: { time: fetchedAt() | instant: 'dayTime' } }}</div>
      <ion-button fill="clear" size="small" [attr.aria-busy]="loading()" (click)="retry()">
        {{ 'shell.retry' | t }}
      </ion-button>
    </app-banner>
  }
  @if (empty()) {
    <ng-content select="app-empty" />
  } @else {
    <ng-content />
  }
} @else if (failed) {
  @let hint = hints[failed.kind];
  <app-empty
    role="alert"
    [icon]="offline() ? icons.cloudOff : icons.circleAlert"
    [heading]="failed | failure"
    [text]="hint ? (hint | t) : undefined"
  >
    <ion-button fill="outline" [attr.aria-busy]="loading()" (click)="retry()">
      {{ 'shell.retry' | t }}
    </ion-button>
  </app-empty>
} @else {
  <div role="progressbar" [attr.aria-label]="'shell.loading' | t">
    @if (skeleton() === 'console') {
      <div class="console">
        <span class="skeleton" [style.width.%]="30"></span>
        <span class="skeleton" [style.width.%]="55" [style.height.rem]="3"></span>
        <span class="skeleton" [style.width.%]="45"></span>
      </div>
    }
    <div class="rows">
      @for (width of widths; track width) {
        <div class="row">
          <span class="row-main">
            <span class="skeleton" [style.width.%]="width"></span>
            <span class="skeleton" [style.width.%]="width / 2"></span>
          </span>
        </div>
      }
    </div>
  </div>
}
