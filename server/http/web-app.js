import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { meters } from './meters.js';
import { defineRefusals } from './refusals.js';

const refuse = defineRefusals({
  noWebApp: {
    status: 404,
    en: 'This server has no web app. Build it with "npm run build".',
    de: 'Dieser Server hat keine Web-App. Baue sie mit „npm run build“.',
  },
});

const hidden = {
  config: { public: true, meters: meters.none, instant: true, compress: false },
  schema: { hide: true },
};

// These files have a hash of their content in their name.
const isFingerprinted = (path) => /^(_expo|assets)\//.test(path);

/** Serves the web build under /app. Any address that is not a file is a screen of the app. */
export async function webApp(app) {
  const root = app.context.settings.webRoot;
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  app.get('/', hidden, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', hidden, (_request, reply) => reply.redirect('/app/'));
  app.get('/app/*', hidden, (request, reply) => {
    const path = request.params['*'];
    // Or a shared cache could hand Brotli to a client that cannot read it.
    reply.header('vary', 'accept-encoding');
    if (isFingerprinted(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    if (!existsSync(join(root, 'index.html'))) throw refuse.noWebApp();
    const isFile = /^[\w-]+\.\w+$/.test(path) && existsSync(join(root, path));
    return reply.sendFile(isFile ? path : 'index.html');
  });
}
