import { inject, Injectable } from '@angular/core';
import type { Membership } from '../../shared/contract/accounts';
import type {
  Household,
  NewInvitation,
  OpenedInvitation,
  PlaceChange,
} from '../../shared/contract/household';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class HouseholdApi {
  private readonly api = inject(ApiClient);

  household(): Promise<Household> {
    return this.api.get('/household');
  }

  invite(invitation: NewInvitation): Promise<Household> {
    return this.api.post('/household/invitations', invitation);
  }

  withdraw(id: string): Promise<void> {
    return this.api.delete(`/household/invitations/${encodeURIComponent(id)}`);
  }

  changePlace(id: string, change: PlaceChange): Promise<Household> {
    return this.api.put(`/household/people/${encodeURIComponent(id)}`, change);
  }

  remove(id: string): Promise<void> {
    return this.api.delete(`/household/people/${encodeURIComponent(id)}`);
  }

  lookUp(code: string): Promise<OpenedInvitation> {
    return this.api.post('/invitations/lookup', { code }, { auth: 'none' });
  }

  accept(code: string): Promise<Membership> {
    return this.api.post('/invitations/acceptance', { code });
  }

  leave(): Promise<void> {
    return this.api.delete('/membership');
  }

  wishFor(serviceId: string): Promise<void> {
    return this.api.post(`/services/${encodeURIComponent(serviceId)}/wish`);
  }
}
