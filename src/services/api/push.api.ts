import { inject, Injectable } from '@angular/core';
import type { PushRegistration, WebPushKey } from '../../shared/contract/push';
import { ApiClient } from './api-client';

@Injectable({ providedIn: 'root' })
export class PushApi {
  private readonly api = inject(ApiClient);

  register(registration: PushRegistration): Promise<void> {
    return this.api.put('/devices', registration, { auth: 'none' });
  }

  bindToken(token: string): Promise<void> {
    return this.api.put('/session/push-token', { token });
  }

  webPushKey(): Promise<WebPushKey> {
    return this.api.get('/web-push-key', { auth: 'none' });
  }

  bindBrowser(subscription: PushSubscriptionJSON): Promise<void> {
    return this.api.put('/session/web-push', subscription);
  }
}
