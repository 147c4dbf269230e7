import { afterNextRender, ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import headset from 'lucide-static/icons/headset.svg';
import { SEARCH } from '../../shared/texts/search.texts';
import { Empty } from '../../shared/ui/empty';
import { Screen } from '../../shared/ui/screen';
import { SearchStore } from '../../store/search.store';

/** Where an agent waits for the next call, with the cursor in the search box. */
@Component({
  selector: 'staff-customers',
  imports: [Empty, RouterLink, Screen],
  template: `
    <staff-screen [heading]="t.customers">
      <staff-empty [icon]="headset" [text]="t.intro" />
      @if (recent().length > 0) {
        <section class="panel">
          <h2>{{ t.recent }}</h2>
          <ul class="rows">
            @for (customer of recent(); track customer.username) {
              <li class="cluster">
                <a [routerLink]="[customer.username]">{{ customer.name }}</a>
                <span class="end figure quiet">{{ customer.username }}</span>
              </li>
            }
          </ul>
        </section>
      }
    </staff-screen>
  `,
  styles: `
    .panel {
      width: min(100%, 30rem);
      margin-inline: auto;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class CustomersPage {
  protected readonly t = SEARCH;
  protected readonly headset = headset;
  protected readonly recent = inject(SearchStore).recent;

  constructor() {
    afterNextRender(() => document.querySelector<HTMLElement>('[role=search] input')?.focus());
    // The next click is nearly always on a customer.
    import('./customer.page').catch(() => undefined);
  }
}
