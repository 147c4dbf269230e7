/** A record as it was read. A write with its `version` fails if the record has changed since. */
export interface Versioned<T> {
  value: T;
  version: string;
}
