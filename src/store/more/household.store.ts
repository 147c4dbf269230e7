import { inject, Injectable } from '@angular/core';
import { HouseholdApi } from '../../services/api/household.api';
import type { NewInvitation, OpenedInvitation, PlaceChange } from '../../shared/contract/household';
import { problemCode } from '../../shared/failure';
import { HOUSEHOLD } from '../../storage/keys/household.keys';
import { Cache } from '../cache/cache';
import { SessionStore } from '../shell/session.store';

/** What is gone already, as after a lost reply, needs no removing. */
function unlessGone(error: unknown): void {
  if (problemCode(error) !== 'not-found') throw error;
}

/** The people in the open account, and the ways into and out of someone else's. */
@Injectable({ providedIn: 'root' })
export class HouseholdStore {
  private readonly api = inject(HouseholdApi);
  private readonly session = inject(SessionStore);

  readonly household = inject(Cache).resource(HOUSEHOLD, () => this.api.household());
  /** Carries an invitation's code through signing in, where an address would keep it in the history. */
  typedCode = '';

  async invite(invitation: NewInvitation): Promise<void> {
    await this.household.set(await this.api.invite(invitation));
  }

  async withdraw(id: string): Promise<void> {
    await this.api.withdraw(id).catch(unlessGone);
    // It may have been accepted meanwhile.
    await this.household.reload();
  }

  async changePlace(id: string, change: PlaceChange): Promise<void> {
    await this.household.set(await this.api.changePlace(id, change));
  }

  async remove(id: string): Promise<void> {
    await this.api.remove(id).catch(unlessGone);
    await this.household.update((all) => ({
      ...all,
      people: all.people.filter((person) => person.id !== id),
    }));
  }

  lookUp(code: string): Promise<OpenedInvitation> {
    return this.api.lookUp(code);
  }

  /** Opens the account that was joined, so call it outside the tabs. */
  async accept(code: string): Promise<void> {
    await this.session.join(await this.api.accept(code));
  }

  async leave(): Promise<void> {
    await this.api.leave();
    await this.session.renew();
  }

  wishFor(serviceId: string): Promise<void> {
    return this.api.wishFor(serviceId);
  }
}
