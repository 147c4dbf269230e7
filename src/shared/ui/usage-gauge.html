@let now = summary();
<section class="console">
  <h2 class="console-label">{{ label() }}</h2>
  <div class="cluster spread top">
    <p>
      <span class="console-figure">{{ now.leftMb ?? now.usedMb | num }}<small> MB</small></span>
      <br />
      <span class="quiet">{{ (now.leftMb === undefined ? 'usage.used' : 'usage.left') | t }}</span>
    </p>
    @if (!now.outdated) {
      <app-ring aria-hidden="true" tone="neutral" [label]="'usage.resets' | t" [value]="now.daysToReset / 31">
        <span class="figure">{{ now.daysToReset | num }}</span>
        <span class="quiet">{{ 'usage.days' | t: { count: now.daysToReset } }}</span>
      </app-ring>
    }
  </div>
  @if (now.allowanceMb === undefined) {
    <p class="lamp" data-tone="good">{{ 'usage.unlimited' | t }}</p>
  } @else {
    <div
      class="progress"
      role="progressbar"
      [attr.aria-label]="'usage.bar' | t"
      [attr.aria-valuenow]="percent()"
      [attr.data-tone]="tone()"
      [style.--value]="now.share"
    ></div>
    <p class="cluster spread small">
      {{ 'usage.usedOf' | t: { used: now.usedMb | num, allowance: now.allowanceMb | num } }}
      @if (now.overMb >= 0.5) {
        <span class="lamp" data-tone="bad">{{ 'usage.over' | t: { over: now.overMb | num } }}</span>
      } @else if (tone() !== 'accent') {
        <span class="lamp" [attr.data-tone]="tone()">{{
          (now.leftMb ? 'usage.low' : 'usage.usedUp') | t
        }}</span>
      }
    </p>
  }
  @if (now.outdated) {
    <p class="toned small" data-tone="waiting">{{ 'usage.outdated' | t }}</p>
  }
</section>
<dl class="rows">
  @if (now.forecast; as forecast) {
    <div class="row">
      <dt class="row-main">{{ 'usage.pace' | t }}</dt>
      @if (forecast.lasts) {
        <dd class="row-end toned" data-tone="good">{{ 'usage.lasts' | t }}</dd>
      } @else {
        <dd class="row-end toned" data-tone="waiting">
          {{ 'usage.runsOut' | t: { day: forecast.runsOutOn | day: 'short' } }}
        </dd>
      }
    </div>
  }
  <div class="row">
    <dt class="row-main">{{ (now.outdated ? 'usage.wasReset' : 'usage.resets') | t }}</dt>
    <dd class="row-end">{{ usage().resetDate | day }}</dd>
  </div>
</dl>
<p class="footnote">{{ 'usage.asOf' | t: { time: usage().measuredAt | instant: 'dayTime' } }}</p>
