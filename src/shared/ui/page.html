<ion-header role="none" class="ion-no-border">
  <ion-toolbar class="column">
    @if (back(); as parent) {
      <ion-back-button #backButton slot="start" [defaultHref]="parent" [text]="'shell.back' | t" />
    }
    <h1 #title tabindex="-1" [class.long]="heading().length > 20">{{ heading() }}</h1>
    <div slot="end">
      <ng-content select="[pageActions]" />
      @if (sources().length > 0) {
        <ion-button fill="clear" class="icon-btn refresh" [class.turning]="refreshing()" (click)="refresh()">
          <app-icon [svg]="icons.rotateCw" />
          <span class="sr-only">{{ 'shell.refresh' | t }}</span>
        </ion-button>
      }
    </div>
  </ion-toolbar>
  <div class="toolbar column"><ng-content select="[pageToolbar]" /></div>
</ion-header>
<ion-content role="none" [scrollY]="false">
  @if (canPull()) {
    @defer (on idle) {
      <app-pull-to-refresh slot="fixed" [refresh]="refresh" />
    } @error {
      <!-- The header's button still refreshes. -->
    }
  }
  <div #scroller class="scroller ion-content-scroll-host" [class.fill]="fill()">
    <div class="content column"><ng-content /></div>
  </div>
</ion-content>
<footer><ng-content select="[pageFooter]" /></footer>
