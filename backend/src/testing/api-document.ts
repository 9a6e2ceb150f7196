import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

export interface Route {
  name: string;
  method: string;
  /** Below /api, with `{placeholders}`. */
  path: string;
  access: string;
  query: any;
  body?: any;
}

/** The API's routes, with their schemas written out in full. */
export function routesOf(document: any): Route[] {
  const expand = (schema: any, depth = 0): any => {
    if (Array.isArray(schema)) return schema.map((item) => expand(item, depth));
    if (typeof schema !== 'object' || schema === null) return schema;
    const reference = schema.$ref ?? schema.allOf?.[0].$ref;
    if (reference) {
      const target = document.components.schemas[reference.split('/').pop()];
      return depth > 4 ? { type: 'object' } : expand(target, depth + 1);
    }
    return Object.fromEntries(
      Object.entries(schema).map(([key, value]) => [key, expand(value, depth)]),
    );
  };
  return Object.entries<any>(document.paths)
    .filter(([path]) => path.startsWith('/api/'))
    .flatMap(([path, operations]) =>
      Object.entries<any>(operations).map(([method, operation]) => {
        const query = operation.parameters.filter((parameter) => parameter.in === 'query');
        return {
          name: `${method} ${path}`,
          method,
          path: path.slice('/api'.length),
          access: operation['x-access'],
          query: {
            type: 'object',
            properties: Object.fromEntries(query.map(({ name, schema }) => [name, expand(schema)])),
            required: query.filter(({ required }) => required).map(({ name }) => name),
          },
          body: expand(operation.requestBody?.content['application/json']?.schema),
        };
      }),
    );
}

const EXAMPLES = {
  email: () => `${randomUUID()}@example.com`,
  e164: () => '+14155550123',
  uri: () => 'https://example.com/',
  'date-time': () => '2031-01-31T09:00:00Z',
  uuid: () => randomUUID(),
};

/** A value that the schema accepts, with only what it requires. */
export function exampleOf(schema: any): any {
  if (schema.enum) return schema.enum[0];
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map((name) => [name, exampleOf(schema.properties[name])]),
      );
    case 'array':
      return [exampleOf(schema.items)];
    case 'boolean':
      return true;
    case 'string':
      return EXAMPLES[schema.format]?.() ?? '123456'.slice(0, schema.maxLength);
    default:
      return Math.min(Math.max(schema.minimum ?? 1, 1), schema.maximum ?? 1);
  }
}

const AWKWARD_TEXT = [
  '',
  ' ',
  '\0',
  'a\ud800',
  "'; --",
  '%_\\',
  '<b>',
  '${x}',
  '中文',
  '__proto__',
  '-1',
  '1e99',
];

/** Mostly what the schema accepts, so that input gets past validation; sometimes anything. */
export function anyValueFor(schema: any, knownIds: string[]): fc.Arbitrary<unknown> {
  const fitting = (): fc.Arbitrary<unknown> => {
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (schema.format === 'uuid') return fc.oneof(fc.uuid(), fc.constantFrom(...knownIds));
    if (schema.format) return fc.constant(exampleOf(schema));
    switch (schema.type) {
      case 'object': {
        if (!schema.properties)
          return fc.object({ maxDepth: 2, values: [fc.constantFrom(...AWKWARD_TEXT, 1, null)] });
        const members = Object.entries(schema.properties).map(([name, member]) => [
          name,
          anyValueFor(member, knownIds),
        ]);
        return fc.record(Object.fromEntries(members), { requiredKeys: schema.required ?? [] });
      }
      case 'array':
        return fc.array(anyValueFor(schema.items, knownIds), { maxLength: 3 });
      case 'boolean':
        return fc.boolean();
      case 'string':
        return fc.oneof(
          fc.constantFrom(...AWKWARD_TEXT, 'x'.repeat(schema.maxLength ?? 1)),
          fc.string({ unit: 'grapheme' }),
        );
      default:
        return fc.constantFrom(schema.minimum ?? 0, 1, schema.maximum ?? 2 ** 31);
    }
  };
  return fc.oneof({ arbitrary: fitting(), weight: 12 }, fc.jsonValue({ maxDepth: 2 }));
}
