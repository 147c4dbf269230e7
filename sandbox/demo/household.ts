import type { List } from '../../src/shared/contract/common';
import type { Household } from '../../src/shared/contract/household';
import type { Session } from '../../src/shared/contract/session';
import type { Connection } from '../../src/shared/contract/services';
import { callAs, signInAs } from './as-customer';
import { DEMO_MEMBER, DEMO_PASSWORD } from './people';
import type { Seed } from './seed';

/** Someone who was removed, or an owner whose password was changed, stays as the visitor left them. */
export const seedHousehold: Seed = async ({ admin, url, relay }) => {
  const { email, name, owner } = DEMO_MEMBER;
  const isKnown = await admin.post(`/customers/${email}/export`).then(
    () => true,
    () => false,
  );
  const call = isKnown ? undefined : await signInAs(url, owner, DEMO_PASSWORD).catch(() => undefined);
  if (!call) return;
  const { items } = await call<List<Connection>>('GET', '/connections');
  const connectionId = items.find(({ kind }) => kind === 'mobile')?.id;
  await call<Household>('POST', '/household/invitations', {
    email,
    role: 'member',
    connectionId,
    password: DEMO_PASSWORD,
  });
  await call('DELETE', '/session');

  const code = /\/join#(\S+)/.exec(
    relay.received.findLast(({ to }) => to?.[0]?.address === email)?.text ?? '',
  )?.[1];
  const session = await callAs(url)<Session>('POST', '/invitations/sign-up', {
    code,
    name,
    newPassword: DEMO_PASSWORD,
  });
  await callAs(url, session.accessToken)('DELETE', '/session');
};
