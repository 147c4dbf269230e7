import { IdParams, listOf, NoContent } from '../../src/shared/contract/common';
import { FaqList, FaqScore, FaqVote } from '../../src/shared/contract/faqs';
import { TallyQuery } from '../../src/shared/contract/searches';
import { listFaqs, listFaqScores, voteOnFaq } from '../services/faqs/faqs';
import type { Routes } from './http/api';
import { sendPublic } from './http/send-encoded';

export const faqsRoutes: Routes = (api, context) => {
  api.get(
    '/v1/faqs',
    {
      config: { access: 'public' },
      schema: { summary: 'List the FAQs in every language', response: { 200: FaqList } },
    },
    (_request, reply) => sendPublic(context, reply, { content: 'faqs' }, () => listFaqs(context)),
  );

  api.post(
    '/v1/faqs/:id/votes',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Say whether an answer helped',
        params: IdParams,
        body: FaqVote,
        response: { 204: NoContent },
      },
    },
    async (request, reply) => {
      await voteOnFaq(context, request.params.id, request.body, request.ip);
      return reply.code(204).send();
    },
  );

  api.get(
    '/admin/v1/faq-scores',
    {
      config: { access: { admin: ['content'] } },
      schema: {
        summary: 'Count the votes on FAQs, least helpful first',
        querystring: TallyQuery,
        response: { 200: listOf(FaqScore) },
      },
    },
    (request) => listFaqScores(context, request.query),
  );
};
