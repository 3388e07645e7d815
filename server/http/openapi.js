import { createRequire } from 'node:module';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { errorShape } from './shapes.js';

const { version } = createRequire(import.meta.url)('../../package.json');

function transform({ schema, route, ...rest }) {
  const documented = {
    ...schema,
    security: route.config?.public ? [] : [{ bearer: [] }],
    response: { ...schema?.response, default: errorShape },
  };
  return jsonSchemaTransform({ ...rest, route, schema: documented });
}

export async function describeApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Goodword', version },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform,
  });
  app.get('/openapi.json', { config: { public: true }, schema: { hide: true } }, () =>
    app.swagger(),
  );
}
