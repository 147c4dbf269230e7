@let it = bill();
<ng-template #row let-entry>
  @if (entry.index === undefined) {
    <div class="row group">
      <h3 class="row-main row-title">
        @if (entry.connection) {
          <app-connection-name [number]="entry.connection" />
        } @else {
          {{ 'bills.wholeAccount' | t }}
        }
      </h3>
      <span class="row-end figure">{{ entry.amount | money: it.currency }}</span>
      <span class="progress" [style.--value]="entry.share"></span>
    </div>
  } @else {
    <div class="row line">
      <span class="row-main"
        >{{ entry.description }}<app-line-answer [bill]="it" [index]="entry.index"
      /></span>
      <span class="row-end figure quiet">{{ entry.amount | money: it.currency }}</span>
      <a
        class="icon-btn"
        routerLink="/help/status/report"
        [queryParams]="{ bill: it.id, line: entry.index }"
        [title]="'bills.question' | t"
        [attr.aria-label]="('bills.question' | t) + ': ' + entry.description"
      >
        <app-icon [svg]="icons.circleHelp" />
      </a>
    </div>
  }
</ng-template>

<h2 class="section-label">{{ 'bills.charges' | t }}</h2>
@if (entries().length > plainRows) {
  <app-virtual-list [label]="'bills.charges' | t">
    <div *appRow="let entry of entries()">
      <ng-container *ngTemplateOutlet="row; context: { $implicit: entry }" />
    </div>
  </app-virtual-list>
} @else {
  <ul class="rows" [attr.aria-label]="'bills.charges' | t">
    @for (entry of entries(); track $index) {
      <li><ng-container *ngTemplateOutlet="row; context: { $implicit: entry }" /></li>
    }
  </ul>
}
<div class="rows continued">
  @for (sum of sums(); track sum.text) {
    <p class="row sum">
      <span class="row-main" [class.strong]="sum.strong">{{ sum.text | t }}</span>
      <span class="row-end figure">{{ sum.amount | money: it.currency }}</span>
    </p>
  }
</div>
<p class="footnote">{{ 'bills.questionHint' | t }}</p>
