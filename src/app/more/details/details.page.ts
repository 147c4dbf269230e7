import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { NgTemplateOutlet } from '@angular/common';
import { RouterLink } from '@angular/router';
import { action } from '../../../shared/action';
import { BRAND } from '../../../shared/brand';
import type { Language } from '../../../shared/contract/common';
import { FailureBanner } from '../../../shared/ui/failure-banner';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { ResourceView } from '../../../shared/ui/resource-view';
import { Segmented } from '../../../shared/ui/segmented';
import { Toasts } from '../../../shared/ui/toasts';
import { DetailsStore } from '../../../store/more/details.store';
import { SessionStore } from '../../../store/shell/session.store';

@Component({
  selector: 'app-details-page',
  imports: [FailureBanner, NgTemplateOutlet, Page, ResourceView, RouterLink, Segmented, TextPipe],
  templateUrl: './details.page.html',
  styles: '.row.stack { align-items: stretch; gap: 8px; padding-block: 12px; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class DetailsPage {
  private readonly toasts = inject(Toasts);

  protected readonly brand = inject(BRAND);
  protected readonly store = inject(DetailsStore);
  protected readonly session = inject(SessionStore);
  protected readonly languages = this.brand.languages.map((value) => ({
    value,
    label: `settings.languages.${value}`,
  }));
  protected readonly addressLines = computed(() => {
    const { address, postcode, city } = this.store.details.value()?.postal ?? {};
    return [address, [postcode, city].filter(Boolean).join(' ')].filter(Boolean);
  });
  protected readonly changeLanguage = action(async (language: Language) => {
    await this.store.changeLanguage(language);
    this.toasts.show('household.details.saved');
  });
}
