import { IdParams, NoContent, PageQuery } from '../../src/shared/contract/common';
import {
  ChoiceParams,
  Inbox,
  InboxItem,
  NotificationChoice,
  NotificationChoices,
  ReadMarks,
} from '../../src/shared/contract/notifications';
import { choose, listChoices } from '../services/notifications/choices';
import { listInbox, markInboxRead, readInboxItem } from '../services/notifications/inbox';
import { rowId } from '../utils/ids';
import { callerOf } from './http/access';
import type { Routes } from './http/api';
import { languageOf } from './http/language';

export const notificationsRoutes: Routes = (api, context) => {
  api.get(
    '/v1/notifications',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'List my notifications, newest first',
        querystring: PageQuery,
        response: { 200: Inbox },
      },
    },
    (request) => listInbox(context, callerOf(request).personId, request.query, languageOf(context, request)),
  );

  api.get(
    '/v1/notifications/:id',
    {
      config: { access: 'customer' },
      schema: { summary: 'Read one of my notifications', params: IdParams, response: { 200: InboxItem } },
    },
    (request) =>
      readInboxItem(
        context,
        callerOf(request).personId,
        rowId(request.params.id),
        languageOf(context, request),
      ),
  );

  api.post(
    '/v1/notifications/read',
    {
      config: { access: 'customer', replay: false },
      schema: { summary: 'Mark notifications as read', body: ReadMarks, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await markInboxRead(context, callerOf(request).personId, request.body);
      return reply.code(204).send();
    },
  );

  api.get(
    '/v1/notification-choices',
    {
      config: { access: 'customer' },
      schema: {
        summary: 'List what I am told of by push and e-mail',
        response: { 200: NotificationChoices },
      },
    },
    (request) => listChoices(context, callerOf(request).personId),
  );

  api.patch(
    '/v1/notification-choices/:subject',
    {
      config: { access: 'customer', replay: false },
      schema: {
        summary: 'Turn push or e-mail on or off for a subject other than security',
        params: ChoiceParams,
        body: NotificationChoice,
        response: { 200: NotificationChoices },
      },
    },
    (request) => choose(context, callerOf(request).personId, request.params.subject, request.body),
  );
};
