import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** Looks on PATH, and where Debian keeps the servers that a user's PATH leaves out. */
export function findProgram(...names: string[]): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(delimiter), '/usr/sbin'];
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

/** Without a result, Playwright uses the Chromium that it installed itself. */
export function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    findProgram('chromium', 'chromium-browser', 'google-chrome') ??
    [MAC_CHROME].find(existsSync)
  );
}

/** A Node that Capacitor's command line accepts. */
export function findNewNode(): string | undefined {
  return process.env.TEST_NEW_NODE ?? (parseInt(process.versions.node) >= 22 ? process.execPath : undefined);
}

/** Whether a process may have a small disk in memory that only it sees, as on most Linux machines. */
export function canMountDisk(): boolean {
  return (
    spawnSync('unshare', ['--map-root-user', '--mount', 'mount', '-t', 'tmpfs', 'none', tmpdir()]).status ===
    0
  );
}
