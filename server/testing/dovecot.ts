// Free of Vitest, so that the benchmarks can use it too.
import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chmod, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ImapFlow } from 'imapflow';
import { freePort } from './free-port';

/** Undefined when Dovecot is not installed. */
export const DOVECOT = [...(process.env.PATH ?? '').split(delimiter), '/usr/sbin', '/usr/local/sbin']
  .map((folder) => join(folder, 'dovecot'))
  .find((path) => existsSync(path));

export interface DovecotLogin {
  username: string;
  password: string;
}

export interface Dovecot {
  readonly url: string;
  /** Holds a `Maildir` in a folder for each user. */
  readonly mailFolder: string;
  /** Every name is a user. Its mailbox comes to exist at its first sign-in. */
  user(name: string): DovecotLogin;
  /** Writes messages straight into a new user's Inbox, which is quick enough for tens of thousands. */
  fill(login: DovecotLogin, messages: Iterable<string | Buffer>): Promise<void>;
  /** Another mail program's connection. The caller closes it. */
  connect(login: DovecotLogin): Promise<ImapFlow>;
  log(): Promise<string>;
  close(): Promise<void>;
}

export const dovecotPassword = (username: string): string => `${username.split('@')[0] ?? ''}-password`;

const isRoot = process.getuid?.() === 0;
const id = (flag: string, user: string): string =>
  execFileSync('id', [flag, user], { encoding: 'utf8' }).trim();

// Dovecot refuses to run its workers as root, and without root it can neither chroot nor change user.
function configuration(folder: string, port: number, owner: string, extra: string, first: string): string {
  return `
base_dir = ${folder}/run
state_dir = ${folder}/state
log_path = ${folder}/log
protocols = imap
listen = 127.0.0.1
ssl = no
disable_plaintext_auth = no
login_trusted_networks = 127.0.0.1
auth_failure_delay = 0
default_login_user = ${owner}
default_internal_user = ${owner}
default_internal_group = ${id('-gn', owner)}
first_valid_uid = 1
first_valid_gid = 0
mail_location = maildir:~/Maildir
mail_fsync = never
${first}
passdb {
  driver = static
  args = password=%n-password
}
userdb {
  driver = static
  args = uid=${id('-u', owner)} gid=${id('-g', owner)} home=${folder}/mail/%u
}
service anvil {
  chroot =
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${port}
  }
  inet_listener imaps {
    port = 0
  }
}
${extra}
`;
}

async function greets(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  try {
    await once(socket, 'data', { signal: AbortSignal.timeout(5000) });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** False when the program ends first, or takes over a minute and a half. */
export async function comesUp(child: ChildProcess, port: number): Promise<boolean> {
  const giveUpAt = Date.now() + 90_000;
  while (!(await greets(port))) {
    if (child.exitCode !== null || Date.now() > giveUpAt) return false;
    await sleep(25);
  }
  return true;
}

/** A Dovecot 2.3 of its own on a free loopback port, with no folder but Inbox. `extra` adds to its configuration, and `first` goes before its password check. */
export async function startDovecot(extra = '', first = ''): Promise<Dovecot> {
  if (!DOVECOT) throw new Error('Dovecot is not installed. On Debian: apt-get install dovecot-imapd');
  const folder = await mkdtemp(join(tmpdir(), 'dovecot-'));
  const owner = isRoot ? 'nobody' : userInfo().username;
  const handOver = (path: string): unknown => isRoot && execFileSync('chown', ['-R', `${owner}:`, path]);
  const port = await freePort();
  await chmod(folder, 0o755);
  await mkdir(join(folder, 'mail'));
  handOver(join(folder, 'mail'));
  await writeFile(join(folder, 'dovecot.conf'), configuration(folder, port, owner, extra, first));

  const child = spawn(DOVECOT, ['-F', '-c', join(folder, 'dovecot.conf')], {
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let complaints = '';
  child.stderr.on('data', (chunk: Buffer) => (complaints += chunk.toString()));
  const exited = once(child, 'exit');
  const stop = (): void => void child.kill();
  process.once('exit', stop);
  const log = (): Promise<string> => readFile(join(folder, 'log'), 'utf8').catch(() => '');
  async function close(): Promise<void> {
    process.off('exit', stop);
    stop();
    await exited;
    await rm(folder, { recursive: true, force: true, maxRetries: 5 });
  }

  if (!(await comesUp(child, port))) {
    const reason = complaints + (await log());
    await close();
    throw new Error(`Dovecot did not start: ${reason}`);
  }

  return {
    url: `imap://127.0.0.1:${port}`,
    mailFolder: join(folder, 'mail'),
    user: (name) => ({ username: `${name}@example.test`, password: dovecotPassword(name) }),
    async fill({ username }, messages) {
      const home = join(folder, 'mail', username);
      for (const part of ['cur', 'new', 'tmp']) await mkdir(join(home, 'Maildir', part), { recursive: true });
      // Dovecot numbers new files in the order of the time at the start of their names.
      let second = 1_700_000_000;
      for (const message of messages)
        await writeFile(join(home, 'Maildir/cur', `${second++}.M1.test:2,`), message);
      handOver(home);
    },
    async connect({ username, password }) {
      const auth = { user: username, pass: password };
      const client = new ImapFlow({
        host: '127.0.0.1',
        port,
        secure: false,
        auth,
        logger: false,
        disableAutoIdle: true,
      });
      client.on('error', () => undefined);
      await client.connect();
      return client;
    },
    log,
    close,
  };
}
