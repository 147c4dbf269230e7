import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonSkeletonText } from '@ionic/angular/ion-skeleton-text';
import { PagedQuery, type Query } from '../query';
import { COMMON } from '../texts/common.texts';
import { Notice } from './notice';

/** Shows its content once the query has a value. It also shows loading, failure, and a list's "Show more". */
@Component({
  selector: 'staff-loaded',
  imports: [IonButton, IonSkeletonText, Notice],
  template: `
    @let isLoaded = query().value() !== undefined;
    @if (query().failure(); as failure) {
      <staff-notice>
        <span>{{ failure }} {{ isLoaded ? t.outdated : '' }}</span>
        <ion-button size="small" fill="outline" (click)="query().reload()">{{ t.retry }}</ion-button>
      </staff-notice>
    } @else if (!isLoaded && query().loading()) {
      <div class="skeleton" role="status" aria-busy="true" [attr.aria-label]="t.loading">
        @for (width of [40, 85, 70]; track width) {
          <ion-skeleton-text [style.width.%]="width" />
        }
      </div>
    }
    @if (isLoaded) {
      <ng-content />
      @if (unfinished(); as list) {
        <ion-button class="more" size="small" fill="clear" (click)="list.more()">{{ t.more }}</ion-button>
      }
    }
  `,
  styles: `
    :host {
      display: flex;
      flex-direction: column;
      gap: var(--gap, 12px);
      min-width: 0;
    }
    .skeleton {
      display: grid;
      gap: 8px;
      padding: 12px;
    }
    .more {
      align-self: center;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Loaded {
  readonly query = input.required<Query<unknown>>();

  protected readonly t = COMMON;
  protected readonly unfinished = computed(() => {
    const query = this.query();
    return query instanceof PagedQuery && query.value()?.next ? query : undefined;
  });
}
