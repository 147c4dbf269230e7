import { z } from 'zod';
import { UsernameParams } from '../../src/shared/contract/accounts';
import { IdParams, listOf, NoContent } from '../../src/shared/contract/common';
import {
  NewPassword,
  PasswordChange,
  PasswordProof,
  Profile,
  ResetConfirmation,
  ResetRequest,
  Session,
  ListedSession,
  SignIn,
  TokenHash,
} from '../../src/shared/contract/session';
import { confirmPassword } from '../services/people/people';
import { confirmReset, requestResetCode } from '../services/sign-in/password-reset';
import { changePassword, setPasswordAsStaff } from '../services/sign-in/passwords';
import {
  endEveryonesSessions,
  endSession,
  endSessionByHash,
  endSessionsAsStaff,
  listSessions,
  readProfile,
  endOtherSession,
} from '../services/sign-in/sessions';
import { signIn } from '../services/sign-in/sign-in';
import { rowId } from '../utils/ids';
import { CARE, callerOf } from './http/access';
import type { Routes } from './http/api';
import { attemptOf } from './http/attempt';
import { languageOf } from './http/language';

export const signInRoutes: Routes = (api, context) => {
  api.post(
    '/v1/session',
    {
      config: { access: 'public' },
      schema: { summary: 'Sign in', body: SignIn, response: { 200: Session } },
    },
    (request) => signIn(context, attemptOf(context, request), request.ip),
  );

  api.get(
    '/v1/session',
    { config: { access: 'customer' }, schema: { summary: 'Who is signed in', response: { 200: Profile } } },
    (request) => readProfile(context, callerOf(request)),
  );

  api.delete(
    '/v1/session',
    { config: { access: 'customer' }, schema: { summary: 'Sign out', response: { 204: NoContent } } },
    async (request, reply) => {
      const caller = callerOf(request);
      await endSession(context, caller, caller.sessionId);
      return reply.code(204).send();
    },
  );

  api.post(
    '/v1/session/removal',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Sign out later, when only the hash of the token was kept',
        body: z.object({ tokenHash: TokenHash }),
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await endSessionByHash(context, request.body.tokenHash);
      return reply.code(204).send();
    },
  );

  api.post(
    '/v1/password/check',
    {
      config: { access: 'customer', replay: false },
      schema: {
        summary: 'Check the password, to unlock the app',
        body: PasswordProof,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await confirmPassword(context, callerOf(request).personId, request.body.password);
      return reply.code(204).send();
    },
  );

  api.get(
    '/v1/sessions',
    {
      config: { access: 'customer' },
      schema: { summary: 'List signed-in devices', response: { 200: listOf(ListedSession) } },
    },
    async (request) => ({ items: await listSessions(context, callerOf(request)) }),
  );

  api.post(
    '/v1/sessions/:id/removal',
    {
      config: { access: 'customer', replay: false },
      schema: {
        summary: 'Sign a device out',
        params: IdParams,
        body: PasswordProof,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await endOtherSession(context, callerOf(request), rowId(request.params.id), request.body.password);
      return reply.code(204).send();
    },
  );

  api.put(
    '/v1/password',
    {
      config: { access: 'customer', replay: false },
      schema: {
        summary: 'Change the password and end other sessions',
        body: PasswordChange,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await changePassword(context, callerOf(request), request.body);
      return reply.code(204).send();
    },
  );

  api.post(
    '/v1/password-resets',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mail a one-time code, if the account exists',
        body: ResetRequest,
        response: { 202: NoContent },
      },
    },
    async (request, reply) => {
      await requestResetCode(context, request.body.username, languageOf(context, request), request.ip);
      return reply.code(202).send();
    },
  );

  api.post(
    '/v1/password-resets/confirmation',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Set a password with a code, and sign in',
        body: ResetConfirmation,
        response: { 200: Session },
      },
    },
    (request) => confirmReset(context, attemptOf(context, request), request.ip),
  );

  api.put(
    '/admin/v1/customers/:username/password',
    {
      config: { access: { admin: ['customers'] }, replay: false },
      schema: {
        summary: "Set a customer's password and end their sessions",
        params: UsernameParams,
        body: z.object({ password: NewPassword }),
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await setPasswordAsStaff(context, request.params.username, request.body.password);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/admin/v1/customers/:username/sessions',
    {
      config: { access: CARE, reason: 'required' },
      schema: {
        summary: 'Sign a customer out of every device',
        params: UsernameParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await endSessionsAsStaff(context, request.params.username);
      return reply.code(204).send();
    },
  );

  api.post(
    '/admin/v1/sessions/removal',
    {
      config: { access: { admin: ['customers'] } },
      schema: {
        summary: 'Sign every customer out of every device',
        body: z.object({ everyone: z.literal(true) }),
        response: { 200: z.object({ ended: z.int() }) },
      },
    },
    () => endEveryonesSessions(context),
  );
};
