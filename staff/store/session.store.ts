import { inject, Injectable, signal } from '@angular/core';
import type { AdminScope } from '../../src/shared/contract/admin';
import type {
  InvitationAcceptance,
  StaffProfile,
  StaffSession,
  StaffSignIn,
} from '../../src/shared/contract/staff';
import { AdminApi } from '../services/api/admin-api';
import { SessionApi } from '../services/api/session.api';
import { problemOf } from '../shared/api-error';
import { takeSessionToken } from '../storage/page-data';

@Injectable({ providedIn: 'root' })
export class SessionStore {
  private readonly admin = inject(AdminApi);
  private readonly api = inject(SessionApi);
  private readonly current = signal<StaffProfile | undefined>(undefined);

  readonly profile = this.current.asReadonly();
  /** The session has ended under an open screen, which waits with whatever was typed into it. */
  readonly hasEnded = this.admin.isTokenRefused.asReadonly();
  readonly openInvitation = this.api.openInvitation;
  readonly changePassword = this.api.changePassword;

  /** Only decides what to offer. The server decides what is allowed. */
  may(...anyOf: readonly AdminScope[]): boolean {
    return anyOf.some((scope) => this.profile()?.scopes.includes(scope));
  }

  async resume(): Promise<void> {
    this.admin.token = takeSessionToken();
    if (this.admin.token) this.current.set(await this.api.profile().catch(() => undefined));
  }

  async signIn(attempt: StaffSignIn): Promise<void> {
    this.begin(await this.api.signIn(attempt));
  }

  async acceptInvitation(acceptance: InvitationAcceptance): Promise<void> {
    this.begin(await this.api.acceptInvitation(acceptance));
  }

  /** Rejects if the server was not reached, since the session would then go on. */
  async signOut(): Promise<void> {
    await this.api.signOut().catch((error: unknown) => {
      if (problemOf(error)?.status !== 401) throw error;
    });
    startAfresh();
  }

  private begin({ accessToken, ...profile }: StaffSession): void {
    const earlier = this.profile()?.member;
    if (earlier && earlier.id !== profile.member.id) return startAfresh();
    this.admin.token = accessToken;
    this.admin.isTokenRefused.set(false);
    this.current.set(profile);
  }
}

/** Loading the page anew leaves nothing of one person's work in memory for the next. */
function startAfresh(): void {
  location.replace(document.baseURI);
}
