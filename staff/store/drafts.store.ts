import { Injectable, signal } from '@angular/core';

export interface Draft {
  text: string;
  isNote: boolean;
  files: File[];
}

const EMPTY: Draft = { text: '', isNote: false, files: [] };

/** Unsent answers, which wait while the agent looks at the customer. They are in memory, so leaving the page asks first. */
@Injectable({ providedIn: 'root' })
export class DraftsStore {
  private readonly drafts = signal<Partial<Record<string, Draft>>>({});

  constructor() {
    addEventListener('beforeunload', (event) => {
      if (Object.values(this.drafts()).some((draft) => draft?.text.trim())) event.preventDefault();
    });
  }

  of(conversationId: string): Draft {
    return this.drafts()[conversationId] ?? EMPTY;
  }

  change(conversationId: string, changes: Partial<Draft>): void {
    this.drafts.update((all) => ({ ...all, [conversationId]: { ...this.of(conversationId), ...changes } }));
  }

  discard(conversationId: string): void {
    this.change(conversationId, EMPTY);
  }
}
