import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

declare module 'fastify' {
  interface FastifyContextConfig {
    answersOnlyJson?: boolean;
  }
}

/** Helmet is set up once: Fastify's own plugin builds it again for each request. */
export function setSafeHeaders(app: FastifyInstance, isHttps: boolean): void {
  const forPages = helmet({
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      directives: {
        'script-src': ["'self'", "'wasm-unsafe-eval'"],
        'style-src': ["'self'", "'unsafe-inline'"],
        'font-src': ["'self'", 'data:'],
        'img-src': ["'self'", 'data:', 'blob:'],
        'media-src': ["'self'", 'blob:'],
        'connect-src': ["'self'", 'blob:'],
        'frame-src': ["'self'", 'blob:'],
        'upgrade-insecure-requests': isHttps ? [] : null,
      },
    },
  });
  // JSON may do nothing at all, which takes fewer headers to say.
  const forJson = helmet({
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { 'default-src': ["'none'"], 'frame-ancestors': ["'none'"] },
    },
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xPoweredBy: false,
    xXssProtection: false,
  });
  app.addHook('onRequest', ({ raw, routeOptions }, reply, done) => {
    const set = routeOptions.config.answersOnlyJson ? forJson : forPages;
    set(raw, reply.raw, () => done());
  });
}
