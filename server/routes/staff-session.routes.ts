import cookies from '@fastify/cookie';
import type { FastifyReply } from 'fastify';
import { AdminScope } from '../../src/shared/contract/admin';
import { NoContent } from '../../src/shared/contract/common';
import { PasswordChange } from '../../src/shared/contract/session';
import {
  InvitationAcceptance,
  InvitationProof,
  InvitationSetup,
  StaffProfile,
  StaffSession,
  StaffSignIn,
} from '../../src/shared/contract/staff';
import {
  acceptInvitation,
  beginInvitation,
  changeStaffPassword,
  readStaffProfile,
  signInStaff,
  signOutStaff,
} from '../services/staff/staff-sessions';
import { bearerToken, staffOf, type Access } from './http/access';
import type { Routes } from './http/api';
import { STAFF_COOKIE, staffCookieOptions } from './http/staff-cookie';

const access: Access = { admin: AdminScope.options };

export const staffSessionRoutes: Routes = async (api, context) => {
  await api.register(cookies);

  function remembered(reply: FastifyReply, session: StaffSession): StaffSession {
    reply.code(201).setCookie(STAFF_COOKIE, session.accessToken, staffCookieOptions(context));
    return session;
  }

  api.post(
    '/admin/v1/sign-in',
    {
      config: { access: 'public' },
      schema: { summary: 'Sign in as a member of staff', body: StaffSignIn, response: { 201: StaffSession } },
    },
    async (request, reply) => remembered(reply, await signInStaff(context, request.body, request.ip)),
  );

  api.post(
    '/admin/v1/sign-in/setup',
    {
      config: { access: 'public' },
      schema: {
        summary: "Open an invitation, and get the authenticator app's key",
        body: InvitationProof,
        response: { 200: InvitationSetup },
      },
    },
    (request) => beginInvitation(context, request.body.token),
  );

  api.post(
    '/admin/v1/sign-in/acceptance',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Accept an invitation with a password and a first code, and sign in',
        body: InvitationAcceptance,
        response: { 201: StaffSession },
      },
    },
    async (request, reply) => remembered(reply, await acceptInvitation(context, request.body)),
  );

  api.get(
    '/admin/v1/me',
    {
      config: { access, audit: false },
      schema: { summary: 'Who is signed in; 404 for a token', response: { 200: StaffProfile } },
    },
    (request) => readStaffProfile(context, staffOf(request)),
  );

  api.put(
    '/admin/v1/me/password',
    {
      config: { access, replay: false },
      schema: {
        summary: 'Change your password, and end your other sessions',
        body: PasswordChange,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      const asker = { staff: staffOf(request), token: bearerToken(request) ?? '', address: request.ip };
      await changeStaffPassword(context, asker, request.body);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/admin/v1/me/session',
    { config: { access }, schema: { summary: 'Sign out', response: { 204: NoContent } } },
    async (request, reply) => {
      await signOutStaff(context, bearerToken(request) ?? '');
      return reply.code(204).clearCookie(STAFF_COOKIE, staffCookieOptions(context)).send();
    },
  );
};
