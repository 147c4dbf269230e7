import { computed, inject, Injectable, signal } from '@angular/core';
import { Subject } from 'rxjs';
import { ApiClient } from '../../services/api/api-client';
import { SessionApi } from '../../services/api/session.api';
import type { Membership } from '../../shared/contract/accounts';
import type { Problem } from '../../shared/contract/common';
import { DeviceStorage } from '../../storage/device-storage';
import { CUSTOMER, SESSION, type Customer, type SavedSession } from '../../storage/keys/shell.keys';
import { may, type Permission } from '../../utils/permissions';
import { SignOuts } from './sign-outs';

export type SessionEnd = 'expired' | 'signed-out' | 'removed';

@Injectable({ providedIn: 'root' })
export class SessionStore {
  private readonly client = inject(ApiClient);
  private readonly api = inject(SessionApi);
  private readonly storage = inject(DeviceStorage);
  private readonly signOuts = inject(SignOuts);
  private readonly session = signal<SavedSession | undefined>(undefined);
  private readonly knownCustomer = signal<Customer | undefined>(undefined);
  private readonly changes = signal(0);
  private renewals = 0;

  readonly userId = computed(() => this.session()?.userId);
  readonly signedIn = computed(() => this.session() !== undefined);
  readonly accounts = computed(() => this.session()?.accounts ?? []);
  /** The account that every screen is about. */
  readonly account = computed(() => {
    const session = this.session();
    return session && openAccountOf(session);
  });
  /** Arrives shortly after the first sign-in, and is kept for offline use. */
  readonly customer = this.knownCustomer.asReadonly();
  /** Goes up whenever a session begins or ends, or another account is opened. State from an earlier epoch must not be shown. */
  readonly epoch = this.changes.asReadonly();
  readonly ended = new Subject<SessionEnd>();
  /** The person was removed from the open account, or given another role or line in it. */
  readonly accessChanged = new Subject<void>();

  /** Tells the shell of a session that ended before it was listening. */
  hasExpired = false;

  async restore(): Promise<void> {
    await this.storage.clearEarlierInstallation();
    const session = await this.storage.read(SESSION);
    if (!session) return;
    await this.adopt(session);
    if (hasRunOut(session)) await this.renew();
  }

  async begin(session: SavedSession): Promise<void> {
    await this.adopt(session);
    await this.keep(session);
    void this.renew();
  }

  /** Works offline too: the device forgets the token, whether or not the server hears of it. */
  async signOut(reason: SessionEnd = 'signed-out'): Promise<void> {
    const token = this.session()?.accessToken;
    this.change(undefined);
    await Promise.all([
      token && this.signOuts.announce(token),
      this.storage.remove(SESSION),
      this.storage.wipe(),
    ]);
    this.ended.next(reason);
  }

  /** What the server would allow, for hiding the rest. */
  may(permission: Permission): boolean {
    const account = this.account();
    return account !== undefined && may(permission, account);
  }

  /** Call it outside the tabs, whose back stacks would still lead into the last account. */
  async openAccount(openAccountId: string): Promise<void> {
    const session = this.session();
    if (session) await this.keep({ ...session, openAccountId });
  }

  /** Opens an account that the person has just joined. */
  async join(account: Membership): Promise<void> {
    const session = this.session();
    if (!session) return;
    const others = this.accounts().filter(({ id }) => id !== account.id);
    await this.keep({ ...session, accounts: [...others, account], openAccountId: account.id });
    void this.renew();
  }

  /** Moves the expiry on, and learns of changes to the person's accounts. The device's clock may be wrong, so it counts only when the server is silent. */
  async renew(): Promise<void> {
    const session = this.session();
    if (!session) return;
    const request = ++this.renewals;
    const profile = await this.api.profile().catch(() => undefined);
    const current = this.session();
    if (request !== this.renewals || current?.accessToken !== session.accessToken) return;
    if (!profile) {
      if (hasRunOut(current)) this.expire();
      return;
    }
    const { expiresAt, accounts, name, username } = profile;
    const before = openAccountOf(current);
    const renewed = { ...current, expiresAt, accounts, openAccountId: before.id };
    this.knownCustomer.set({ name, username });
    const keeping = [this.keep(renewed), this.storage.write(CUSTOMER, { name, username })];
    if (shareOf(before) !== shareOf(openAccountOf(renewed))) this.accessChanged.next();
    await Promise.all(keeping);
  }

  private async keep(session: SavedSession): Promise<void> {
    if (shareOf(this.account()) === shareOf(openAccountOf(session))) this.session.set(session);
    else this.change(session, this.customer());
    const shares = (session.accounts ?? []).flatMap((account) => shareOf(account) ?? []);
    await Promise.all([this.storage.keepShares(shares), this.storage.write(SESSION, session)]);
  }

  private onRefused({ status, code }: Problem): void {
    if (status !== 401) void this.renew();
    else if (code === 'not-a-member') void this.signOut('removed');
    else this.expire();
  }

  private async adopt(session: SavedSession): Promise<void> {
    if (this.session()) this.change(undefined);
    this.hasExpired = false;
    await this.storage.unlock(session.userId);
    this.change(session, await this.storage.read(CUSTOMER));
  }

  private expire(): void {
    this.change(undefined);
    void this.storage.remove(SESSION);
    this.hasExpired = true;
    this.ended.next('expired');
  }

  private change(session: SavedSession | undefined, customer?: Customer): void {
    if (!session) this.storage.lock();
    const account = session && openAccountOf(session);
    this.storage.openShare(shareOf(account));
    this.client.setAccount(
      account && {
        token: session.accessToken,
        id: account.id,
        onRefused: (problem) => this.onRefused(problem),
      },
    );
    this.session.set(session);
    this.knownCustomer.set(customer);
    this.changes.update((epoch) => epoch + 1);
  }
}

function openAccountOf({ userId, accounts = [], openAccountId }: SavedSession): Membership {
  const own = { id: userId, name: '', role: 'owner', state: 'active' } as const;
  return accounts.find(({ id }) => id === openAccountId) ?? accounts[0] ?? own;
}

/** Names what a person may see of another's account. What was saved under another name is no longer theirs to see. */
function shareOf(account: Membership | undefined): string | undefined {
  if (!account || account.role === 'owner') return undefined;
  return account.role === 'member' ? `${account.id}-line-${account.connectionId ?? 'none'}` : account.id;
}

function hasRunOut(session: SavedSession): boolean {
  return Date.parse(session.expiresAt) <= Date.now();
}
