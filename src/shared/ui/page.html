<header>
  <div class="bar column">
    @if (back()) {
      <button type="button" class="icon-btn back" [attr.aria-label]="'shell.back' | t" (click)="goBack()">
        <app-icon [svg]="icons.arrowLeft" />
      </button>
    }
    <h1 #title tabindex="-1" [class.long]="heading().length > 20">{{ heading() }}</h1>
    <ng-content select="[pageActions]" />
    @if (sources().length > 0) {
      <button
        type="button"
        class="icon-btn refresh"
        [class.turning]="refreshing()"
        [attr.aria-label]="'shell.refresh' | t"
        (click)="refresh()"
      >
        <app-icon [svg]="icons.rotateCw" />
      </button>
    }
  </div>
  <div class="toolbar column"><ng-content select="[pageToolbar]" /></div>
</header>
<ion-content role="none" [scrollY]="false">
  <ng-container #refresherSlot />
  <div #scroller class="scroller ion-content-scroll-host" [class.fill]="fill()">
    <div class="content column"><ng-content /></div>
  </div>
</ion-content>
<footer><ng-content select="[pageFooter]" /></footer>
