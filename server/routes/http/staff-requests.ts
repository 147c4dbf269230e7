import type { FastifyRequest, preSerializationHookHandler, RouteOptions } from 'fastify';
import { z } from 'zod';
import { text } from '../../../src/shared/contract/common';
import { LIMITS } from '../../../src/shared/limits';
import type { Context } from '../../services/plumbing/context';
import { recheckPublicContent } from '../../services/plumbing/public-content';
import { auditRequest } from '../../services/staff/audit-log';
import { editedMeanwhile, holdRecord } from '../../services/staff/edit-claims';
import { Refusal } from '../../utils/refusal';
import { STAFF_TEXTS } from '../../utils/texts/staff.texts';
import { sha256 } from '../../utils/tokens';
import { staffOf } from './access';
import { around } from './around';
import { subjectOf } from './audit-subject';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** False keeps an admin route out of the audit log. It must show and change nothing of a customer. */
    audit?: false;
    /** A person must say why, in `X-Reason`. A token may. */
    reason?: 'required';
  }
}

/** Reads that show nothing of a customer. The audit log would fill itself if reading it counted. */
const UNAUDITED_READS = /^\/admin\/v1\/(audit-log|checks|imports|news|notices|tokens)$/;
const Reason = text(LIMITS.reason);

function pathOf(request: FastifyRequest): string {
  return request.url.replace(/\?.*/s, '');
}

function reasonOf(request: FastifyRequest): string | undefined {
  const header = request.headers['x-reason'];
  if (header === undefined) {
    if (request.routeOptions.config.reason !== 'required' || !staffOf(request).member) return undefined;
    throw new Refusal('invalid', 'reason-needed', STAFF_TEXTS.reasonNeeded, { field: 'reason' });
  }
  try {
    return Reason.parse(decodeURIComponent(String(header)));
  } catch (cause) {
    const rule = `X-Reason takes ${LIMITS.reason.min} to ${LIMITS.reason.max} characters, percent-encoded.`;
    throw new Refusal('invalid', 'bad-reason', rule, { field: 'reason', cause });
  }
}

/** A filter that was ignored would answer with other customers' records. */
export function refuseUnknownParameters(route: RouteOptions): void {
  const query = route.schema?.querystring ?? z.object({});
  if (!(query instanceof z.ZodObject)) throw new Error(`${route.url} must describe its query as an object`);
  route.schema = { ...route.schema, querystring: query.strict() };
}

/** Gives a read its audit entry and its version. A query may name a customer, so it is left out. */
export function trackStaffReads(context: Context, route: RouteOptions): void {
  const addVersion: preSerializationHookHandler = (_request, reply, payload, done) => {
    reply.header('etag', `"${sha256(JSON.stringify(payload))}"`);
    done(null, payload);
  };
  route.preSerialization = [route.preSerialization ?? [], addVersion].flat();
  if (route.config?.audit === false || UNAUDITED_READS.test(route.url)) return;
  around(route, (request) =>
    auditRequest(context, staffOf(request), {
      method: request.method,
      path: pathOf(request),
      subject: subjectOf(context, request),
    }),
  );
}

export function auditStaffWrites(context: Context, route: RouteOptions): void {
  if (route.config?.audit === false) return;
  around(route, async (request) => {
    const { method, url: path } = request;
    const entry = { method, path, subject: subjectOf(context, request), reason: reasonOf(request) };
    const finish = await auditRequest(context, staffOf(request), entry);
    return (status) => {
      recheckPublicContent(context);
      return finish(status);
    };
  });
}

async function requireUnchanged(request: FastifyRequest, version: string | undefined): Promise<void> {
  const headers = { authorization: request.headers.authorization };
  const current = await request.server.inject({ url: pathOf(request), headers });
  if (version === undefined) {
    // With nothing there yet, nothing can be overwritten. What the read forbids, the write does too.
    if ([403, 404, 422].includes(current.statusCode)) return;
    throw new Refusal('unconditional', 'version-needed', 'Read the record, and send its ETag as If-Match.');
  }
  // A proxy that compresses marks the version as weak.
  if (current.headers.etag !== version.replace(/^W\//, '')) throw editedMeanwhile();
}

/**
 * Lets a write through only if a GET of its address still gives what the writer saw. A record's version
 * is the hash of its content, so a change by any way, an import included, counts. People must send the
 * version with a PUT or PATCH of what can be read; tokens may, and so may a DELETE.
 */
export function guardEdits(context: Context, route: RouteOptions): void {
  if (route.method === 'POST') return;
  around(route, async (request) => {
    const version = request.headers['if-match'];
    const isPersonEditing = staffOf(request).member !== undefined && request.method !== 'DELETE';
    const isRequired = isPersonEditing && request.server.hasRoute({ method: 'GET', url: route.url });
    if (version === undefined && !isRequired) return undefined;
    const release = await holdRecord(context, pathOf(request));
    try {
      await requireUnchanged(request, version);
    } catch (error) {
      await release();
      throw error;
    }
    return release;
  });
}
