<staff-screen [heading]="t.overview">
  <span screenNote class="quiet small">{{ t.onlySums }}</span>
  <staff-tabs
    screenActions
    [label]="t.period"
    [choices]="periods()"
    [value]="period()"
    (valueChange)="router.navigate([], { queryParams: { days: $event } })"
  />
  <staff-loaded [query]="store.overview">
    <div class="console">
      <dl class="columns">
        @for (measure of measures(); track measure.name) {
        <div>
          <dt class="label">{{ measure.name }}</dt>
          <dd class="console-figure">{{ measure.figure }}</dd>
          <dd class="quiet small">{{ measure.note }}</dd>
        </div>
        }
      </dl>
    </div>
    <div class="columns charts">
      @for (measure of measures(); track measure.name) {
      <section class="panel">
        <h2>{{ measure.name }}</h2>
        <div class="pad">
          <staff-chart
            [label]="measure.name"
            [labels]="labels()"
            [type]="measure.type"
            [series]="measure.series"
            [format]="measure.format"
          />
        </div>
      </section>
      }
    </div>
  </staff-loaded>
  @if (store.seesContent) {
  <div class="columns charts">
    <section class="panel">
      <h2>{{ t.faqs }}</h2>
      <staff-loaded [query]="store.faqScores">
        @let faqs = store.unhelpfulFaqs();
        <staff-table [label]="t.faqs" [rows]="faqs">
          <span *column="t.question of faqs; let faq" [attr.lang]="faq.language">{{ faq.question }}</span>
          <span *column="t.notHelped of faqs; align: 'end'; let faq" class="figure toned" data-tone="bad"
            >{{ count(faq.notHelped) }}</span
          >
          <span *column="t.helped of faqs; align: 'end'; let faq" class="figure quiet"
            >{{ count(faq.helped) }}</span
          >
          <p class="pad quiet">{{ t.noFaqs }}</p>
        </staff-table>
      </staff-loaded>
    </section>
    <section class="panel">
      <h2>{{ t.searches }}</h2>
      <staff-loaded [query]="store.emptySearches">
        @let searches = store.emptySearches.items();
        <staff-table [label]="t.searches" [rows]="searches">
          <span *column="t.search of searches; let search" class="prose">{{ search.query }}</span>
          <span *column="t.where of searches; let search" class="quiet">{{ areas[search.area] }}</span>
          <span *column="t.times of searches; align: 'end'; let search" class="figure"
            >{{ count(search.count) }}</span
          >
          <p class="pad quiet">{{ t.noSearches }}</p>
        </staff-table>
      </staff-loaded>
    </section>
  </div>
  }
</staff-screen>
