import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chmod, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { comesUp, type Dovecot } from './dovecot';
import { freePort } from './free-port';

const POSTFIX = '/usr/sbin/postfix';
/** Postfix starts only as root. */
export const CAN_RUN_POSTFIX = existsSync(POSTFIX) && process.getuid?.() === 0;

export interface Postfix {
  readonly url: string;
  log(): Promise<string>;
  close(): Promise<void>;
}

/** Dovecot's configuration for checking Postfix's passwords on a loopback port. */
export function saslListener(port: number): string {
  return `service auth {\n  inet_listener sasl {\n    address = 127.0.0.1\n    port = ${port}\n  }\n}`;
}

interface Setup {
  dovecot: Dovecot;
  saslPort: number;
  /** The users of example.test that have a mailbox. */
  users: readonly string[];
}

// It has no SMTP client and asks no name server, so nothing can leave the machine.
function configuration(folder: string, { dovecot, saslPort, users }: Setup): string {
  const id = (flag: string): string => execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }).trim();
  const table = (value: (address: string) => string): string =>
    `inline:{ ${users.map((user) => `${user}@example.test=${value(`${user}@example.test`)}`).join(', ')} }`;
  return `
compatibility_level = 3.6
queue_directory = ${folder}/queue
data_directory = ${folder}/data
maillog_file_prefixes = ${folder}
maillog_file = ${folder}/log
myhostname = mail.example.test
mydestination =
alias_maps =
inet_interfaces = 127.0.0.1
inet_protocols = ipv4
default_transport = error
message_size_limit = 200000
smtpd_peername_lookup = no
smtpd_sasl_auth_enable = yes
smtpd_sasl_type = dovecot
smtpd_sasl_path = inet:127.0.0.1:${saslPort}
smtpd_client_restrictions = permit_sasl_authenticated, reject
smtpd_relay_restrictions = reject_unauth_destination
smtpd_sender_login_maps = ${table((address) => address)}
smtpd_sender_restrictions = reject_sender_login_mismatch
virtual_mailbox_domains = example.test
virtual_mailbox_base = ${dovecot.mailFolder}
virtual_mailbox_maps = ${table((address) => `${address}/Maildir/`)}
virtual_uid_maps = static:${id('-u')}
virtual_gid_maps = static:${id('-g')}
`;
}

const services = (port: number): string => `
127.0.0.1:${port} inet n - n - - smtpd
cleanup unix n - n - 0 cleanup
qmgr unix n - n 300 1 qmgr
rewrite unix - - n - - trivial-rewrite
bounce unix - - n - 0 bounce
defer unix - - n - 0 bounce
trace unix - - n - 0 bounce
proxymap unix - - n - - proxymap
error unix - - n - - error
retry unix - - n - - error
virtual unix - n n - - virtual
anvil unix - - n - 1 anvil
postlog unix-dgram n - n - 1 postlogd
`;

/** A Postfix of its own on a free loopback port, which takes Dovecot's users and delivers to their mailboxes. */
export async function startPostfix(setup: Setup): Promise<Postfix> {
  const folder = await mkdtemp(join(tmpdir(), 'postfix-'));
  const [config, port] = [join(folder, 'config'), await freePort()];
  await chmod(folder, 0o755);
  for (const name of ['config', 'queue']) await mkdir(join(folder, name));
  await writeFile(join(config, 'main.cf'), configuration(folder, setup));
  await writeFile(join(config, 'master.cf'), services(port));

  const child = spawn(POSTFIX, ['-c', config, 'start-fg'], { stdio: 'ignore' });
  const exited = once(child, 'exit');
  const stop = (): void =>
    void (child.exitCode ?? execFileSync(POSTFIX, ['-c', config, 'stop'], { stdio: 'ignore' }));
  process.once('exit', stop);
  const log = (): Promise<string> => readFile(join(folder, 'log'), 'utf8').catch(() => '');
  async function close(): Promise<void> {
    process.off('exit', stop);
    stop();
    await exited;
    await rm(folder, { recursive: true, force: true, maxRetries: 5 });
  }

  if (!(await comesUp(child, port))) {
    const reason = await log();
    await close();
    throw new Error(`Postfix did not start: ${reason}`);
  }
  return { url: `smtp://127.0.0.1:${port}`, log, close };
}
