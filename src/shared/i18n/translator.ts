import { inject, Injectable, signal, computed, untracked } from '@angular/core';
import { localeFor } from '../../utils/locale';
import { BRAND } from '../brand';
import type { Language } from '../contract/common';
import { FIRST_TEXTS, readTexts, type Translation } from './text-files';

export type TextParams = Record<string, string | number | undefined>;

function flatten(key: string, texts: string | Translation): [string, string][] {
  if (typeof texts === 'string') return [[key, texts]];
  return Object.entries(texts).flatMap(([name, inner]) => flatten(`${key}.${name}`, inner));
}

/** A key's first part names its file: `tv.reminders.title` is in `texts/tv.en.json`. */
@Injectable({ providedIn: 'root' })
export class Translator {
  private readonly texts: Record<Language, Map<string, string>> = { en: new Map(), de: new Map() };
  private readonly brand = inject(BRAND);
  private readonly active = signal(this.brand.languages[0]);
  private readonly loaded = signal<ReadonlySet<string>>(new Set());
  private readonly files = new Map<string, Promise<void>>();
  private readonly features = new Set(Object.keys(FIRST_TEXTS));
  private readonly plurals = computed(() => new Intl.PluralRules(this.locale()));
  private readonly numbers = computed(() => new Intl.NumberFormat(this.locale()));
  private wanted = this.active();

  readonly language = this.active.asReadonly();
  readonly locale = computed(() => localeFor(this.language(), this.brand.country));

  /** Switches once the texts are there, so that no screen goes blank. */
  async use(language: Language): Promise<void> {
    this.wanted = language;
    await Promise.all([...this.features].map((feature) => this.loadFile(feature, language)));
    if (this.wanted === language) this.active.set(language);
  }

  /** Await this before `t` where the text leaves the app, as in a notification. */
  async load(feature: string): Promise<void> {
    this.features.add(feature);
    await Promise.all([untracked(this.active), this.wanted].map((each) => this.loadFile(feature, each)));
  }

  /**
   * Reads signals, so a template or `computed` follows the language. A `count` picks the key's `one`
   * or `other` form, and `{{brand}}` is always the operator's name.
   */
  t(key: string, params: TextParams = {}): string {
    this.loaded();
    const language = this.language();
    const texts = this.texts[language];
    const { count } = params;
    const counted = typeof count === 'number';
    const forms = counted ? [`${key}.${this.plurals().select(count)}`, `${key}.other`, key] : [key];
    const found = forms.map((form) => texts.get(form)).find(Boolean);
    if (!found) return this.missing(key, language);
    const values: TextParams = {
      brand: this.brand.name,
      ...params,
      count: counted ? this.numbers().format(count) : count,
    };
    // One pass, so that a post titled "{{title}}" stays text.
    return found.replace(/{{\s*(\w+)\s*}}/g, (_, name: string) => String(values[name] ?? ''));
  }

  private missing(key: string, language: Language): string {
    const [feature = ''] = key.split('.');
    if (this.loaded().has(`${feature}.${language}`)) console.error(`No text for ${key} in ${language}`);
    // Offline, a file that fails to arrive leaves its texts empty; the screens that need it say so.
    if (!this.features.has(feature)) this.load(feature).catch(() => undefined);
    return '';
  }

  private loadFile(feature: string, language: Language): Promise<void> {
    const name = `${feature}.${language}`;
    const loading =
      this.files.get(name) ??
      readTexts(feature, language).then((texts) => {
        for (const [key, text] of flatten(feature, texts)) this.texts[language].set(key, text);
        this.loaded.update((names) => new Set(names).add(name));
      });
    this.files.set(name, loading);
    return loading;
  }
}
