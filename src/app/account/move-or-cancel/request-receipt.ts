import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { action } from '../../../shared/action';
import { BRAND } from '../../../shared/brand';
import type { ContractRequest } from '../../../shared/contract/contract-requests';
import { Translator } from '../../../shared/i18n/translator';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { TextPipe } from '../../../shared/ui/pipes';
import { ContractStore } from '../../../store/account/contract.store';
import { formatDay, formatInstant } from '../../../utils/dates';

/** The dated confirmation of a move or cancellation. */
@Component({
  selector: 'app-request-receipt',
  imports: [FailureBanner, IonButton, TextPipe],
  template: `
    <article class="row">
      <div class="row-main">
        <h3 class="row-title">{{ title() }}</h3>
        <span class="lamp" [attr.data-tone]="tones[request().state]">{{ state() }}</span>
        @for (fact of facts(); track $index) {
          <p class="row-sub">{{ fact }}</p>
        }
        <div class="cluster">
          <ion-button fill="outline" size="small" (click)="save.run()">{{ 'contract.save' | t }}</ion-button>
        </div>
        <app-failure [of]="save.failure()" />
      </div>
    </article>
  `,
  styles: '.row-main { gap: 6px; padding-block: 4px; } h3 { font-size: 1rem; font-weight: 600; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class RequestReceipt {
  readonly request = input.required<ContractRequest>();

  private readonly store = inject(ContractStore);
  private readonly translator = inject(Translator);
  private readonly brand = inject(BRAND);

  protected readonly tones = { pending: 'waiting', done: 'good', failed: 'bad' } as const;
  protected readonly title = computed(() =>
    this.translator.t(`contract.${this.request().action}.receipt`, { number: this.request().displayNumber }),
  );
  protected readonly state = computed(() => this.translator.t(`contract.state.${this.request().state}`));
  protected readonly facts = computed(() => {
    const { id, receivedAt, wantedOn, effectiveOn, newAddress, reason } = this.request();
    const { translator } = this;
    const locale = translator.locale();
    return [
      translator.t('contract.received', {
        id,
        time: formatInstant(receivedAt, locale, 'timestamp', this.brand.timeZone),
      }),
      newAddress && translator.t('contract.to', newAddress),
      wantedOn
        ? translator.t('contract.wantedOn', { day: formatDay(wantedOn, locale) })
        : translator.t('contract.earliest'),
      effectiveOn && translator.t('contract.effectiveOn', { day: formatDay(effectiveOn, locale) }),
      reason,
    ].filter(Boolean);
  });
  protected readonly save = action(() =>
    this.store.saveCopy(
      this.translator.t('contract.file', { id: this.request().id }),
      [this.brand.name, this.title(), this.state(), ...this.facts(), ''].join('\n'),
    ),
  );
}
