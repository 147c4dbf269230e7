import type { FastifyReply, FastifyRequest, RouteOptions } from 'fastify';

type Finish = (status: number, body: string | null) => Promise<void>;

/** Adds a step before the handler, which may leave a second step to run before the reply goes out. */
export function around(
  route: RouteOptions,
  begin: (request: FastifyRequest, reply: FastifyReply) => Promise<Finish | undefined>,
): void {
  const finishes = new WeakMap<FastifyRequest, Finish>();
  const before = async (request: FastifyRequest, reply: FastifyReply): Promise<void> => {
    const finish = await begin(request, reply);
    if (finish) finishes.set(request, finish);
  };
  const onSend = async (request: FastifyRequest, reply: FastifyReply, payload: unknown): Promise<unknown> => {
    // The write itself is done, so a failure to note it must not turn its reply into an error.
    await finishes
      .get(request)?.(reply.statusCode, typeof payload === 'string' ? payload : null)
      .catch((err: unknown) => request.log.error({ err }, 'could not record the outcome of a write'));
    return payload;
  };
  route.preHandler = [route.preHandler ?? [], before].flat();
  route.onSend = [route.onSend ?? [], onSend].flat();
}
