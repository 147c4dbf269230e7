import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { CustomerSummary } from '../../../src/shared/contract/customers';
import { CUSTOMER, LANGUAGES } from '../../shared/texts/customer.texts';
import { WhenPipe } from '../../shared/ui/pipes';

@Component({
  selector: 'staff-details-panel',
  imports: [WhenPipe],
  template: `
    @let details = summary().details;
    <h2>{{ t.details }}</h2>
    <div class="pad stack">
      <dl class="facts">
        <dt>{{ t.email }}</dt>
        <dd>{{ details.email ?? t.none }}</dd>
        <dt>{{ t.address }}</dt>
        <dd>
          <div>{{ details.address ?? (details.city ? '' : t.none) }}</div>
          {{ details.postcode }} {{ details.city }}
        </dd>
        <dt>{{ t.language }}</dt>
        <dd>{{ details.language ? languages[details.language] : t.usualLanguage }}</dd>
        <dt>{{ t.app }}</dt>
        <dd>
          @if (details.hasSignedIn) {
            {{ summary().hasSecondStep ? t.withSecondStep : t.withPassword }}
          } @else {
            {{ details.invitedAt ? t.invitedOn(details.invitedAt | when: 'medium') : t.neverSignedIn }}
          }
        </dd>
        @if (summary().household.length > 0) {
          <dt>{{ t.household }}</dt>
          <dd>
            @for (person of summary().household; track person.id) {
              <div>
                {{ person.name }} <span class="quiet small">{{ person.email }}</span>
              </div>
            }
          </dd>
        }
      </dl>
      @if (details.corrected.length > 0) {
        <p class="quiet small">{{ t.corrected }}</p>
      }
    </div>
  `,
  host: { class: 'panel' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class DetailsPanel {
  readonly summary = input.required<CustomerSummary>();

  protected readonly t = CUSTOMER;
  protected readonly languages = LANGUAGES;
}
