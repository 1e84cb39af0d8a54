import serveStatic from '@fastify/static';
import { Refusal } from '@resident/domain/core/refusal';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** Serves the built web app. Every screen's URL gets the same page. */
export async function mountWeb(app: FastifyInstance, root: string, publicUrl: string): Promise<void> {
  const https = publicUrl.startsWith('https:');
  const secureHeaders = helmet({
    strictTransportSecurity: https,
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:'],
        // The barcode reader is WebAssembly.
        'script-src': ["'self'", "'wasm-unsafe-eval'"],
        'font-src': ["'self'"],
        // react-native-web writes its style sheet at run time.
        'style-src': ["'self'", "'unsafe-inline'"],
        'connect-src': ["'self'"],
        'frame-ancestors': ["'none'"],
        'upgrade-insecure-requests': null,
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => {
    secureHeaders(request.raw, reply.raw, () => {
      done();
    });
  });

  await app.register(serveStatic, {
    root,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const hashed = /[\\/]assets[\\/]/.test(path);
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  app.get('/*', (request, reply) => {
    if (/^\/(api|local|assets|\.well-known)\//.test(request.url)) throw new Refusal(404, 'errors.not_found');
    return reply.sendFile('index.html');
  });
}
