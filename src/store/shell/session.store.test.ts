import { expect, it, vi } from 'vitest';
import { newDisk, problem, sessionOf, startStores, stubServer } from '../../../e2e/support/stores';
import { Toasts } from '../../shared/ui/toasts';
import { deviceKey, personalKey, privateKey } from '../../storage/storage-key';
import { Persistence } from '../cache/persistence';
import { SessionStore } from './session.store';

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
