import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Feature } from '../../../src/shared/contract/operator';
import type { Context } from '../../services/plumbing/context';

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** One feature's routes. Each gets a Fastify scope of its own, so its parsers and hooks stay with it. */
export type Routes = (api: Api, context: Context) => void | Promise<void>;

/** Routes that exist only for an operator who offers the feature. */
export function ifOffered(feature: Feature, routes: Routes): Routes {
  return (api, context) => (context.operator.features[feature] ? routes(api, context) : undefined);
}
