import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import { BRAND } from '../../../shared/brand';
import type { Report } from '../../../shared/contract/reports';
import { TextPipe } from '../../../shared/ui/pipes';
import { isVisitable } from '../../../utils/repair';

@Component({
  selector: 'app-visit-link',
  imports: [IonButton, IonRouterLink, RouterLink, TextPipe],
  template: `
    @if (isShown()) {
      <ion-button fill="outline" size="small" [routerLink]="['/help/status/reports', report().id, 'visit']">{{
        'status.visit' | t
      }}</ion-button>
    }
  `,
  styles: ':host { display: block; } :host(:empty) { display: none; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class VisitLink {
  readonly report = input.required<Report>();

  private readonly features = inject(BRAND).features;

  protected readonly isShown = computed(
    () => this.features.engineerVisits && isVisitable(this.report().subject),
  );
}
