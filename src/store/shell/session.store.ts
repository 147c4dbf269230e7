import { computed, inject, Injectable, signal } from '@angular/core';
import { Subject, take } from 'rxjs';
import { ApiClient } from '../../services/api/api-client';
import { SessionApi } from '../../services/api/session.api';
import type { Session } from '../../shared/contract/session';
import { toFailure } from '../../shared/failure';
import { DeviceStorage } from '../../storage/device-storage';
import { CUSTOMER, SESSION, type Customer } from '../../storage/keys/shell.keys';
import { WAKE_UPS } from '../cache/wake-ups';

@Injectable({ providedIn: 'root' })
export class SessionStore {
  private readonly client = inject(ApiClient);
  private readonly api = inject(SessionApi);
  private readonly storage = inject(DeviceStorage);
  private readonly wakeUps = inject(WAKE_UPS);
  private readonly session = signal<Session | undefined>(undefined);
  private readonly knownCustomer = signal<Customer | undefined>(undefined);
  private readonly changes = signal(0);

  readonly userId = computed(() => this.session()?.userId);
  readonly signedIn = computed(() => this.session() !== undefined);
  /** Arrives shortly after the first sign-in, and is kept for offline use. */
  readonly customer = this.knownCustomer.asReadonly();
  /** Goes up whenever a session begins or ends. State from an earlier epoch must not be shown. */
  readonly epoch = this.changes.asReadonly();
  readonly ended = new Subject<'expired' | 'signed-out'>();

  /** Tells the shell of a session that ended before it was listening. */
  hasExpired = false;

  async restore(): Promise<void> {
    await this.storage.clearEarlierInstallation();
    const session = await this.storage.read(SESSION);
    if (!session) return;
    await this.adopt(session);
    if (hasRunOut(session)) await this.renew();
  }

  async begin(session: Session): Promise<void> {
    await this.adopt(session);
    await this.storage.write(SESSION, session);
    void this.renew();
  }

  /** Works offline too: the device forgets the token, whether or not the server hears of it. */
  async signOut(): Promise<void> {
    const token = this.session()?.accessToken;
    this.change(undefined);
    if (token) this.revoke(token);
    await Promise.all([this.storage.remove(SESSION), this.storage.wipe()]);
    this.ended.next('signed-out');
  }

  /** Moves the expiry on. The device's clock may be wrong, so it counts only when the server is silent. */
  async renew(): Promise<void> {
    const session = this.session();
    if (!session) return;
    const epoch = this.epoch();
    const profile = await this.api.profile().catch(() => undefined);
    if (epoch !== this.epoch()) return;
    if (!profile) {
      if (hasRunOut(session)) this.expire();
      return;
    }
    const renewed = { ...session, expiresAt: profile.expiresAt };
    const customer = { name: profile.name, username: profile.username };
    this.session.set(renewed);
    this.knownCustomer.set(customer);
    await Promise.all([this.storage.write(SESSION, renewed), this.storage.write(CUSTOMER, customer)]);
  }

  /** Until the server has heard, the token is held in memory only, so that the device keeps none. */
  private revoke(token: string): void {
    this.api.signOut(token).catch((error: unknown) => {
      if (toFailure(error).problem?.status === 401) return;
      this.wakeUps.pipe(take(1)).subscribe(() => this.revoke(token));
    });
  }

  private async adopt(session: Session): Promise<void> {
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

  private change(session: Session | undefined, customer?: Customer): void {
    if (!session) this.storage.lock();
    this.client.setAccount(session && { token: session.accessToken, onRejected: () => this.expire() });
    this.session.set(session);
    this.knownCustomer.set(customer);
    this.changes.update((epoch) => epoch + 1);
  }
}

function hasRunOut(session: Session): boolean {
  return Date.parse(session.expiresAt) <= Date.now();
}
