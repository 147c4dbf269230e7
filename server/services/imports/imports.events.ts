export interface ImportsEvents {
  /** A field that the operator's own system exports was changed here. */
  'record.corrected': {
    kind: string;
    key: string;
    username?: string | undefined;
    changes: Record<string, unknown>;
  };
}
