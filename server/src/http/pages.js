import { existsSync } from 'node:fs';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import swaggerUi from '@fastify/swagger-ui';
import { notFound, Refusal } from '../domain/errors.js';

const WEB_BUILD = join(import.meta.dirname, '../../../app/dist');
const HIDDEN = { schema: { hide: true } };

async function webApp(app) {
  await app.register(staticFiles, {
    root: WEB_BUILD,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  app.get('/', HIDDEN, (_request, reply) => reply.redirect('/app/'));
  app.get('/app', HIDDEN, (_request, reply) => reply.redirect('/app/'));
  app.get('/app/*', HIDDEN, ({ params: { '*': path } }, reply) => {
    // These files' names hold a hash of their content.
    if (/^(_expo|assets)\//.test(path))
      return reply.sendFile(path, { maxAge: '1y', immutable: true });
    if (path === 'favicon.ico') return reply.sendFile(path, { maxAge: '1d' });
    if (path.includes('.')) throw notFound('page');
    if (!existsSync(WEB_BUILD)) {
      throw new Refusal('not_found', 'The web app is not built. Run npm start.');
    }
    return reply.sendFile('index.html');
  });
}

/** What a browser opens: the web build of the app, and the API reference. */
export async function pages(app) {
  await app.register(helmet, {
    // HTTPS is the proxy's job, and a phone on the local network reaches these over plain HTTP.
    hsts: false,
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ['blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
  });
  await app.register(swaggerUi, { routePrefix: '/docs' });
  await app.register(webApp);
}
