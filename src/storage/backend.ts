/** Named texts in one of the device's stores. */
export interface Backend {
  get(name: string): Promise<string | null>;
  set(name: string, text: string): Promise<void>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
  /** Only a store that several tabs share has this. */
  watch?(name: string, changed: () => void): void;
}
