import { createEnvironmentInjector, EnvironmentInjector, inject } from '@angular/core';
import { PreloadAllModules, PreloadingStrategy, RouterPreloader } from '@angular/router';
import { lastValueFrom } from 'rxjs';
import { Translator } from '../../shared/i18n/translator';
import { ROUTE_TEXTS } from '../../shared/i18n/with-texts';
import { isPhone } from '../../shared/platform';
import { FaqsStore } from '../../store/help/faqs.store';
import { GuideStore } from '../../store/tv/guide.store';

/**
 * Reads from the phone's disk what screens would otherwise wait for when they first open: their code,
 * their texts and the longest saved lists. A browser would pay for it in data, and never tries a failed
 * import again.
 */
export function startWarmUp(): void {
  if (!isPhone()) return;
  const providers = [RouterPreloader, { provide: PreloadingStrategy, useClass: PreloadAllModules }];
  const preloader = createEnvironmentInjector(providers, inject(EnvironmentInjector)).get(RouterPreloader);
  const [translator, guide, faqs] = [inject(Translator), inject(GuideStore), inject(FaqsStore)];

  async function warmUp(): Promise<void> {
    await lastValueFrom(preloader.preload(), { defaultValue: undefined });
    await Promise.all([...ROUTE_TEXTS].map((feature) => translator.load(feature)));
    await import('../tv/favourite-list');
    await guide.restore([]);
    await faqs.source.restore();
  }
  // Whatever fails here is tried, and reported, by the screen that needs it.
  warmUp().catch(() => undefined);
}
