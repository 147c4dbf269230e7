import { Mutex } from 'async-mutex';
import type { ImapFlow } from 'imapflow';
import { MINUTE, SECOND } from '../../utils/durations';
import { busy, notConfigured, Refusal } from '../../utils/refusal';
import { sha256 } from '../../utils/tokens';
import { perServer, type Context } from '../plumbing/context';
import { createImapClient, isWrongLogin, type MailLogin } from './imap-client';
import { mailUnavailable, wrongLogin } from './refusals';

const IDLE_LIFE_MS = 3 * MINUTE;
/** For one request's use of a connection, its wait in line included. */
const DEADLINE_MS = 25 * SECOND;
const MAX_WAITING_PER_MAILBOX = 32;

interface Slot {
  readonly turn: Mutex;
  client?: ImapFlow;
  users: number;
  idleTimer?: NodeJS.Timeout;
}

export interface UseOptions {
  /** Signs in anew, which proves that the password is still right. */
  fresh?: boolean;
  /** The task does no harm when run twice, so it is repeated if a kept connection turns out to be dead. */
  repeatable?: boolean;
}

type Task<T> = (client: ImapFlow) => Promise<T>;

// The password is part of the key, so a connection serves only those who could have opened it.
const keyOf = ({ username, password }: MailLogin): string => sha256(JSON.stringify([username, password]));

/** One connection per mailbox, used by one request at a time, and at most `capacity` of them. */
export class ImapPool {
  /** In order of last use. */
  private readonly slots = new Map<string, Slot>();

  constructor(
    private readonly url: string,
    private readonly capacity: number,
  ) {}

  async use<T>(login: MailLogin, task: Task<T>, options: UseOptions = {}): Promise<T> {
    const key = keyOf(login);
    const slot = this.enter(key);
    const dueAt = performance.now() + DEADLINE_MS;
    try {
      return await slot.turn.runExclusive(() => this.run(slot, login, task, options, dueAt));
    } catch (error) {
      if (error instanceof Refusal) throw error;
      throw isWrongLogin(error) ? wrongLogin() : mailUnavailable(error);
    } finally {
      this.leave(key, slot);
    }
  }

  /** Closes the mailbox's connection, unless a request is using it. */
  release(login: MailLogin): void {
    const key = keyOf(login);
    if (this.slots.get(key)?.users === 0) this.drop(key);
  }

  close(): void {
    for (const key of this.slots.keys()) this.drop(key);
  }

  private async run<T>(
    slot: Slot,
    login: MailLogin,
    task: Task<T>,
    options: UseOptions,
    dueAt: number,
  ): Promise<T> {
    const timeLeft = dueAt - performance.now();
    if (timeLeft <= 0) throw new Error('no answer in time');
    // Closing the connection fails whatever command is waiting on it.
    const deadline = setTimeout(() => slot.client?.close(), timeLeft);
    try {
      const kept = slot.client;
      if (kept?.usable && !options.fresh) {
        try {
          return await task(kept);
        } catch (error) {
          if (!options.repeatable || !kept.isClosed || performance.now() >= dueAt - SECOND) throw error;
        }
      }
      return await task(await this.connect(slot, login));
    } finally {
      clearTimeout(deadline);
    }
  }

  private async connect(slot: Slot, login: MailLogin): Promise<ImapFlow> {
    slot.client?.close();
    const client = (slot.client = createImapClient(this.url, login));
    try {
      await client.connect();
      return client;
    } catch (error) {
      client.close();
      throw error;
    }
  }

  private enter(key: string): Slot {
    const slot = this.slots.get(key) ?? this.newSlot();
    if (slot.users >= MAX_WAITING_PER_MAILBOX) throw busy();
    slot.users++;
    clearTimeout(slot.idleTimer);
    this.slots.delete(key);
    this.slots.set(key, slot);
    return slot;
  }

  private newSlot(): Slot {
    for (const [key, { users }] of this.slots) {
      if (this.slots.size < this.capacity) break;
      if (users === 0) this.drop(key);
    }
    if (this.slots.size >= this.capacity) throw busy(new Error('All of MAILBOX_MAX_CONNECTIONS are in use'));
    return { turn: new Mutex(), users: 0 };
  }

  private leave(key: string, slot: Slot): void {
    if (--slot.users > 0) return;
    if (slot.client?.usable) slot.idleTimer = setTimeout(() => this.drop(key), IDLE_LIFE_MS).unref();
    else this.drop(key);
  }

  private drop(key: string): void {
    const slot = this.slots.get(key);
    this.slots.delete(key);
    clearTimeout(slot?.idleTimer);
    slot?.client?.close();
  }
}

export const imapPool: (context: Context) => ImapPool = perServer(({ settings, onClose }) => {
  if (!settings.MAILBOX_IMAP_URL) throw notConfigured('MAILBOX_IMAP_URL');
  const pool = new ImapPool(settings.MAILBOX_IMAP_URL, settings.MAILBOX_MAX_CONNECTIONS);
  onClose(() => pool.close());
  return pool;
});
