import { effect, Injectable, signal } from '@angular/core';
import { language } from '../shared/language';
import { isDark } from '../shared/theme/is-dark';
import { readPreferences, writePreferences, type Preferences } from '../storage/preferences';

@Injectable({ providedIn: 'root' })
export class PreferencesStore {
  private readonly current = signal<Preferences>({
    language: navigator.language.startsWith('de') ? 'de' : 'en',
    theme: 'system',
    slashSearches: true,
    ...readPreferences(),
  });

  readonly preferences = this.current.asReadonly();

  constructor() {
    const system = matchMedia('(prefers-color-scheme: dark)');
    const isSystemDark = signal(system.matches);
    system.addEventListener('change', ({ matches }) => isSystemDark.set(matches));
    effect(() => {
      const { theme, language: chosen } = this.current();
      language.set(chosen);
      isDark.set(theme === 'system' ? isSystemDark() : theme === 'dark');
      document.documentElement.lang = chosen;
      document.documentElement.dataset['theme'] = isDark() ? 'dark' : 'light';
    });
  }

  change(changes: Partial<Preferences>): void {
    this.current.update((preferences) => ({ ...preferences, ...changes }));
    writePreferences(this.current());
  }
}
