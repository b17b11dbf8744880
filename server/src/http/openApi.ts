import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import {
  API_ROOT,
  hasBody,
  noOutput,
  pathFields,
  type Access,
  type Endpoint,
} from '@sanh/common/api/endpoint';
import {errorBody} from '@sanh/common/api/errors';
import {z} from 'zod';
import type {Route} from '../platform/area';
import {SIGNATURE_HEADER, TIMESTAMP_HEADER} from './signedCalls';

const binary = z.string().meta({format: 'binary'});
const refusal = errorBody.meta({id: 'Error'});

function describeRequest(endpoint: Endpoint): RouteConfig['request'] {
  const inPath = pathFields(endpoint);
  const fields = (wanted: boolean): z.ZodObject =>
    z.object(
      Object.fromEntries(
        Object.entries(endpoint.input.shape).filter(
          ([name]) => inPath.includes(name) === wanted,
        ),
      ),
    );
  const [params, rest] = [fields(true), fields(false)];

  if (endpoint.carries === 'upload') {
    return {
      params,
      body: {
        content: {'multipart/form-data': {schema: z.object({file: binary})}},
      },
    };
  }
  return hasBody(endpoint)
    ? {params, body: {content: {'application/json': {schema: rest}}}}
    : {params, query: rest};
}

function describeAnswer({output, carries}: Endpoint): RouteConfig['responses'] {
  if (output === noOutput) return {204: {description: 'Done'}};
  return {
    200:
      carries === 'download'
        ? {description: 'The file', content: {'*/*': {schema: binary}}}
        : {
            description: 'The answer',
            content: {'application/json': {schema: output}},
          },
  };
}

function describeAccess(
  access: Access,
): Pick<RouteConfig, 'security' | 'description'> {
  if (access === 'public') return {security: []};
  if (access === 'system') return {security: [{signature: []}]};
  return {
    security: [{bearer: []}],
    description: `Roles: ${access.join(', ')}.`,
  };
}

export function openApiDocument(routes: readonly Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  registry.registerComponent('securitySchemes', 'signature', {
    type: 'apiKey',
    in: 'header',
    name: SIGNATURE_HEADER,
    description: `HMAC-SHA256, in hex, of the ${TIMESTAMP_HEADER} header, the method, the path with its query and the body, joined by newlines.`,
  });

  for (const {endpoint} of routes) {
    registry.registerPath({
      method: endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>,
      path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
      summary: endpoint.summary,
      tags: endpoint.path.split('/').slice(1, 2),
      request: describeRequest(endpoint),
      responses: {
        ...describeAnswer(endpoint),
        default: {
          description: 'A refusal',
          content: {'application/json': {schema: refusal}},
        },
      },
      ...describeAccess(endpoint.access),
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {title: 'Sảnh', version: '1'},
    servers: [{url: API_ROOT}],
  });
}
