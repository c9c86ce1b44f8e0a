import * as z from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';

import { api, routeNames } from '@unbolt/data/api';
import { faultMessages } from '@unbolt/data/faults';
import { problemTypes } from '@unbolt/data/problemTypes';
import { kindNames, kinds } from '@unbolt/data/records/kinds';
import { pathFields, type Route } from '@unbolt/data/route';

import manifest from '../../package.json';

const problem = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  detail: z.string(),
  code: z.enum(Object.keys(problemTypes)),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  errors: z
    .array(
      z.looseObject({
        field: z.string(),
        code: z.enum(Object.keys(faultMessages)),
      }),
    )
    .optional(),
  record: z.unknown().optional().describe('In a 409: the card after the edit.'),
});

const optionalHeader = (description: string) =>
  z.string().optional().describe(description);

const readHeaders = z.object({
  'X-Company-Id': optionalHeader('A member of one company may leave it out.'),
});

const writeHeaders = readHeaders.extend({
  'Idempotency-Key': optionalHeader('A repeat gets the first outcome again.'),
  'X-Device-Id': optionalHeader("A device's own earlier edits raise no 409."),
});

const binary = { schema: { type: 'string', format: 'binary' } } as const;

function describe(route: Route): ZodOpenApiOperationObject {
  const { method, access, summary, input, reply, mediaType } = route;
  const inPath = pathFields(route);
  const fields = (isInPath: boolean) =>
    z.strictObject(
      Object.fromEntries(
        Object.entries(input.shape).filter(
          ([field]) => inPath.includes(field) === isInPath,
        ),
      ),
    );
  const isRead = method === 'GET';
  const isUpload = route.maxBytes !== undefined;
  const isForMembers = access !== 'anyone' && access !== 'user';
  return {
    summary,
    'x-access': access,
    security: access === 'anyone' ? [] : [{ bearer: [] }],
    requestParams: {
      path: fields(true),
      ...((isRead || isUpload) && { query: fields(false) }),
      ...(isForMembers && {
        header: isRead || mediaType ? readHeaders : writeHeaders,
      }),
    },
    ...(!isRead && {
      requestBody: {
        content: isUpload
          ? { 'application/octet-stream': binary }
          : { 'application/json': { schema: fields(false) } },
      },
    }),
    responses: {
      200: {
        description: 'Done',
        content: mediaType
          ? { [mediaType]: binary }
          : { 'application/json': { schema: reply } },
      },
      default: {
        description: 'A problem document (RFC 9457)',
        content: { 'application/problem+json': { schema: problem } },
      },
    },
  };
}

const paths: ZodOpenApiPathsObject = {};
for (const name of routeNames) {
  const path = api[name].path.replace(/:(\w+)/g, '{$1}');
  paths[path] = {
    ...paths[path],
    [api[name].method.toLowerCase()]: {
      operationId: name,
      ...describe(api[name]),
    },
  };
}

export const openApiDocument = createDocument({
  openapi: '3.1.0',
  info: { title: 'Unbolt', version: manifest.version },
  servers: [{ url: '/api' }],
  components: {
    securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    schemas: {
      problem,
      ...Object.fromEntries(kindNames.map(kind => [kind, kinds[kind].schema])),
    },
  },
  paths,
});
