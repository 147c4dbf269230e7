import { escapeUTF8 } from 'entities';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { readUnsubscribeKey, unsubscribe } from '../services/notifications/choices';
import { NOTIFICATION_TEXTS } from '../utils/texts/notification.texts';
import type { Text } from '../utils/texts/text';
import type { Routes } from './http/api';
import { languageOf } from './http/language';

const KeyQuery = z.object({ key: z.string().max(200) });

const STYLE =
  ':root{color-scheme:light dark;font:1.05rem/1.5 system-ui,sans-serif}main{max-width:30rem;margin:15vh auto;padding:0 1.25rem}' +
  'h1{font-size:1.5rem;line-height:1.25}button{font:inherit;font-weight:600;min-height:3rem;padding:0 1.5rem}';

/** RFC 8058: a mail program posts to the link. A scanner that only fetches it must change nothing. */
export const unsubscribeRoutes: Routes = (api, context) => {
  // The body is a form in either encoding, and says nothing that the link does not.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  function sendPage(reply: FastifyReply, heading: Text, button?: Text): FastifyReply {
    const language = languageOf(context, reply.request);
    const say = (text: Text): string => escapeUTF8(text[language]);
    const operator = escapeUTF8(context.operator.name);
    return reply
      .type('text/html; charset=utf-8')
      .header(
        'content-security-policy',
        "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
      )
      .send(
        `<!doctype html><html lang="${language}"><meta name="viewport" content="width=device-width">` +
          `<title>${operator}</title><style>${STYLE}</style><main><p>${operator}</p><h1>${say(heading)}</h1>` +
          (button ? `<form method="post"><button>${say(button)}</button></form>` : '') +
          `<p>${say(NOTIFICATION_TEXTS.changeInSettings)}</p></main></html>`,
      );
  }

  api.get(
    '/v1/unsubscribe',
    {
      config: { access: 'public' },
      schema: { summary: "The page behind an e-mail's unsubscribe link", querystring: KeyQuery },
    },
    async ({ query }, reply) => {
      const { subject } = await readUnsubscribeKey(context, query.key);
      return sendPage(
        reply,
        NOTIFICATION_TEXTS.unsubscribeQuestion(subject),
        NOTIFICATION_TEXTS.unsubscribeButton,
      );
    },
  );

  api.post(
    '/v1/unsubscribe',
    {
      config: { access: 'public' },
      schema: { summary: 'Stop e-mail on one subject, in one click', querystring: KeyQuery },
    },
    async ({ query }, reply) =>
      sendPage(reply, NOTIFICATION_TEXTS.unsubscribed(await unsubscribe(context, query.key))),
  );
};
