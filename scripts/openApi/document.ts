/** Turns a table of routes over zod schemas into an OpenAPI document. */

import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import { groupBy, mapValues } from 'es-toolkit';
import { z } from 'zod';

/** A schema stands for a JSON body. */
type Content = z.ZodType | ZodContentObject;

interface Route<Code> {
  method: RouteConfig['method'];
  path: string;
  summary: string;
  description?: string;
  bearer?: true;
  query?: z.ZodObject;
  body?: Content;
  /** Without one, the route answers 204. */
  reply?: Content;
  status?: number;
  refusals?: Code[];
}

export interface Api<Code extends string> {
  title: string;
  description: string;
  routes: Route<Code>[];
  refusal: {
    schema: z.ZodType;
    statuses: Record<Code, number>;
    anywhere: Code[];
    withoutBearer: Code;
  };
}

const contentOf = (content: Content): ZodContentObject =>
  content instanceof z.ZodType
    ? { 'application/json': { schema: content } }
    : content;

const describeRoute = <Code extends string>(
  { refusal }: Api<Code>,
  { bearer, query, body, reply, status, refusals = [], ...route }: Route<Code>,
): RouteConfig => {
  const parameters = route.path.match(/(?<={)\w+/g) ?? [];
  const codes = [
    ...refusal.anywhere,
    ...(bearer ? [refusal.withoutBearer] : []),
    ...refusals,
  ];
  const success: Record<number, ResponseConfig> = reply
    ? { [status ?? 200]: { description: 'Done', content: contentOf(reply) } }
    : { 204: { description: 'Done' } };
  return {
    ...route,
    security: bearer ? [{ bearer: [] }] : [],
    request: {
      params: z.object(
        Object.fromEntries(parameters.map(name => [name, z.string()])),
      ),
      query,
      body: body && { required: true, content: contentOf(body) },
    },
    responses: {
      ...success,
      ...mapValues(
        groupBy(codes, code => refusal.statuses[code]),
        sameStatus => ({
          description: sameStatus.join(', '),
          content: contentOf(refusal.schema),
        }),
      ),
    },
  };
};

/** The generator leaves a regular expression's flags on its pattern, which then matches nothing. */
const withoutFlags = (key: string, value: unknown): unknown =>
  key === 'pattern' ? String(value).replace(/\/[iu]+$/, '') : value;

export const toOpenApi = <Code extends string>(api: Api<Code>): string => {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  api.routes.forEach(route => registry.registerPath(describeRoute(api, route)));
  const document = new OpenApiGeneratorV31(
    registry.definitions,
  ).generateDocument({
    openapi: '3.1.0',
    info: { title: api.title, description: api.description, version: '1' },
  });
  return JSON.stringify(document, withoutFlags);
};
