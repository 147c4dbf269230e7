import { createHash } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { deferred, newDisk, problem, sessionOf, startStores, stubServer } from '../../../e2e/support/stores';
import { ApiClient } from '../../services/api/api-client';
import { DeviceStorage } from '../../storage/device-storage';
import { Toasts } from '../../shared/ui/toasts';
import { deviceKey, personalKey, privateKey } from '../../storage/storage-key';
import { Persistence } from '../cache/persistence';
import { SessionStore } from './session.store';
import { SignOuts } from './sign-outs';

async function start(disk = newDisk()) {
  const { get } = startStores(disk);
  const session = get(SessionStore);
  await session.restore();
  const draft = get(Persistence).value(privateKey<string>('draft'), '');
  const hotspot = get(Persistence).value(personalKey<string>('hotspot'), '');
  const stars = get(Persistence).value(deviceKey<number[]>('stars'), []);
  const saved = () => Promise.all([draft.load(), hotspot.load(), stars.load()]);
  return { get, disk, session, draft, hotspot, stars, saved };
}

async function startAsAnna(expiresAt?: string) {
  const server = stubServer();
  const app = await start();
  await app.hotspot.set('anna@net');
  await app.session.begin(sessionOf('anna', expiresAt));
  await Promise.all([app.draft.set('Dear all'), app.stars.set([7])]);
  return { ...app, server };
}

it('wipes private data at sign-out, offline and with the feature never loaded, and keeps favourites', async () => {
  const { disk } = await startAsAnna();
  const session = startStores(disk).get(SessionStore);
  await session.restore();
  expect(session.userId()).toBe('anna');
  await session.signOut();
  expect([...disk.secure.values.keys()]).toEqual([]);
  expect(await (await start(disk)).saved()).toEqual(['', '', [7]]);
});

it('ends the session on the server once a sign-out made offline can reach it', async () => {
  const { disk, server } = await startAsAnna();
  const { get, wakeUps } = startStores(disk);
  const session = get(SessionStore);
  await session.restore();
  await session.signOut();
  server.mockClear().mockResolvedValue(new Response(null, { status: 204 }));
  await vi.waitFor(() => {
    wakeUps.next();
    expect(server).toHaveBeenCalledOnce();
  });
  const [[url, { method, headers }]] = server.mock.calls as [[string, RequestInit]];
  expect([method, url, new Headers(headers).get('authorization')]).toEqual([
    'DELETE',
    'http://127.0.0.1/v1/session',
    'Bearer token of anna',
  ]);
});

it('hides private data while the session is expired, until the same customer is back', async () => {
  const { server, session, draft, saved } = await startAsAnna();
  server.mockResolvedValueOnce(problem(401, 'session-ended'));
  await session.renew();
  expect(session.signedIn()).toBe(false);
  expect(draft.value()).toBe('');
  // A form that is being torn down must not empty the draft.
  expect(await draft.clear()).toBe(false);

  await session.begin(sessionOf('anna'));
  expect(await saved()).toEqual(['Dear all', 'anna@net', [7]]);
});

it('wipes private data when another customer signs in', async () => {
  const { server, session, saved, disk } = await startAsAnna();
  server.mockResolvedValueOnce(problem(401, 'session-ended'));
  await session.renew();
  await session.begin(sessionOf('ben'));
  expect(await saved()).toEqual(['', '', [7]]);
  expect([...disk.secure.values.values()].join()).not.toContain('anna');
});

it('believes the server over the clock about expiry, and the clock when offline', async () => {
  const { server, disk } = await startAsAnna();
  const runOut = () =>
    disk.secure.values.set(
      'session',
      JSON.stringify({ version: 1, value: sessionOf('anna', '2001-01-01T00:00:00Z') }),
    );
  runOut();
  server.mockResolvedValueOnce(Response.json({ ...sessionOf('anna'), name: 'Anna', username: 'anna' }));
  expect((await start(disk)).session.customer()?.name).toBe('Anna');
  expect(disk.secure.values.get('session')).toContain('2999');
  runOut();
  expect((await start(disk)).session.signedIn()).toBe(false);
});

it('does not trust a keychain that outlived the app', async () => {
  const { disk } = await startAsAnna();
  disk.preferences.values.clear();
  expect((await start(disk)).session.signedIn()).toBe(false);
  expect(disk.secure.values.size).toBe(0);
});

