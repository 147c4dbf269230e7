import { NoContent } from '../../src/shared/contract/common';
import {
  PushRegistration,
  SessionPushToken,
  WebPushKey,
  WebPushSubscription,
} from '../../src/shared/contract/push';
import { bindPushToken, registerPushToken } from '../services/push/push-tokens';
import { readWebPushKey, subscribeBrowser, unsubscribeBrowser } from '../services/push/web-push';
import { callerOf } from './http/access';
import type { Routes } from './http/api';

export const pushRoutes: Routes = (api, context) => {
  api.put(
    '/v1/devices',
    {
      config: { access: 'public' },
      schema: { summary: "Set a push token's topics", body: PushRegistration, response: { 204: NoContent } },
    },
    async (request, reply) => {
      await registerPushToken(context, request.body, request.ip);
      return reply.code(204).send();
    },
  );

  api.put(
    '/v1/session/push-token',
    {
      config: { access: 'customer', replay: false },
      schema: {
        summary: 'Push my notifications to this FCM token while this session lives',
        body: SessionPushToken,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await bindPushToken(context, callerOf(request).sessionId, request.body.token);
      return reply.code(204).send();
    },
  );

  api.get(
    '/v1/web-push-key',
    {
      config: { access: 'public' },
      schema: { summary: 'The key with which a browser subscribes to push', response: { 200: WebPushKey } },
    },
    () => readWebPushKey(context),
  );

  api.put(
    '/v1/session/web-push',
    {
      config: { access: 'customer', replay: false },
      schema: {
        summary: 'Push my notifications to this browser while this session lives',
        body: WebPushSubscription,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await subscribeBrowser(context, callerOf(request).sessionId, request.body);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/v1/session/web-push',
    {
      config: { access: 'customer', replay: false },
      schema: { summary: 'Stop pushing to this browser', response: { 204: NoContent } },
    },
    async (request, reply) => {
      await unsubscribeBrowser(context, callerOf(request).sessionId);
      return reply.code(204).send();
    },
  );
};
