import { inject, Injectable } from '@angular/core';
import type { List } from '../../shared/contract/common';
import type { AppStatus } from '../../shared/contract/operator';
import type {
  PasswordChange,
  Profile,
  ResetConfirmation,
  Session,
  SignedInDevice,
  SignIn,
} from '../../shared/contract/session';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class SessionApi {
  private readonly api = inject(ApiClient);

  signIn(request: SignIn): Promise<Session> {
    return this.api.post('/session', request, { auth: 'none' });
  }

  profile(): Promise<Profile> {
    return this.api.get('/session');
  }

  /** Takes the token, because the app has already forgotten it. */
  signOut(bearer: string): Promise<void> {
    return this.api.delete('/session', { auth: { bearer } });
  }

  devices(): Promise<List<SignedInDevice>> {
    return this.api.get('/sessions');
  }

  signOutDevice(id: string): Promise<void> {
    return this.api.delete(`/sessions/${encodeURIComponent(id)}`);
  }

  changePassword(change: PasswordChange): Promise<void> {
    return this.api.put('/password', change);
  }

  requestCode(username: string): Promise<void> {
    return this.api.post('/password-resets', { username }, { auth: 'none' });
  }

  confirmCode(confirmation: ResetConfirmation): Promise<Session> {
    return this.api.post('/password-resets/confirmation', confirmation, { auth: 'none' });
  }

  appStatus(): Promise<AppStatus> {
    return this.api.get('/app', { auth: 'none' });
  }
}
