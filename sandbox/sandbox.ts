import type { SettingValues } from '../server/services/plumbing/settings';
import { startAuthenticator, type Authenticator } from './stand-ins/authenticator';
import { startBackOffice, type BackOffice } from './stand-ins/back-office';
import { startFcm, type Fcm } from './stand-ins/fcm';
import { startMailbox, type Mailbox } from './stand-ins/mailbox';
import { startMollie, type Mollie } from './stand-ins/mollie';
import { startProvisioning, type Provisioning } from './stand-ins/provisioning';
import { startRelay, type Relay } from './stand-ins/relay';
import type { StandIn, StandInOptions } from './stand-ins/stand-in';
import { startWebPush, type WebPush } from './stand-ins/web-push';

export interface Sandbox extends StandIn {
  readonly mailbox: Mailbox;
  readonly mollie: Mollie;
  readonly fcm: Fcm;
  readonly webPush: WebPush;
  readonly authenticator: Authenticator;
  readonly relay: Relay;
  readonly backOffice: BackOffice;
  readonly provisioning: Provisioning;
}

export async function startSandbox(options: StandInOptions): Promise<Sandbox> {
  // The mailbox is first, as the only one that can refuse its options: then nothing is left running.
  const services = {
    mailbox: await startMailbox(options),
    mollie: await startMollie(options),
    fcm: await startFcm(options),
    webPush: await startWebPush(options),
    authenticator: await startAuthenticator(options),
    relay: await startRelay(options),
    backOffice: await startBackOffice(options),
  };
  const provisioning = startProvisioning(options, services.backOffice);
  const all: StandIn[] = [provisioning, ...Object.values(services)];
  return {
    ...services,
    provisioning,
    settings: all.reduce<SettingValues>((settings, standIn) => ({ ...settings, ...standIn.settings }), {}),
    async close() {
      await Promise.all(all.map((standIn) => standIn.close()));
    },
  };
}
