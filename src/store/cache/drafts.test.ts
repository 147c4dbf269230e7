import '@angular/compiler';
import { signal } from '@angular/core';
import { FormControl, FormGroup } from '@angular/forms';
import { beforeEach, expect, it, vi } from 'vitest';
import { problem, sessionOf, startStores, stubServer } from '../../../e2e/support/stores';
import { SessionStore } from '../shell/session.store';
import { Drafts } from './drafts';

let server;
beforeEach(() => void (server = stubServer()));

async function openForm(disk?, customer = 'anna') {
  const stores = startStores(disk);
  const session = stores.get(SessionStore);
  await session.begin(sessionOf(customer));
  const form = new FormGroup({ line: new FormControl(''), text: new FormControl('') });
  const line = signal('first');
  const kept = stores.run(() =>
    stores.get(Drafts).keep(
      form,
      () => 'fault',
      () => ({ line: line(), text: '' }),
    ),
  );
  await vi.waitFor(() => expect(form.value.line).not.toBe(''));
  const isSaved = () => stores.disk.secure.values.has('private.form-draft/fault');
  async function type(value) {
    form.markAsDirty();
    form.setValue(value);
    await vi.waitFor(() => expect(isSaved()).toBe(true));
  }
  return { ...stores, session, form, line, kept, type, isSaved };
}

const TYPED = { line: 'second', text: 'No dial tone' };

it('brings back the whole form after an ended session and after a restart, to its writer only', async () => {
  const { session, form, type, disk } = await openForm();
  await type(TYPED);
  server.mockImplementationOnce(async () => problem(401, 'session-ended'));
  await session.renew();
  await vi.waitFor(() => expect(form.value).toEqual({ line: 'first', text: '' }));
  await session.begin(sessionOf('anna'));
  await vi.waitFor(() => expect(form.value).toEqual(TYPED));

  const restarted = await openForm(disk);
  await vi.waitFor(() => expect(restarted.form.value).toEqual(TYPED));
  const other = await openForm(disk, 'ben');
  expect(other.isSaved()).toBe(false);
  expect(other.form.value.text).toBe('');
});

it('takes late starting values only until something is typed, and again once discarded', async () => {
  const { form, line, type, kept, isSaved } = await openForm();
  line.set('loaded');
  await vi.waitFor(() => expect(form.value.line).toBe('loaded'));
  expect(isSaved()).toBe(false);

  await type(TYPED);
  line.set('loaded again');
  await new Promise((resolve) => setTimeout(resolve));
  expect(form.value).toEqual(TYPED);
  await kept.discard();
  expect(form.value).toEqual({ line: 'loaded again', text: '' });
  expect(isSaved()).toBe(false);
});
