import { Rejection } from '../bridge';

export class PreferencesPlugin {
  readonly name = 'Preferences';
  readonly values = new Map<string, string>();

  readonly methods = {
    get: ({ key }) => ({ value: this.values.get(required(key)) ?? null }),
    set: ({ key, value }) => void this.values.set(required(key), value),
    remove: ({ key }) => void this.values.delete(required(key)),
    keys: () => ({ keys: [...this.values.keys()] }),
    clear: () => this.values.clear(),
  };
}

function required(key?: string) {
  if (key === undefined) throw new Rejection('Must provide key');
  return key;
}
