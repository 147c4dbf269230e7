import { inject, Injectable } from '@angular/core';
import type { List } from '../../shared/contract/common';
import type { SignUp } from '../../shared/contract/household';
import type {
  PasswordChange,
  ResetConfirmation,
  SecondFactor,
  SecondFactorRemoval,
  SecondFactorSetup,
  Session,
  ListedSession,
  SignIn,
} from '../../shared/contract/session';
import { ApiClient } from './api-client';

/** The calls that prove who the customer is, or change how. The first screen needs none of them. */
@Injectable({ providedIn: 'root' })
export class SecurityApi {
  private readonly api = inject(ApiClient);

  signIn(request: SignIn, idempotencyKey: string): Promise<Session> {
    return this.api.post('/session', request, { auth: 'none', idempotencyKey });
  }

  requestCode(username: string): Promise<void> {
    return this.api.post('/password-resets', { username }, { auth: 'none' });
  }

  confirmCode(confirmation: ResetConfirmation, idempotencyKey: string): Promise<Session> {
    return this.api.post('/password-resets/confirmation', confirmation, { auth: 'none', idempotencyKey });
  }

  signUp(request: SignUp, idempotencyKey: string): Promise<Session> {
    return this.api.post('/invitations/sign-up', request, { auth: 'none', idempotencyKey });
  }

  checkPassword(password: string): Promise<void> {
    return this.api.post('/password/check', { password }, { inAnyAccount: true });
  }

  changePassword(change: PasswordChange): Promise<void> {
    return this.api.put('/password', change);
  }

  sessions(): Promise<List<ListedSession>> {
    return this.api.get('/sessions');
  }

  endSession(id: string, password: string): Promise<void> {
    return this.api.post(`/sessions/${encodeURIComponent(id)}/removal`, { password });
  }

  secondFactor(): Promise<SecondFactor> {
    return this.api.get('/second-factor');
  }

  setUpSecondFactor(password: string): Promise<SecondFactorSetup> {
    return this.api.post('/second-factor/setup', { password });
  }

  confirmSecondFactor(oneTimeCode: string): Promise<void> {
    return this.api.post('/second-factor/confirmation', { oneTimeCode });
  }

  removeSecondFactor(removal: SecondFactorRemoval): Promise<void> {
    return this.api.post('/second-factor/removal', removal);
  }
}
