import { inject, Injectable } from '@angular/core';
import type { PasswordChange } from '../../../src/shared/contract/session';
import type {
  InvitationAcceptance,
  InvitationSetup,
  StaffProfile,
  StaffSession,
  StaffSignIn,
} from '../../../src/shared/contract/staff';
import { AdminApi } from './admin-api';

@Injectable({ providedIn: 'root' })
export class SessionApi {
  private readonly api = inject(AdminApi);

  profile = (): Promise<StaffProfile> => this.api.get('/me');
  signIn = (body: StaffSignIn): Promise<StaffSession> => this.api.send('POST', '/sign-in', { body });
  signOut = (): Promise<void> => this.api.send('DELETE', '/me/session');
  changePassword = (body: PasswordChange): Promise<void> => this.api.send('PUT', '/me/password', { body });

  openInvitation = (token: string): Promise<InvitationSetup> =>
    this.api.send('POST', '/sign-in/setup', { body: { token } });

  acceptInvitation = (body: InvitationAcceptance): Promise<StaffSession> =>
    this.api.send('POST', '/sign-in/acceptance', { body });
}
