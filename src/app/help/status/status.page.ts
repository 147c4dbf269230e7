import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { Page } from '../../../shared/ui/page';
import { InstantPipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { SearchField } from '../../../shared/ui/search-field';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { StatusStore } from '../../../store/help/status.store';
import { NoticeView } from './notice-view';

@Component({
  selector: 'app-status-page',
  imports: [
    InstantPipe,
    IonButton,
    IonRouterLink,
    NoticeView,
    Page,
    ResourceView,
    RouterLink,
    Row,
    SearchField,
    TextPipe,
    VirtualList,
  ],
  template: `
    @let verdict = store.verdict();
    <app-page back="/help" [heading]="'status.title' | t" [sources]="[store.notices]">
      <app-search
        pageToolbar
        [label]="'status.place' | t"
        [value]="store.place.value()"
        (valueChange)="store.place.set($event)"
      />
      <app-resource skeleton="console" [of]="store.notices">
        <section class="console">
          <p class="console-label">{{ store.place.value().trim() || ('status.everywhere' | t) }}</p>
          <h2 class="console-title toned" aria-live="polite" [attr.data-tone]="verdict.tone">
            {{ verdict.text | t: { count: verdict.count } }}
          </h2>
          @if (store.notices.state().snapshot; as snapshot) {
            <p class="quiet small">
              {{ 'status.checked' | t: { time: snapshot.fetchedAt | instant: 'dayTime' } }}
            </p>
          }
          <ion-button fill="outline" routerLink="/help/status/report">{{
            'status.report.fault' | t
          }}</ion-button>
        </section>
        @if (store.nearby().length > 0) {
          <h2 class="section-label">{{ 'status.notices' | t }}</h2>
        }
        <app-virtual-list [rowHeight]="140" [label]="'status.notices' | t">
          <app-notice *appRow="let notice of store.nearby()" [notice]="notice" />
        </app-virtual-list>
        @if (elsewhere(); as count) {
          <div class="pad stack">
            <ion-button fill="clear" (click)="store.place.clear()">
              {{ 'status.elsewhere' | t: { count } }}
            </ion-button>
          </div>
        }
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class StatusPage {
  protected readonly store = inject(StatusStore);
  protected readonly elsewhere = computed(() => this.store.all().length - this.store.nearby().length);
}
