import { Rejection } from '../bridge';

export class PreferencesPlugin {
  readonly name = 'Preferences';
  readonly values = new Map<string, string>();
  /** The next write of this key fails, as on a full disk. */
  refusesOnce?: string;

  readonly methods = {
    get: ({ key }) => ({ value: this.values.get(required(key)) ?? null }),
    set: ({ key, value }) => {
      if (required(key) === this.refusesOnce) {
        this.refusesOnce = undefined;
        throw new Rejection('No space left on device');
      }
      this.values.set(key, value);
    },
    remove: ({ key }) => void this.values.delete(required(key)),
    keys: () => ({ keys: [...this.values.keys()] }),
    clear: () => this.values.clear(),
  };
}

function required(key?: string) {
  if (key === undefined) throw new Rejection('Must provide key');
  return key;
}
