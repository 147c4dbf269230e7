import { inject, Injectable } from '@angular/core';
import type { AppStatus } from '../../shared/contract/operator';
import type { Profile } from '../../shared/contract/session';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class SessionApi {
  private readonly api = inject(ApiClient);

  profile(): Promise<Profile> {
    return this.api.get('/session', { inAnyAccount: true });
  }

  /** Takes the token, because the app has already forgotten it. */
  signOut(bearer: string): Promise<void> {
    return this.api.delete('/session', { auth: { bearer } });
  }

  endByHash(tokenHash: string): Promise<void> {
    return this.api.post('/session/removal', { tokenHash }, { auth: 'none' });
  }

  appStatus(): Promise<AppStatus> {
    return this.api.get('/app', { auth: 'none' });
  }
}
