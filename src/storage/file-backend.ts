import { Directory, Encoding, Filesystem } from '@capacitor/filesystem';
import { alternatingFiles } from './alternating-files';

// The system may purge `Cache`, and iOS shows `Data` to the user and backs it up.
const directory = Directory.LibraryNoCloud;
const encoding = Encoding.UTF8;
const FOLDER = 'cache';

export const cacheFiles = alternatingFiles({
  get: async (name) =>
    (await Filesystem.readFile({ directory, encoding, path: `${FOLDER}/${name}` })).data as string,
  async set(name, data) {
    await Filesystem.writeFile({ directory, encoding, path: `${FOLDER}/${name}`, data, recursive: true });
  },
  remove: (name) => Filesystem.deleteFile({ directory, path: `${FOLDER}/${name}` }),
  names: async () => (await Filesystem.readdir({ directory, path: FOLDER })).files.map(({ name }) => name),
});
