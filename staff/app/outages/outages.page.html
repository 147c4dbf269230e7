<staff-screen [heading]="t.outages">
  <ion-button screenActions (click)="publish()">{{ t.newNotice }}</ion-button>
  <div class="board">
    <section class="panel" aria-labelledby="notices">
      <h2 id="notices">{{ t.notices }}</h2>
      <staff-loaded [query]="store.notices">
        @if (notices().length === 0) {
        <staff-empty [icon]="icon" [text]="t.noNotices" />
        }
        <ul class="rows">
          @for (row of notices(); track row.notice.id) { @let notice = row.notice;
          <li class="stack" [attr.data-tone]="row.tone">
            <div class="cluster">
              <h3>{{ textOf(notice.title) }}</h3>
              <span class="lamp end">{{ t[notice.kind] }} · {{ t[row.phase] }}</span>
            </div>
            @if (notice.body) {
            <p class="prose quiet">{{ textOf(notice.body) }}</p>
            }
            <dl>
              <div>
                <dt class="label">{{ t.services }}</dt>
                <dd>{{ servicesOf(notice) }}</dd>
              </div>
              <div>
                <dt class="label">{{ t.areas }}</dt>
                <dd>{{ notice.areas.join(', ') || t.everywhere }}</dd>
              </div>
              <div>
                <dt class="label">{{ t.startsAt }}</dt>
                <dd class="figure">{{ notice.startsAt | when: 'dayTime' }}</dd>
              </div>
              @if (notice.resolvedAt ?? notice.endsAt; as end) {
              <div>
                <dt class="label">{{ row.phase === 'over' ? t.ended : t.endsAt }}</dt>
                <dd class="figure">{{ end | when: 'dayTime' }}</dd>
              </div>
              }
            </dl>
            <div class="cluster">
              @if (row.phase !== 'over') {
              <ion-button size="small" fill="outline" (click)="update(notice)">{{ t.update }}</ion-button>
              <ion-button size="small" fill="outline" (click)="resolve(notice)">{{ t.resolve }}</ion-button>
              }
              <ion-button size="small" fill="clear" color="danger" (click)="withdraw(notice)"
                >{{ t.withdraw }}</ion-button
              >
            </div>
          </li>
          }
        </ul>
      </staff-loaded>
    </section>
    <section class="panel" aria-labelledby="bunches">
      <h2 id="bunches">{{ t.bunches }}</h2>
      <staff-loaded [query]="store.bunches">
        <ul class="rows">
          @for (bunch of store.bunches.items(); track bunch.id) {
          <li class="stack" data-tone="waiting">
            <div class="cluster">
              <h3>{{ bunch.area }} · {{ servicesOf(bunch) }}</h3>
              <span class="lamp end">{{ t.reports(bunch.reportIds.length) }}</span>
            </div>
            <p class="quiet small">
              {{ bunch.firstAt | when: 'dayTime' }} – {{ bunch.lastAt | when: 'time' }}<br />
              {{ bunch.postcodes.join(', ') }}
            </p>
            <div class="cluster">
              <ion-button size="small" (click)="publish(bunch)">{{ t.publishAndLink }}</ion-button>
              @if (linkable().length > 0) {
              <ion-button size="small" fill="outline" (click)="link(bunch)">{{ t.link }}</ion-button>
              }
              <a class="small" [routerLink]="['/conversations', bunch.reportIds[0]]">{{ t.readOne }}</a>
            </div>
          </li>
          } @empty {
          <li class="quiet">{{ t.noBunches }}</li>
          }
        </ul>
      </staff-loaded>
    </section>
  </div>
</staff-screen>
