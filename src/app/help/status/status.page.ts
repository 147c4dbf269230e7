import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { Translator } from '../../../shared/i18n/translator';
import { LIMITS } from '../../../shared/limits';
import { Page } from '../../../shared/ui/page';
import { InstantPipe, TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { SearchField } from '../../../shared/ui/search-field';
import { Row, VirtualList } from '../../../shared/ui/virtual-list';
import { StatusStore } from '../../../store/help/status.store';
import { hasAddress } from '../../../utils/status-outlook';
import { NoticeView } from './notice-view';
import { StatusVerdict } from './status-verdict';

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
    StatusVerdict,
    TextPipe,
    VirtualList,
  ],
  template: `
    <app-page back="/help" [heading]="'status.title' | t" [sources]="store.sources()">
      <app-search pageToolbar [label]="'status.lookUp' | t" [(value)]="typed" />
      <app-resource skeleton="console" [of]="store.notices">
        <section class="console">
          <h2 class="console-label">{{ scope() ?? ('status.myConnections' | t) }}</h2>
          <div role="status">
            @if (store.isKnown()) {
              <app-status-verdict [outlook]="outlook()" [place]="place()" />
            }
          </div>
          @if (store.notices.state().snapshot; as snapshot) {
            <p class="quiet small">
              {{ 'status.checked' | t: { time: snapshot.fetchedAt | instant: 'dayTime' } }}
            </p>
          }
          <ion-button fill="outline" routerLink="/help/status/report">{{
            'status.report.fault' | t
          }}</ion-button>
          @if (needsPlace() && place()) {
            @let isSaved = place() === store.place.value();
            <ion-button fill="clear" (click)="isSaved ? store.place.clear() : store.place.set(place())">
              {{ (isSaved ? 'status.forgetPlace' : 'status.savePlace') | t: { place: place() } }}
            </ion-button>
          }
        </section>
        @for (group of groups(); track group.label) {
          <h2 class="section-label">{{ group.label | t }}</h2>
          <app-virtual-list [rowHeight]="140" [label]="group.label | t">
            <app-notice
              *appRow="let notice of group.notices"
              [notice]="notice"
              [isMine]="group.isMine"
              [canFollow]="group.canFollow"
            />
          </app-virtual-list>
        }
      </app-resource>
    </app-page>
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class StatusPage {
  private readonly translator = inject(Translator);
  private readonly isLookingUp = computed(() => this.typed().trim() !== '');
  private readonly isAboutMe = computed(() => !this.isLookingUp() && this.store.connections().length > 0);

  protected readonly store = inject(StatusStore);
  /** A look at another area, which changes nothing that is saved. */
  protected readonly typed = signal('');
  protected readonly place = computed(
    () => this.typed().trim().slice(0, LIMITS.area.max) || this.store.place.value(),
  );
  protected readonly needsPlace = computed(
    () => this.store.connections().length === 0 || !this.store.connections().every(hasAddress),
  );
  protected readonly outlook = computed(() =>
    this.isLookingUp() ? this.store.outlookAt(this.place()) : this.store.outlook(),
  );
  protected readonly scope = computed(() =>
    this.isAboutMe() ? undefined : this.place() || this.translator.t('status.everywhere'),
  );
  protected readonly groups = computed(() => {
    const { yes, perhaps, no } = this.outlook().notices;
    const isMine = this.isAboutMe();
    const near = isMine
      ? [
          { label: 'status.group.mine', notices: yes, isMine, canFollow: true },
          { label: 'status.group.perhaps', notices: perhaps, isMine: false, canFollow: true },
        ]
      : [{ label: 'status.notices', notices: [...yes, ...perhaps], isMine, canFollow: true }];
    const groups = [...near, { label: 'status.group.others', notices: no, isMine: false, canFollow: false }];
    return this.store.isKnown() ? groups.filter(({ notices }) => notices.length > 0) : [];
  });
}
