import { ChangeDetectionStrategy, Component, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import { LIMITS } from '../../../src/shared/limits';
import { CONTENT } from '../../shared/texts/content.texts';

/** Above a list: its search box, a note as content, and the button that adds to it. */
@Component({
  selector: 'staff-list-bar',
  imports: [IonButton, IonInput],
  template: `
    <ion-input
      type="search"
      [attr.aria-label]="t.search"
      [placeholder]="t.search"
      [maxlength]="maxLength"
      [debounce]="250"
      (ionInput)="searched.emit($event.detail.value?.trim() ?? '')"
    />
    <ng-content />
    <ion-button class="end" (click)="added.emit()">{{ addLabel() }}</ion-button>
  `,
  styles: ':host { --gap: 8px 12px; } ion-input { flex: 0 1 18rem; }',
  host: { class: 'cluster' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class ListBar {
  readonly addLabel = input.required<string>();
  readonly searched = output<string>();
  readonly added = output();

  protected readonly t = CONTENT;
  protected readonly maxLength = LIMITS.search.max;
}
