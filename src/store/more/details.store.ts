import { inject, Injectable } from '@angular/core';
import { DetailsApi } from '../../services/api/details.api';
import type { Language } from '../../shared/contract/common';
import type { EmailChange, EmailConfirmation, PostalAddress } from '../../shared/contract/details';
import { DETAILS } from '../../storage/keys/household.keys';
import { Cache } from '../cache/cache';
import { SessionStore } from '../shell/session.store';

@Injectable({ providedIn: 'root' })
export class DetailsStore {
  private readonly api = inject(DetailsApi);
  private readonly session = inject(SessionStore);

  readonly details = inject(Cache).resource(DETAILS, () => this.api.details());

  async changeLanguage(language: Language): Promise<void> {
    await this.details.set(await this.api.changeLanguage(language));
  }

  async changeAddress(address: PostalAddress): Promise<void> {
    await this.details.set(await this.api.changeAddress(address));
  }

  async beginEmailChange(change: EmailChange): Promise<void> {
    await this.details.set(await this.api.beginEmailChange(change));
  }

  async confirmEmailChange(confirmation: EmailConfirmation): Promise<void> {
    await this.details.set(await this.api.confirmEmailChange(confirmation));
    // An invited person signs in with their address.
    void this.session.renew();
  }
}
