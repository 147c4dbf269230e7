import { computed, inject, Injectable } from '@angular/core';
import { BRAND } from '../../shared/brand';
import { Translator } from '../../shared/i18n/translator';
import { HOTSPOT_USERNAME, SETTINGS, WELCOMED, type Settings } from '../../storage/keys/shell.keys';
import { Persistence } from '../cache/persistence';

export type { Settings };

// The app stores want consent before any promotional push, so offers start off.
const DEFAULTS: Settings = { language: 'system', theme: 'system', notifyOffers: false, notifyNews: true };

/** Read before the first screen, so its signals are right from the start. */
@Injectable({ providedIn: 'root' })
export class SettingsStore {
  private readonly offered = inject(BRAND).languages;
  private readonly translator = inject(Translator);
  private readonly persistence = inject(Persistence);
  private readonly saved = this.persistence.value(SETTINGS, {});
  private readonly all = computed(() => ({ ...DEFAULTS, ...this.saved.value() }));

  readonly language = computed(() => this.all().language);
  readonly theme = computed(() => this.all().theme);
  readonly notifyOffers = computed(() => this.all().notifyOffers);
  readonly notifyNews = computed(() => this.all().notifyNews);
  /** Empty when none is saved. The hotspot password is never kept. */
  readonly hotspotUsername = this.persistence.value(HOTSPOT_USERNAME, '');
  readonly welcomed = this.persistence.value(WELCOMED, false);

  async restore(): Promise<void> {
    await Promise.all([this.saved.load(), this.welcomed.load()]);
    await this.applyLanguage();
  }

  async change(changes: Partial<Settings>): Promise<void> {
    await this.saved.update((saved) => ({ ...saved, ...changes }));
    await this.applyLanguage();
  }

  private applyLanguage(): Promise<void> {
    const wishes = [this.language(), ...navigator.languages.map((tag) => tag.split('-')[0])];
    const [language] = wishes.flatMap((wish) => this.offered.filter((offered) => offered === wish));
    return this.translator.use(language ?? this.offered[0]);
  }
}
