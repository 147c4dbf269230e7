import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface Submitted {
  readonly from: string;
  readonly to: string[];
  readonly raw: Buffer;
}

export interface Submission {
  readonly url: string;
  close(): Promise<void>;
}

export interface SubmissionOptions {
  readonly passwordOf: (username: string) => string | undefined;
  /** The server answers when this settles. An error's `responseCode` becomes the reply code. */
  readonly accept: (message: Submitted) => unknown;
}

const smtpError = (responseCode: number, text: string): Error =>
  Object.assign(new Error(text), { responseCode });

/** An SMTP submission server (RFC 6409). It refuses recipients in the reserved `.invalid` domain. */
export async function startSubmission({ passwordOf, accept }: SubmissionOptions): Promise<Submission> {
  const server = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username = '', password }, _session, done) {
      if (password && passwordOf(username) === password) done(null, { user: username });
      else done(smtpError(535, '5.7.8 Authentication credentials invalid'));
    },
    onRcptTo({ address }, _session, done) {
      done(/\.invalid$/i.test(address) ? smtpError(550, '5.1.2 No such domain') : undefined);
    },
    onData(stream, { envelope: { mailFrom, rcptTo } }, done) {
      const from = mailFrom ? mailFrom.address : '';
      buffer(stream)
        .then((raw) => accept({ from, to: rcptTo.map(({ address }) => address), raw }))
        .then(() => done(), done);
    },
  });
  // A client that drops its connection is no fault of the server.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
