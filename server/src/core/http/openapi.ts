import { type Endpoint, parameterNames } from '@resident/domain/core/endpoint';
import { errorBody } from '@resident/domain/core/refusal';
import { holdersOf } from '@resident/domain/core/roles';
import { endpoints } from '@resident/domain/endpoints';
import * as z from 'zod';

function schemaOf(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  // Answers gain fields over time, so clients must not be told that an object is closed.
  const override = ({ jsonSchema }: { jsonSchema: z.core.JSONSchema.BaseSchema }): void => {
    if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
  };
  return { ...z.toJSONSchema(schema, { io, override }), $schema: undefined };
}

function json(schema: z.ZodType, io: 'input' | 'output'): object {
  return { 'application/json': { schema: schemaOf(schema, io) } };
}

function whoMayCall({ access }: Endpoint): string {
  if (access === 'public') return 'No sign-in needed.';
  if (access === 'user') return 'For anyone signed in.';
  return `For: ${access === 'admin' ? 'admin' : holdersOf(access).join(', ')}.`;
}

function operation(name: string, endpoint: Endpoint): object {
  const { summary, path, access, query, body, upload, output, method } = endpoint;
  const { properties = {}, required = [] } = query ? schemaOf(query, 'input') : {};
  const binary = { type: 'string', format: 'binary' };
  const multipart = { schema: { type: 'object', required: ['file'], properties: { file: binary } } };
  const uuid = { type: 'string', format: 'uuid' };

  return {
    operationId: name,
    tags: name.split('.', 1),
    summary,
    description: whoMayCall(endpoint),
    security: access === 'public' ? [] : [{ bearer: [] }],
    parameters: [
      ...parameterNames(path).map((name) => ({ name, in: 'path', required: true, schema: uuid })),
      ...Object.entries(properties).map(([name, schema]) => ({
        name,
        in: 'query',
        required: required.includes(name),
        schema,
      })),
      ...(method !== 'GET' && access !== 'public'
        ? [{ name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } }]
        : []),
    ],
    ...(body && { requestBody: { required: true, content: json(body, 'input') } }),
    ...(upload && { requestBody: { required: true, content: { 'multipart/form-data': multipart } } }),
    responses: {
      200: {
        description: 'Done',
        content: output === 'file' ? { '*/*': { schema: binary } } : json(output, 'output'),
      },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of endpoints) {
    (paths[endpoint.path] ??= {})[endpoint.method.toLowerCase()] = operation(name, endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Resident', version: '1' },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: { Refusal: { description: 'Refused or failed', content: json(errorBody, 'output') } },
    },
  };
}
