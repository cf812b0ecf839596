import type { Caller } from './testServer';

export interface JsonSchema {
  type?: string;
  format?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  minItems?: number;
  minimum?: number;
}

export interface Route {
  method: string;
  path: string;
  'x-access': string;
  parameters?: { in: string; name: string; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

/** Every route in the server's OpenAPI document, those that delete coming last. */
export async function listRoutes(call: Caller): Promise<Route[]> {
  const { paths } = (await call('GET', '/openapi.json')).body;
  const turn = ({ method, path }: Route): number =>
    method !== 'DELETE' ? 0 : path === '/me' ? 2 : 1;
  return Object.entries<Record<string, Route>>(paths)
    .flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, about]) => ({
        ...about,
        path,
        method: method.toUpperCase(),
      })),
    )
    .sort((a, b) => turn(a) - turn(b));
}

/** A value that fits a JSON schema, with `text` wherever free text is allowed. */
export function sample(schema: JsonSchema, text: string): unknown {
  const { type, format, properties = {}, items = {}, minItems, minimum = 0 } = schema;
  const choice = (schema.anyOf ?? schema.oneOf)?.[0];
  if (schema.enum) return schema.enum[0];
  if (choice) return sample(choice, text);
  if (type === 'string') return format === 'date-time' ? new Date().toISOString() : text;
  if (type === 'integer' || type === 'number') return Math.max(minimum, 0);
  if (type === 'array') return Array.from({ length: minItems || 1 }, () => sample(items, text));
  if (type === 'boolean') return true;
  return Object.fromEntries(
    Object.entries(properties).map(([name, each]) => [name, sample(each, text)]),
  );
}

/** The route's path, each parameter filled with the id filed under the segment before it. */
export const pathWith = ({ path }: Route, ids: Record<string, string>): string =>
  path.replace(/([^/]+)\/\{[^}]+\}/g, (_, kind: string) => `${kind}/${ids[kind] ?? 'unknown'}`);
