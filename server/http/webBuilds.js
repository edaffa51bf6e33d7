import { existsSync } from 'node:fs';
import { join, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { ApiError } from './errors.js';

export const PACKAGE_ROOT = fileURLToPath(new URL('../..', import.meta.url));

// Uptime monitors and link previews ask for a page with HEAD.
const WITH_HEAD = { exposeHeadRoute: true };

const SELF = "'self'";
const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // Both builds style their components at run time.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'data:', 'blob:'],
      connectSrc: [SELF, 'data:', 'blob:'],
      fontSrc: [SELF, 'data:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: [SELF],
      frameAncestors: ["'none'"],
    },
  },
  referrerPolicy: { policy: 'same-origin' },
  strictTransportSecurity: { includeSubDomains: false },
};

// Vite puts a hash of the content in the name of everything under assets/.
const setCaching = (reply, path) =>
  reply.header(
    'cache-control',
    path.includes(`${sep}dist${sep}assets${sep}`)
      ? 'public, max-age=31536000, immutable'
      : 'no-cache',
  );

const serveBuild = async (app, { root }) => {
  await app.register(helmet, SECURITY_HEADERS);
  await app.register(staticFiles, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: setCaching,
  });

  // A path that names no file is one of the page's own routes.
  app.get('/*', WITH_HEAD, (request, reply) => {
    const path = request.params['*'];
    if (path === 'sw.js') {
      // Lets the service worker answer for the address without its slash too.
      reply.header('service-worker-allowed', app.prefix);
    }
    if (/\.\w+$/.test(path)) {
      return reply.sendFile(path);
    }
    if (!existsSync(join(root, 'index.html'))) {
      throw new ApiError('not_found', 'Not built yet. Run: npm run build');
    }
    return reply.sendFile('index.html');
  });
};

export const serveWebBuilds = (app, webRoot) => {
  app.get('/', WITH_HEAD, (request, reply) => reply.redirect('/dashboard/'));
  for (const name of ['dashboard', 'app']) {
    app.get(`/${name}`, WITH_HEAD, (request, reply) =>
      reply.redirect(`/${name}/`),
    );
    app.register(serveBuild, {
      prefix: `/${name}`,
      root: join(webRoot, name, 'dist'),
    });
  }
};
