import { type Client, clientOf } from '../support/client';

import type { Schema } from './samples';

export interface Operation {
  name: string;
  method: string;
  path: string;
  summary?: string;
  takesFile: boolean;
  /** The whole request, as an object of `path`, `query` and `body`. */
  request: Schema;
}

function parametersIn(place: string, parameters = []): Schema {
  const here = parameters.filter((parameter) => parameter.in === place);
  return {
    type: 'object',
    properties: Object.fromEntries(here.map(({ name, schema }) => [name, schema])),
    required: here.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** Read from the OpenAPI document, so that a new route is tested from the day it is added. */
export async function operationsOf(serverUrl: string): Promise<Operation[]> {
  const { paths } = await clientOf(serverUrl).read('/openapi.json');
  return Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((verb) => {
      const { parameters, requestBody, summary } = paths[path][verb];
      const method = verb.toUpperCase();
      const body = requestBody?.content['application/json']?.schema;
      const properties = {
        path: parametersIn('path', parameters),
        query: parametersIn('query', parameters),
        ...(body && { body }),
      };
      return {
        name: `${method} ${path}`,
        method,
        path,
        summary,
        takesFile: Boolean(requestBody?.content['multipart/form-data']),
        request: { type: 'object', properties, required: Object.keys(properties) },
      };
    }),
  );
}

export function call(client: Client, { method, path }: Operation, request) {
  const filled = path.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(String(request.path[name]).toWellFormed()),
  );
  return client.call(method, `${filled}?${new URLSearchParams(request.query)}`, request.body);
}
