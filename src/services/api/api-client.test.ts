import { afterEach, describe, expect, it, vi } from 'vitest';
import { deferred, problem, startStores, stubServer } from '../../../e2e/support/stores';
import { ApiClient } from './api-client';

function setUp() {
  const server = stubServer();
  const api = startStores().get(ApiClient);
  const onRefused = vi.fn();
  api.setAccount({ token: 'account', id: '1', onRefused });
  const sent = (name) => server.mock.calls.map(([, init]) => new Headers(init.headers).get(name));
  return { server, api, onRefused, sent };
}

const kindOf = (request) =>
  request.then(
    () => 'no failure',
    (error) => error.failure.kind,
  );
const page = (status) =>
  new Response('<html>Log in</html>', { status, headers: { 'content-type': 'text/html' } });

afterEach(() => vi.useRealTimers());

describe('failures', () => {
  it.each([
    ['portal', page(200)],
    ['portal', page(511)],
    ['portal', page(401)],
    ['portal', new Response('')],
    ['server', page(502)],
    ['server', problem(503, 'provider-down')],
    ['refused', problem(422, 'invalid')],
  ])('are classified: %s (%#)', async (kind, response) => {
    const { server, api, onRefused } = setUp();
    server.mockResolvedValue(response);
    expect(await kindOf(api.get('/bills'))).toBe(kind);
    expect(onRefused).not.toHaveBeenCalled();
  });

  it('include a lost connection, and a portal in place of a file', async () => {
    const { server, api } = setUp();
    expect(await kindOf(api.get('/bills'))).toBe('offline');
    server.mockResolvedValue(page(200));
    expect(await kindOf(api.getFile('/file'))).toBe('portal');
  });

  it('wait for a slow body, and give up on one that hangs', async () => {
    vi.useFakeTimers();
    const { server, api } = setUp();
    let body;
    server.mockImplementation(async (_url, { signal }) => {
      signal.addEventListener('abort', () => body.error(signal.reason));
      return new Response(new ReadableStream({ start: (controller) => void (body = controller) }));
    });
    const outcome = vi.fn();
    void kindOf(api.get('/shops')).then(outcome);
    for (const part of ['[1', ',2', ',3']) {
      await vi.advanceTimersByTimeAsync(9000);
      body.enqueue(new TextEncoder().encode(part));
    }
    await vi.advanceTimersByTimeAsync(9000);
    expect(outcome).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1000);
    expect(outcome).toHaveBeenCalledWith('timeout');
  });
});

describe('tokens', () => {
  it('go only where they are asked for, with the language and the query', async () => {
    const { server, api, sent } = setUp();
    server.mockImplementation(async () => Response.json({}));
    await api.get('/a', { query: { q: 'a&b', cursor: undefined } });
    await api.get('/b', { auth: 'none' });
    await api.get('/c', { auth: { bearer: 'mailbox' } });
    api.setAccount(undefined);
    await api.get('/d', { auth: 'optional' });
    expect(await kindOf(api.get('/e'))).toBe('signed-out');

    expect(sent('authorization')).toEqual(['Bearer account', null, 'Bearer mailbox', null]);
    expect(sent('accept-language')[0]).toBe('de');
    expect(server.mock.calls[0][0]).toBe('http://127.0.0.1/v1/a?q=a%26b');
  });

  it('end the session only when it is the account token that was rejected', async () => {
    const { server, api, onRefused } = setUp();
    server.mockResolvedValueOnce(problem(401, 'mail-session-ended'));
    expect(await kindOf(api.get('/mail/messages', { auth: { bearer: 'mailbox' } }))).toBe('refused');
    server.mockResolvedValueOnce(problem(401, 'wrong-mail-credentials'));
    expect(await kindOf(api.post('/mail/session', {}))).toBe('refused');
    expect(onRefused).not.toHaveBeenCalled();

    server.mockResolvedValueOnce(problem(401, 'session-ended'));
    expect(await kindOf(api.get('/bills'))).toBe('signed-out');
    expect(onRefused).toHaveBeenCalledOnce();
  });

  it.each([Response.json({ secret: 1 }), problem(401, 'session-ended')])(
    'discard a reply that arrives for an earlier customer (%#)',
    async (response) => {
      const { server, api, onRefused } = setUp();
      const reply = deferred<Response>();
      server.mockReturnValue(reply.promise);
      const late = kindOf(api.get('/bills'));
      api.setAccount({ token: 'another', id: '2', onRefused });
      reply.resolve(response);
      expect(await late).toBe('signed-out');
      expect(onRefused).not.toHaveBeenCalled();
    },
  );
});

it('repeats an idempotency key only for the same POST that had no answer', async () => {
  const { server, api, sent } = setUp();
  await kindOf(api.post('/posts', { body: 'a' }));
  await kindOf(api.post('/posts', { body: 'b' }));
  server.mockImplementation(async () => new Response(null, { status: 204 }));
  await api.post('/posts', { body: 'b' });
  await api.post('/posts', { body: 'b' });

  const [other, unanswered, retry, next] = sent('idempotency-key');
  expect(retry).toBe(unanswered);
  expect(new Set([other, unanswered, next]).size).toBe(3);
});
