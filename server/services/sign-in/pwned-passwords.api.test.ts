import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, expect, test } from 'vitest';
import { useTestServer } from '../../testing/test-server';
import { runChecks } from '../operations/doctor';
import { sendResetCode } from './password-reset';

const [LEAKED, PADDING] = ['a phrase that got out', 'a phrase like the padding'];
const sha1 = (text) => createHash('sha1').update(text).digest('hex').toUpperCase();
const requests = [];
let fault;

// As the range API documents it: the rest of each hash and its count, and a count of 0 for padding.
const service = createServer(({ url, headers }, response) => {
  requests.push({ url, padded: headers['add-padding'] });
  if (fault) return fault(response);
  const prefix = /^\/range\/([\dA-F]{5})$/i.exec(url)?.[1].toUpperCase();
  if (!prefix || !headers['user-agent']) return response.writeHead(prefix ? 403 : 400).end();
  const known = [`${prefix}${'0'.repeat(35)}:3`, `${sha1(LEAKED)}:12`, `${sha1(PADDING)}:0`];
  response.end(
    known
      .filter((line) => line.startsWith(prefix))
      .map((line) => line.slice(5))
      .join('\r\n'),
  );
}).listen(0, '127.0.0.1');
await once(service, 'listening');
afterAll(() => service.close());

const server = useTestServer({
  settings: { PWNED_PASSWORDS_URL: `http://127.0.0.1:${service.address().port}/` },
});
const change = ({ token, password }, newPassword) =>
  server.call('PUT', '/v1/password', { token, body: { currentPassword: password, newPassword } });
const doctorSays = async () =>
  (await runChecks(server.context)).find(({ name }) => name === 'PWNED_PASSWORDS_URL').result;

test('a leaked password is refused however it is set, and only five digits of its hash leave', async () => {
  const customer = await server.addCustomer();
  const { username } = customer;
  const reset = (code) =>
    server.call('POST', '/v1/password-resets/confirmation', {
      body: { username, code, newPassword: LEAKED },
    });
  expect((await reset('00000000')).body.code).toBe('wrong-code');
  expect((await change(customer, LEAKED)).body.errors).toMatchObject([
    { field: 'newPassword', code: 'leaked-password' },
  ]);
  expect(requests).toEqual([{ url: `/range/${sha1(LEAKED).slice(0, 5)}`, padded: 'true' }]);

  await sendResetCode.run(server.context, { username, language: 'en' });
  expect((await reset(server.sandbox.relay.received.at(-1).text.match(/\d{8}/)[0])).body.code).toBe(
    'leaked-password',
  );
  await expect(server.admin.put(`/customers/${username}/password`, { password: LEAKED })).rejects.toThrow(
    /data leak/,
  );
  expect((await change(customer, PADDING)).status).toBe(204);
  expect(await doctorSays()).toBe('ok');
});

test.for([
  ['fails', (response) => response.writeHead(503).end()],
  ['is some other site', (response) => response.end('<html>')],
])('while the service %s, passwords can be changed, and staff are told', async ([, answer]) => {
  fault = answer;
  server.logs.length = 0;
  expect((await change(await server.addCustomer(), LEAKED)).status).toBe(204);
  expect(server.logs.join()).toContain('was not checked');
  expect(await doctorSays()).toBe('failed');
});
