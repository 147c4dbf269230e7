import { effect, inject, untracked } from '@angular/core';
import { WAKE_UPS } from '../../store/cache/wake-ups';
import { OfflineEssentials } from '../../store/shell/offline-essentials';
import { SessionStore } from '../../store/shell/session.store';

export function startOfflineEssentials(): void {
  const [essentials, { epoch }] = [inject(OfflineEssentials), inject(SessionStore)];
  const refill = (): void => void essentials.refill();
  inject(WAKE_UPS).subscribe(refill);
  effect(() => {
    epoch();
    untracked(refill);
  });
}
