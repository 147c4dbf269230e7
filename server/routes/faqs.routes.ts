import { listOf } from '../../src/shared/contract/common';
import { FaqItem } from '../../src/shared/contract/faqs';
import { listFaqs } from '../services/faqs/faqs';
import type { Routes } from './http/api';
import { sendPublic } from './http/send-encoded';

export const faqsRoutes: Routes = (api, context) => {
  api.get(
    '/v1/faqs',
    {
      config: { access: 'public' },
      schema: { summary: 'List the FAQs in every language', response: { 200: listOf(FaqItem) } },
    },
    (_request, reply) => sendPublic(context, reply, { content: 'faqs' }, () => listFaqs(context)),
  );
};
