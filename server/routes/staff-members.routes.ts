import { IdParams, listOf, NoContent } from '../../src/shared/contract/common';
import {
  Colleague,
  NewStaffMember,
  StaffInvitation,
  StaffMember,
  StaffMemberChange,
} from '../../src/shared/contract/staff';
import {
  changeRole,
  inviteAgain,
  inviteMember,
  listColleagues,
  listMembers,
  readMember,
  removeMember,
} from '../services/staff/members';
import { rowId } from '../utils/ids';
import { staffOf, type Access } from './http/access';
import type { Routes } from './http/api';

const access: Access = { admin: ['system'] };

export const staffMembersRoutes: Routes = (api, context) => {
  api.get(
    '/admin/v1/staff',
    {
      config: { access, audit: false },
      schema: { summary: 'List staff, those removed included', response: { 200: listOf(StaffMember) } },
    },
    async () => ({ items: await listMembers(context) }),
  );

  api.get(
    '/admin/v1/colleagues',
    {
      config: { access: { admin: ['support'] }, audit: false },
      schema: { summary: 'List who can be given a conversation', response: { 200: listOf(Colleague) } },
    },
    async () => ({ items: await listColleagues(context) }),
  );

  api.post(
    '/admin/v1/staff',
    {
      config: { access, replay: false },
      schema: {
        summary: "Invite a member of staff; needs the role's scopes as well",
        body: NewStaffMember,
        response: { 201: StaffInvitation },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await inviteMember(context, staffOf(request), request.body)),
  );

  api.get(
    '/admin/v1/staff/:id',
    {
      config: { access, audit: false },
      schema: { summary: 'A member of staff', params: IdParams, response: { 200: StaffMember } },
    },
    (request) => readMember(context, rowId(request.params.id)),
  );

  api.patch(
    '/admin/v1/staff/:id',
    {
      config: { access },
      schema: {
        summary: 'Give a member of staff another role, which holds from their next request',
        params: IdParams,
        body: StaffMemberChange,
        response: { 200: StaffMember },
      },
    },
    (request) => changeRole(context, staffOf(request), rowId(request.params.id), request.body),
  );

  api.post(
    '/admin/v1/staff/:id/invitation',
    {
      config: { access, replay: false },
      schema: {
        summary: 'Invite again, which ends their password, second step and sessions',
        params: IdParams,
        response: { 200: StaffInvitation },
      },
    },
    (request) => inviteAgain(context, staffOf(request), rowId(request.params.id)),
  );

  api.delete(
    '/admin/v1/staff/:id',
    {
      config: { access },
      schema: {
        summary: 'Remove a member of staff, and end their sessions',
        params: IdParams,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await removeMember(context, staffOf(request), rowId(request.params.id));
      return reply.code(204).send();
    },
  );
};
