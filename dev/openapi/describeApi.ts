import path from 'node:path';
import { generateSchema, getProgramFromFiles } from 'typescript-json-schema';
import { z } from 'zod';
import { ALL_ROUTES, type Route } from './routes';

const KEY_HEADER = { name: 'Idempotency-Key', in: 'header', schema: { type: 'string' } };

const asInput = (schema: z.core.$ZodType): object => ({
  ...z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
  $schema: undefined,
});
const named = (name: string): object => ({ $ref: `#/components/schemas/${name}` });
const asJson = (schema: object): object => ({ 'application/json': { schema } });

function contentOf(answer: NonNullable<Route['answer']>): object {
  if (answer === 'bytes') return { '*/*': {} };
  return asJson(Array.isArray(answer) ? { type: 'array', items: named(answer[0]) } : named(answer));
}

function operationFor(address: string, route: Route): object {
  const { summary, isPublic, takesKey, query, body, bodyType, answer, creates } = route;
  const inPath = [...address.matchAll(/{(\w+)}/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string', format: 'uuid' },
  }));
  const inQuery = Object.entries<z.ZodType>(query?.shape ?? {}).map(([name, field]) => ({
    name,
    in: 'query',
    schema: asInput(field),
  }));
  const status = creates ? 201 : 200;
  return {
    summary,
    tags: [address.split('/')[1]],
    security: isPublic ? [] : undefined,
    parameters: [...inPath, ...inQuery, ...(takesKey ? [KEY_HEADER] : [])],
    requestBody: body && {
      required: true,
      content: { [bodyType ?? 'application/json']: { schema: asInput(body) } },
    },
    responses: {
      [answer ? status : 204]: { description: 'Done', content: answer && contentOf(answer) },
      default: { description: 'Refused', content: asJson(named('refusal')) },
    },
  };
}

/** OpenAPI 3.1, with requests from the schemas that check them and answers from their types. */
export function describeApi(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, route] of ALL_ROUTES) {
    const [method = '', address = ''] = name.split(' ');
    (paths[address] ??= {})[method.toLowerCase()] = operationFor(address, route);
  }
  const program = getProgramFromFiles([path.join(__dirname, 'answers.ts')], {
    strict: true,
    target: 'es2023',
    module: 'preserve',
    skipLibCheck: true,
    types: [],
  });
  const answers = generateSchema(program, 'Answers', {
    ref: false,
    required: true,
    ignoreErrors: true,
  });
  return {
    openapi: '3.1.0',
    info: { title: 'Corkloom', version: '0.1.0' },
    servers: [{ url: '/api' }],
    security: [{ token: [] }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      schemas: answers?.properties,
    },
  };
}
