import { z } from 'zod';
import { idempotencyKey } from '@guestbook/domain/contract/batch';
import { errorBody } from '@guestbook/domain/contract/fields';
import { API_PREFIX, resolveRoute } from '@guestbook/domain/routeKey';
import { endpointOf, isWrite, paramNames } from './pipeline/operation';
import type { Route } from './pipeline/route';

const jsonSchema = (schema: z.ZodType, io: 'input' | 'output') =>
  z.toJSONSchema(schema, { io, unrepresentable: 'any' });

const asJson = (schema: object) => ({ 'application/json': { schema } });

function operationOf(route: Route) {
  const { summary, query, body, response, status, produces, multipart } = endpointOf(route.key);
  const querySchema = query && jsonSchema(query, 'input');
  const bodySchema = body && jsonSchema(body, 'input');
  const form = bodySchema && {
    ...bodySchema,
    properties: { ...bodySchema.properties, file: { type: 'string', format: 'binary' } },
    required: [...(bodySchema.required ?? []), 'file'],
  };
  const takesKey = isWrite(route) && route.caller !== 'anyone';
  const content = produces ? { [produces]: {} } : response && asJson(jsonSchema(response, 'output'));

  return {
    summary,
    'x-caller': route.caller,
    'x-batchable': route.batchable,
    security: route.caller === 'anyone' ? [] : [{ bearer: [] }],
    parameters: [
      ...paramNames(route.key).map((name) => ({
        name,
        in: 'path',
        required: true,
        schema: { type: 'string' },
      })),
      ...Object.entries(querySchema?.properties ?? {}).map(([name, schema]) => ({
        name,
        in: 'query',
        required: querySchema?.required?.includes(name) ?? false,
        schema,
      })),
      ...(takesKey ? [{ name: 'Idempotency-Key', in: 'header', schema: jsonSchema(idempotencyKey, 'input') }] : []),
    ],
    requestBody: bodySchema && {
      content: multipart ? { 'multipart/form-data': { schema: form } } : asJson(bodySchema),
    },
    responses: {
      [status ?? (content ? 200 : 204)]: { description: 'Done', content },
      default: { description: 'Refused', content: asJson({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

export function openApiDocument(routes: Route[], version: string) {
  const paths: Record<string, Record<string, unknown>> = {};
  for (const route of routes) {
    const { method, path } = resolveRoute(route.key);
    (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = operationOf(route);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Guestbook API', version },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      schemas: { Error: jsonSchema(errorBody, 'output') },
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
  };
}
