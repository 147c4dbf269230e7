import { Injectable } from '@angular/core';
import { isPhone } from '../../shared/platform';
import { fromBase64, toBase64 } from '../../utils/base64';

/** Push in a browser. Angular's service worker shows the notifications, and opens the app at a click. */
@Injectable({ providedIn: 'root' })
export class WebPush {
  /** On an iPhone that is only so once the app is on the Home Screen. */
  readonly available = !isPhone() && 'serviceWorker' in navigator && 'PushManager' in window;

  /** The worker passes each push on to the pages that are open. */
  listen(received: (data: unknown) => void): void {
    type WorkerMessage = { type?: string; data?: { notification?: { data?: unknown } } } | null;
    navigator.serviceWorker.addEventListener('message', ({ data: message }: MessageEvent<WorkerMessage>) => {
      if (message?.type === 'PUSH') received(message.data?.notification?.data);
    });
  }

  /** Settles once the worker is running. `publicKey` is the server's, in URL-safe Base64. */
  async subscribe(publicKey: string): Promise<PushSubscriptionJSON> {
    const { pushManager } = await navigator.serviceWorker.ready;
    const applicationServerKey = fromBase64(publicKey.replaceAll('-', '+').replaceAll('_', '/'));
    const earlier = await pushManager.getSubscription();
    const earlierKey = earlier?.options.applicationServerKey;
    // A browser refuses a second key, which a server that was set up afresh has.
    if (earlierKey && toBase64(new Uint8Array(earlierKey)) !== toBase64(applicationServerKey))
      await earlier.unsubscribe();
    return (await pushManager.subscribe({ userVisibleOnly: true, applicationServerKey })).toJSON();
  }

  /** Works offline, and also takes down what is showing. */
  async unsubscribe(): Promise<void> {
    const registration = await navigator.serviceWorker.getRegistration();
    await (await registration?.pushManager.getSubscription())?.unsubscribe();
    for (const shown of (await registration?.getNotifications()) ?? []) shown.close();
  }
}
