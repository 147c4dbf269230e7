import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { renderSVG } from 'uqr';
import type { SecondFactorSetup } from '../../../shared/contract/session';
import { isPhone } from '../../../shared/platform';
import { Banner } from '../../../shared/ui/banner';
import { TextPipe } from '../../../shared/ui/pipes';
import { Toasts } from '../../../shared/ui/toasts';
import { SecurityStore } from '../../../store/more/security.store';

/** The key for the authenticator app, and the recovery codes. */
@Component({
  selector: 'app-two-step-setup',
  imports: [Banner, IonButton, TextPipe],
  template: `
    @if (setup().replacesEarlier) {
      <app-banner tone="waiting">{{ 'settings.twoStep.replaced' | t }}</app-banner>
    }
    <h2 class="section-label">{{ 'settings.twoStep.add' | t }}</h2>
    <div class="pad stack">
      <p class="quiet">{{ (isPhone ? 'settings.twoStep.addHere' : 'settings.twoStep.addText') | t }}</p>
      <div class="console">
        <img width="212" height="212" [src]="qrCode()" [alt]="'settings.twoStep.qrCode' | t" />
        <p class="console-label">{{ 'settings.twoStep.key' | t }}</p>
        <p class="figure key" translate="no">{{ groupedKey() }}</p>
      </div>
      <div class="actions">
        @if (isPhone) {
          <ion-button fill="outline" target="_blank" rel="noopener" [href]="setup().uri">{{
            'settings.twoStep.open' | t
          }}</ion-button>
        }
        <ion-button fill="outline" (click)="copy(setup().secret)">
          {{ 'settings.twoStep.copyKey' | t }}
        </ion-button>
      </div>
    </div>

    <h2 class="section-label">{{ 'settings.twoStep.save' | t }}</h2>
    <div class="pad stack">
      <p class="quiet">{{ 'settings.twoStep.saveText' | t }}</p>
      <ul class="figure" translate="no">
        @for (code of setup().recoveryCodes; track code) {
          <li>{{ code }}</li>
        }
      </ul>
      <ion-button fill="outline" (click)="copy(codeLines())">
        {{ 'settings.twoStep.copyCodes' | t }}
      </ion-button>
    </div>
  `,
  styles: `
    app-banner {
      margin: 12px var(--margin) 0;
    }
    .pad {
      padding-block: 0;
    }
    .console {
      align-items: center;
      margin: 0;
      text-align: center;
    }
    img {
      max-width: 100%;
      height: auto;
      margin-bottom: 8px;
      border-radius: 8px;
    }
    .figure {
      white-space: normal;
      user-select: text;
    }
    .key {
      max-width: 20ch;
      word-spacing: normal;
    }
    ul {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(min(30ch, 100%), 1fr));
      gap: 6px 16px;
      margin: 0;
      padding: 12px;
      border: 1px solid var(--hairline);
      border-radius: 8px;
      background: var(--surface);
      font-size: 0.875rem;
      list-style: none;
      text-align: center;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class TwoStepSetup {
  readonly setup = input.required<SecondFactorSetup>();

  private readonly store = inject(SecurityStore);
  private readonly toasts = inject(Toasts);

  protected readonly isPhone = isPhone();
  protected readonly groupedKey = computed(() => this.setup().secret.replace(/.{4}(?=.)/g, '$& '));
  protected readonly codeLines = computed(() => this.setup().recoveryCodes.join('\n'));
  /** Black on white in both themes, with the margin that scanners need. */
  protected readonly qrCode = computed(
    () => `data:image/svg+xml,${encodeURIComponent(renderSVG(this.setup().uri, { border: 4 }))}`,
  );

  protected async copy(text: string): Promise<void> {
    this.toasts.show(`settings.twoStep.copy.${await this.store.copy(text)}`);
  }
}