it('applies early changes on top of the saved value', async () => {
  const { stars } = await start((await startAsAnna()).disk);
  await Promise.all([8, 9].map((id) => stars.update((all) => [...all, id])));
  expect(stars.value()).toEqual([7, 8, 9]);
});

it('tells the customer when a value could not be saved, and still shows it', async () => {
  const { get, disk, stars } = await startAsAnna();
  const shown = vi.spyOn(get(Toasts), 'show').mockReturnValue();
  disk.preferences.set = () => Promise.reject(new Error('No space'));
  expect(await stars.set([7, 8])).toBe(false);
  expect(shown).toHaveBeenCalledWith('shell.saveFailed');
  expect(stars.value()).toEqual([7, 8]);
});

it('tells the server of an offline sign-out after a restart, by the hash of the token', async () => {
  const server = stubServer();
  const disk = newDisk();
  const { session } = await start(disk);
  await session.begin(sessionOf('anna'));
  await session.signOut();
  expect(JSON.stringify([...disk.preferences.values, ...disk.secure.values])).not.toContain('token of anna');

  server.mockClear().mockImplementation(async () => new Response(null, { status: 204 }));
  for (let starts = 0; starts < 2; starts++) await startStores(disk).get(SignOuts).catchUp();
  const tokenHash = createHash('sha256').update('token of anna').digest('base64url');
  expect(server.mock.calls.map(([, { body }]) => body)).toEqual([JSON.stringify({ tokenHash })]);
});

describe('a person with several accounts', () => {
  const [own, parents] = [
    { id: 'anna', name: 'Anna', role: 'owner', state: 'active' },
    { id: '7', name: 'Parents', role: 'manager', state: 'active' },
  ];
  const NOTE = privateKey<string>('note');

  let server;

  async function inParentsAccount() {
    server = stubServer();
    const stores = startStores();
    const [session, storage] = [stores.get(SessionStore), stores.get(DeviceStorage)];
    await session.restore();
    await session.begin({ ...sessionOf('anna'), accounts: [own, parents] });
    await storage.write(NOTE, 'her own');
    await session.openAccount(parents.id);
    expect(await storage.read(NOTE)).toBeUndefined();
    await storage.write(NOTE, 'of the parents');
    const saved = () => [...stores.disk.secure.values.values()].join();
    const answerProfile = (accounts) =>
      server.mockImplementation(async (url) =>
        url.endsWith('/session')
          ? Response.json({ ...sessionOf('anna'), name: 'Anna', accounts })
          : problem(403, 'not-a-member'),
      );
    return { ...stores, session, storage, saved, answerProfile };
  }

  it('sees nothing of the last account, also from a late reply, and finds each again after a restart', async () => {
    const { get, session, storage, disk } = await inParentsAccount();
    const late = deferred<Response>();
    server.mockReturnValueOnce(late.promise);
    const request = get(ApiClient).get('/bills');
    expect(server.mock.lastCall[1].headers.get('telecare-account')).toBe(parents.id);
    await session.openAccount(own.id);
    late.resolve(Response.json({ items: ['a bill of the parents'] }));
    await expect(request).rejects.toMatchObject({ failure: { kind: 'signed-out' } });
    expect(await storage.read(NOTE)).toBe('her own');

    await session.openAccount(parents.id);
    const restarted = startStores(disk);
    await restarted.get(SessionStore).restore();
    expect(await restarted.get(DeviceStorage).read(NOTE)).toBe('of the parents');
  });

  it.each([
    ['removed', [own], own.id],
    ['made a member', [own, { ...parents, role: 'member' }], parents.id],
  ])('loses what was saved from an account on being %s', async (_what, accounts, openId) => {
    const { get, session, saved, answerProfile } = await inParentsAccount();
    const told = vi.fn();
    session.accessChanged.subscribe(told);
    answerProfile(accounts);
    await expect(get(ApiClient).get('/bills')).rejects.toThrow();
    await vi.waitFor(() => expect(saved()).not.toContain('of the parents'));
    expect([session.account().id, told.mock.calls.length]).toEqual([openId, 1]);
    expect(saved()).toContain('her own');
  });

  it('loses everything on being removed from the last one', async () => {
    const { session, saved } = await inParentsAccount();
    server.mockImplementation(async () => problem(401, 'not-a-member'));
    await session.renew();
    await vi.waitFor(() => expect(saved()).toBe(''));
    expect(session.signedIn()).toBe(false);
  });
});
