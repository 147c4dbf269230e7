import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import type { Language } from '../../../src/shared/contract/common';
import type { Context } from '../../services/plumbing/context';

export function languageOf(context: Context, request: FastifyRequest): Language {
  const { languages } = context.operator;
  return (new Negotiator(request).language(languages) as Language | undefined) ?? languages[0];
}
