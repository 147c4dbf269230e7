import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { StandIn, StandInOptions } from './stand-in';

export interface Relay extends StandIn {
  readonly received: Email[];
  /** Answers every connection and message with 421, as a relay that is shutting down does. */
  isDown: boolean;
}

/** The SMTP relay through which the server sends one-time codes and notifications. */
export async function startRelay({ print }: StandInOptions): Promise<Relay> {
  const received: Email[] = [];
  const refusal = (): Error | undefined =>
    relay.isDown ? Object.assign(new Error('Not available'), { responseCode: 421 }) : undefined;
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(refusal()),
    onMailFrom: (_address, _session, done) => done(refusal()),
    onData(stream, _session, done) {
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then((mail) => {
          received.push(mail);
          print(`Mail to ${mail.to?.[0]?.address ?? ''}: ${mail.subject ?? ''}\n${mail.text ?? ''}`);
          done();
        }, done);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const relay: Relay = {
    received,
    isDown: false,
    settings: { SMTP_URL: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}` },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return relay;
}
