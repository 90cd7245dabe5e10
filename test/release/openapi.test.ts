import { execSync } from 'node:child_process';
import { validate } from '@readme/openapi-parser';
import { startServer } from '../support/startServer';

let description;
beforeAll(() => {
  description = JSON.parse(execSync('npm run --silent openapi', { maxBuffer: 2 ** 24 }));
}, 120_000);

test('the description is valid OpenAPI, with the fields of requests and answers', async () => {
  expect(await validate(structuredClone(description))).toMatchObject({ valid: true });
  const { schema } = description.paths['/projects'].post.requestBody.content['application/json'];
  expect(schema).toMatchObject({ required: ['name'], properties: { name: { maxLength: 200 } } });
  expect(description.components.schemas.arrows.allOf.flatMap(part => part.required)).toEqual(
    expect.arrayContaining(['route', 'updatedAt']),
  );
});

test('it describes every route of the server, and no other', async () => {
  const server = await startServer({ mailer: { send: jest.fn() } });
  const served = server.app
    .getHttpAdapter()
    .getInstance()
    .router.stack.filter(({ route }) => /^\/api\/[a-z]/.test(route?.path))
    .map(({ route }) => `${Object.keys(route.methods)} ${route.path.replace(/:(\w+)/g, '{$1}')}`);
  await server.stop();
  const described = Object.entries(description.paths).flatMap(([address, methods]) =>
    Object.keys(methods).map(method => `${method} /api${address}`),
  );
  expect(described.sort()).toEqual(served.sort());
});
