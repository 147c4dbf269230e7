import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { Problem } from '../../../src/shared/contract/common';
import { isPermission } from '../../../src/utils/permissions';
import { VERSION } from '../../utils/package';
import type { Access } from './access';
import type { Api } from './api';

const bearer = (description: string): { type: 'http'; scheme: string; description: string } => ({
  type: 'http',
  scheme: 'bearer',
  description,
});

function securityOf(access: Access | undefined): Record<string, string[]>[] {
  if (typeof access === 'object') return access.admin.map((scope) => ({ admin: [scope] }));
  if (access === 'optional') return [{}, { customer: [] }];
  if (access && isPermission(access)) return [{ customer: [] }];
  return access === undefined || access === 'public' ? [] : [{ [access]: [] }];
}

/** Must come before the routes that it is to describe. */
export async function collectOpenApi(api: Api): Promise<void> {
  const problem = {
    description: 'A refusal or a failure',
    content: { 'application/problem+json': { schema: { $ref: '#/components/schemas/Problem' } } },
  };
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Telecom Customer Care', version: VERSION },
      components: {
        schemas: { Problem: z.toJSONSchema(Problem) as object },
        securitySchemes: {
          customer: bearer('From POST /v1/session'),
          mailbox: bearer('From POST /v1/mail/session'),
          admin: bearer('TELECARE_ADMIN_TOKEN, or a token from POST /admin/v1/tokens'),
          metrics: bearer('TELECARE_METRICS_TOKEN'),
        },
      },
    },
    transform(document) {
      const { schema, url } = jsonSchemaTransform(document);
      return { url, schema: { ...schema, security: securityOf(document.route.config?.access) } };
    },
    transformObject(document) {
      if (!('openapiObject' in document)) return document.swaggerObject;
      const paths = Object.values(document.openapiObject.paths ?? {}) as Record<
        string,
        { responses: object }
      >[];
      for (const operation of paths.flatMap((path) => Object.values(path))) {
        operation.responses = { ...operation.responses, default: problem };
      }
      return document.openapiObject;
    },
  });
}
