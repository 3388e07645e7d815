import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify from 'fastify';
import helmet from 'helmet';
import { limits } from '#rules/limits.js';
import { MINUTE } from '#rules/time.js';
import { createSignIn, readAccessToken } from './core/sessions.js';
import { createDoor, guardRoutes } from './http/door.js';
import { invalidInput, refuse, sendError } from './http/errors.js';
import { languageOf } from './http/language.js';
import { describeApi } from './http/openapi.js';
import { serializerFor } from './http/responses.js';
import { serveSockets } from './http/sockets.js';
import { webApp } from './http/web-app.js';
import { createSweeps } from './sweeps.js';

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      // The barcode worker of the camera on the web starts from a blob.
      workerSrc: ["'self'", 'blob:'],
      // A phone on the local network reaches the server over plain HTTP.
      upgradeInsecureRequests: null,
    },
  },
  crossOriginResourcePolicy: { policy: 'cross-origin' },
});

// Up to a page of a hundred cards, handing a body to another thread costs more than packing it.
const compression = {
  encodings: ['gzip'],
  globalDecompression: false,
  syncThreshold: 128 * 1024,
  zlibOptions: { level: 2 },
};

function useZodSchemas(app) {
  app.setValidatorCompiler(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    return error ? { error: invalidInput(error) } : { value: data };
  });
  app.setSerializerCompiler(serializerFor);

  // Many clients label every request as JSON, even one with no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    parseJson(request, body || '{}', done),
  );
}

/** Builds the server without starting it. A route needs sign-in unless its config says `public`. */
export async function buildApp(context) {
  const { settings } = context;
  const app = Fastify({
    loggerInstance: context.log,
    bodyLimit: limits.jsonBodyBytes,
    trustProxy: settings.trustedProxies,
    requestTimeout: 10 * MINUTE,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  useZodSchemas(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(refuse.notFound(), request, reply));

  const door = createDoor(context, { readAccessToken, userOfToken: createSignIn(context) });
  app.decorate('context', context);
  app.decorate('sweeps', createSweeps({ ...context, db: context.patientDb }));
  app.decorate('onSocketEvent', serveSockets(app, door));
  app.decorateRequest('language', {
    getter() {
      return languageOf(this.headers);
    },
  });

  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, done),
  );
  // Expo's development server has an origin of its own.
  if (settings.mode !== 'real') await app.register(cors, { methods: 'GET,POST,PUT,PATCH,DELETE' });
  await app.register(compress, compression);

  guardRoutes(app, door);
  await describeApi(app);
  await app.register(webApp);
  await app.register(autoload, {
    dir: fileURLToPath(new URL('features', import.meta.url)),
    matchFilter: /(routes|sweeps|socket)\.js$/,
    dirNameRoutePrefix: false,
    forceESM: true,
  });
  app.addHook('preClose', () => app.sweeps.stop());
  return app;
}
