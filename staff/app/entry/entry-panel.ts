import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { BRAND } from '../../shared/brand';
import { ENTRY } from '../../shared/texts/entry.texts';

/** What stands around a form before anyone is signed in. */
@Component({
  selector: 'staff-entry-panel',
  template: `
    <div class="console">
      <img src="/logo.svg" alt="" width="56" height="56" />
      <p class="name">{{ brand }}</p>
      <p class="quiet">{{ t.tagline }}</p>
    </div>
    <main>
      <div class="stack">
        <h1>{{ heading() }}</h1>
        <ng-content />
      </div>
    </main>
  `,
  styles: `
    :host {
      display: grid;
      grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
      height: 100dvh;
      background: var(--ground);
    }
    .console {
      justify-content: flex-end;
      padding: 40px;
      border-width: 0 1px 0 0;
      border-radius: 0;
      --reach: 75vh;
    }
    .name {
      margin-top: 12px;
      font-size: 2rem;
      font-weight: 700;
    }
    main {
      display: grid;
      padding: 32px 24px;
      overflow-y: auto;
    }
    .stack {
      width: min(100%, var(--entry-width, 22rem));
      margin: auto;
    }
    @media (max-width: 48rem) {
      :host {
        display: block;
        overflow-y: auto;
      }
      .console {
        padding: 24px;
        --reach: 180px;
      }
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class EntryPanel {
  readonly heading = input.required<string>();

  protected readonly t = ENTRY;
  protected readonly brand = BRAND.name;
}
