import { ChangeDetectionStrategy, Component, effect, inject, input } from '@angular/core';
import { Title } from '@angular/platform-browser';
import { BRAND } from '../brand';

/** The root of every screen: its heading, what stands beside it (`screenActions`), and its content. */
@Component({
  selector: 'staff-screen',
  template: `
    <header class="cluster">
      <h1>{{ heading() }}</h1>
      <ng-content select="[screenNote]" />
      <div class="cluster end"><ng-content select="[screenActions]" /></div>
    </header>
    <ng-content />
  `,
  styles: `
    :host {
      display: flex;
      flex-direction: column;
      gap: 16px;
      max-width: 100rem;
      min-height: 100%;
      padding: 16px 24px 24px;
    }
    header {
      min-height: 2.25rem;
      --gap: 8px 12px;
    }
    @media (max-width: 48rem) {
      :host {
        padding: 12px;
      }
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Screen {
  readonly heading = input.required<string>();
  /** For the tab and the browser's history, when the heading names a customer. */
  readonly tabTitle = input<string>();

  constructor() {
    const title = inject(Title);
    effect(() => title.setTitle(`${this.tabTitle() ?? this.heading()} · ${BRAND.name}`));
  }
}
