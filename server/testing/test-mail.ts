import type { CallOptions } from './call';
import type { TestServer } from './test-server';

/** A new customer, signed in to a mailbox. `call` takes paths under /v1/mail and sends the mail token. */
export async function openMailbox(server: TestServer, login: { username: string; password: string }) {
  const customer = await server.addCustomer([]);
  const session = await server.call('POST', '/v1/mail/session', { token: customer.token, body: login });
  if (session.status !== 200) throw new Error(JSON.stringify(session.body));
  const token: string = session.body.accessToken;
  const call = (method: string, path: string, options?: CallOptions) =>
    server.call(method, `/v1/mail${path}`, { token, ...options });
  return {
    customer,
    token,
    call,
    list: async (query = '') => (await call('GET', `/messages?${query}`)).body,
    send: (mail: object, key?: string) =>
      call('POST', '/messages', {
        body: { to: ['friend@example.org'], subject: 'Hello', body: 'Hello there', ...mail },
        headers: key ? { 'idempotency-key': key } : {},
      }),
  };
}

export const plainMail = (subject: string, body = 'Some text') =>
  Buffer.from(
    `From: Ann <ann@example.org>\r\nTo: demo@example.test\r\nSubject: ${subject}\r\nMessage-ID: <${subject.replace(/\W/g, '')}@example.org>\r\nContent-Type: text/plain; charset=utf-8\r\n\r\n${body}\r\n`,
  );
