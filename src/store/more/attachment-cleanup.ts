import { effect, inject } from '@angular/core';
import { ReceivedFiles } from '../../services/device/received-files';
import { SessionStore } from '../shell/session.store';

/** The last opened attachment outlives a restart, so it must go at sign-out even if e-mail was never opened since. */
export function removeAttachmentAtSignOut(): void {
  const files = inject(ReceivedFiles);
  const session = inject(SessionStore);
  effect(() => {
    if (!session.signedIn()) void files.clear();
  });
}
