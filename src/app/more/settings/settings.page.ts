import { ChangeDetectionStrategy, Component, computed, inject, resource } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonInput } from '@ionic/angular/ion-input';
import arrowUpRight from 'lucide-static/icons/arrow-up-right.svg';
import bellOff from 'lucide-static/icons/bell-off.svg';
import keyRound from 'lucide-static/icons/key-round.svg';
import logIn from 'lucide-static/icons/log-in.svg';
import logOut from 'lucide-static/icons/log-out.svg';
import shieldCheck from 'lucide-static/icons/shield-check.svg';
import smartphone from 'lucide-static/icons/smartphone.svg';
import { BRAND } from '../../../shared/brand';
import { Translator } from '../../../shared/i18n/translator';
import { LIMITS } from '../../../shared/limits';
import { Banner } from '../../../shared/ui/banner';
import { Confirm } from '../../../shared/ui/confirm';
import { Icon } from '../../../shared/ui/icon';
import { Page } from '../../../shared/ui/page';
import { TextPipe } from '../../../shared/ui/pipes';
import { Segmented, type Segment } from '../../../shared/ui/segmented';
import { ToggleRow } from '../../../shared/ui/toggle-row';
import { PermissionsStore } from '../../../store/shell/permissions.store';
import { SessionStore } from '../../../store/shell/session.store';
import { SettingsStore, type Settings } from '../../../store/more/settings.store';
import { DetailsStore } from '../../../store/more/details.store';
import { LockStore } from '../../../store/shell/lock.store';
import { UnlockStore } from '../../../store/shell/unlock.store';
import { SignInGate } from '../../sign-in-gate';

@Component({
  selector: 'app-settings-page',
  imports: [Banner, Icon, IonButton, IonInput, Page, RouterLink, Segmented, TextPipe, ToggleRow],
  templateUrl: './settings.page.html',
  styles: `
    app-banner {
      margin: 0 var(--margin) 12px;
    }
    .row.stack {
      align-items: stretch;
      gap: 8px;
      padding-block: 12px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SettingsPage {
  private readonly confirm = inject(Confirm);
  private readonly details = inject(DetailsStore);
  private readonly unlock = inject(UnlockStore);
  private readonly language = inject(Translator).language;
  private readonly phoneCanLock = resource({ loader: () => this.unlock.isAvailable() });

  protected readonly brand = inject(BRAND);
  protected readonly settings = inject(SettingsStore);
  protected readonly session = inject(SessionStore);
  protected readonly permissions = inject(PermissionsStore);
  protected readonly lock = inject(LockStore);
  protected readonly canLock = computed(
    () => this.lock.enabled.value() || (this.phoneCanLock.hasValue() && this.phoneCanLock.value()),
  );
  protected readonly gate = inject(SignInGate);
  protected readonly icons = { arrowUpRight, bellOff, keyRound, logIn, logOut, shieldCheck, smartphone };
  protected readonly limits = LIMITS;
  protected readonly languages: Segment<Settings['language']>[] = (
    ['system', ...this.brand.languages] as const
  ).map((value) => ({ value, label: `settings.languages.${value}` }));
  protected readonly themes: Segment<Settings['theme']>[] = (['system', 'light', 'dark'] as const).map(
    (value) => ({
      value,
      label: `settings.themes.${value}`,
    }),
  );
  protected readonly legal = [
    { label: 'settings.privacy', url: this.brand.links.privacyPolicy },
    { label: 'settings.deletion', url: this.brand.links.deletionRequest },
  ];
  /** What keeps the notifications that were asked for from arriving. */
  protected readonly obstacle = computed(() => {
    const access = this.permissions.notifications();
    const wanted = this.settings.notifyNews() || this.settings.notifyOffers();
    return wanted && access !== 'granted' ? access : undefined;
  });

  protected async notify(change: Partial<Settings>): Promise<void> {
    await this.settings.change(change);
    if (Object.values(change).includes(true) && this.obstacle() === 'prompt') {
      await this.permissions.askForNotifications();
    }
  }

  /** E-mails follow too. If the server cannot be told, My details still shows the language that they have. */
  protected async changeLanguage(language: Settings['language']): Promise<void> {
    await this.settings.change({ language });
    if (this.session.signedIn()) await this.details.changeLanguage(this.language()).catch(() => undefined);
  }

  protected async setLock(enabled: boolean, row: ToggleRow): Promise<void> {
    if (enabled === this.lock.enabled.value()) return;
    await this.unlock.setEnabled(enabled);
    row.checked.set(this.lock.enabled.value());
  }

  protected async signOut(): Promise<void> {
    const question = {
      title: 'settings.signOutTitle',
      message: 'settings.signOutText',
      confirm: 'settings.signOut',
    };
    if (await this.confirm.ask({ ...question, danger: true })) await this.session.signOut();
  }
}
