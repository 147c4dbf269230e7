import { posix } from 'node:path';
import { Rejection } from '../bridge';

const ROOTS = ['DOCUMENTS', 'DATA', 'LIBRARY', 'LIBRARY_NO_CLOUD', 'CACHE', 'TEMPORARY'];

export class FilesystemPlugin {
  readonly name = 'Filesystem';
  /** By directory and path, as in `LIBRARY_NO_CLOUD/cache/shops.json`. */
  readonly files = new Map<string, Buffer>();
  /** A write then fails half way, after it has replaced the old contents: writes are not atomic. */
  diskFull = false;
  readonly folders = new Set(ROOTS);

  readonly methods = {
    readFile: (options) => {
      const file = this.files.get(this.existing('readFile', options));
      return { data: file?.toString(options.encoding ? 'utf8' : 'base64') };
    },
    writeFile: (options) => {
      const key = this.keyOf(options);
      const { data, encoding, recursive } = options;
      if (typeof data !== 'string' || (!encoding && !/^[A-Za-z\d+/\s]*={0,2}$/.test(data))) {
        throw new Rejection("The 'writeFile' input parameters aren't valid.", 'OS-PLUG-FILE-0005');
      }
      this.requireFolder(posix.dirname(key), recursive);
      const bytes = Buffer.from(data, encoding ? 'utf8' : 'base64');
      this.files.set(key, this.diskFull ? firstHalf(bytes) : bytes);
      if (this.diskFull) {
        throw new Rejection("'writeFile' failed with: ENOSPC (No space left on device)", 'OS-PLUG-FILE-0013');
      }
      return { uri: `file:///${key}` };
    },
    deleteFile: (options) => void this.files.delete(this.existing('deleteFile', options)),
    getUri: (options) => ({ uri: `file:///${this.keyOf(options)}` }),
    stat: (options) => this.describe(this.existing('stat', options)),
    readdir: (options) => ({
      files: this.childrenOf(this.existing('readdir', options)).map((key) => this.describe(key)),
    }),
    mkdir: (options) => {
      const key = this.keyOf(options);
      if (this.folders.has(key)) {
        throw new Rejection('Directory already exists, cannot be overwritten.', 'OS-PLUG-FILE-0010');
      }
      this.requireFolder(posix.dirname(key), options.recursive);
      this.folders.add(key);
    },
    rmdir: (options) => {
      const key = this.existing('rmdir', options);
      if (!options.recursive && this.childrenOf(key).length > 0) {
        throw new Rejection('Cannot delete directory with children.', 'OS-PLUG-FILE-0012');
      }
      this.removeTree(key);
    },
  };

  /** Cuts off every file whose name matches, as a write that was interrupted would. */
  corrupt(name = /./) {
    const keys = [...this.files.keys()].filter((key) => name.test(key));
    if (keys.length === 0) throw new Error(`The phone has no file that matches ${name}.`);
    for (const key of keys) this.files.set(key, firstHalf(this.files.get(key)!));
  }

  private keyOf({ directory, path }) {
    if (!ROOTS.includes(directory)) throw new Rejection(`Invalid '${path}' path.`, 'OS-PLUG-FILE-0006');
    return posix.join(directory, path, '.');
  }

  private existing(method: string, options) {
    const key = this.keyOf(options);
    if (this.files.has(key) || this.folders.has(key)) return key;
    throw new Rejection(`'${method}' failed because file at '${key}' does not exist.`, 'OS-PLUG-FILE-0008');
  }

  private requireFolder(key: string, create = false) {
    if (this.folders.has(key)) return;
    if (!create) throw new Rejection('Missing parent directory.', 'OS-PLUG-FILE-0011');
    this.requireFolder(posix.dirname(key), true);
    this.folders.add(key);
  }

  private childrenOf(folder: string) {
    return [...this.folders, ...this.files.keys()].filter((key) => posix.dirname(key) === folder);
  }

  private removeTree(key: string) {
    for (const child of this.childrenOf(key)) this.removeTree(child);
    this.files.delete(key);
    this.folders.delete(key);
  }

  private describe(key: string) {
    const file = this.files.get(key);
    const type = file ? 'file' : 'directory';
    return { name: posix.basename(key), type, size: file?.length ?? 0, mtime: 0, uri: `file:///${key}` };
  }
}

function firstHalf(bytes: Buffer) {
  return bytes.subarray(0, bytes.length >> 1);
}
