import cors from '@koa/cors';
import Koa from 'koa';
import helmet from 'koa-helmet';

import { SERVER_TIME_HEADER } from '@msd/domain';

import type { Backend } from './backend';
import { readBody, writeJson } from './middleware/body';
import { answerErrors } from './middleware/errors';
import { logRequests } from './middleware/requestLog';
import { serveWebApp } from './middleware/webApp';
import { createRouter } from './routes/router';

const securityHeaders = helmet({
  contentSecurityPolicy: {
    // The sign-in form can name another server, and a trial on the office network runs on plain HTTP.
    directives: { connectSrc: ['*'], upgradeInsecureRequests: null },
  },
  strictTransportSecurity: { includeSubDomains: false },
  // Browsers log errors for these two on plain HTTP.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
});

// Any origin may call: access rests on the bearer token, which a browser never sends by itself.
const anyOrigin = cors({ origin: '*', exposeHeaders: [SERVER_TIME_HEADER, 'retry-after'], maxAge: 7200 });

export function createApp(backend: Backend): Koa {
  const { logger, settings } = backend;
  const router = createRouter(backend);
  const app = new Koa();
  // Only connections that a client dropped get here: every other error is answered and logged below.
  app.on('error', (error: Error) => logger.debug(`A connection failed: ${error.message}`));

  if (logger.isLevelEnabled('http')) app.use(logRequests(logger));
  app
    .use(async (ctx, next) => {
      ctx.set('Cache-Control', 'no-store');
      await next();
      ctx.set(SERVER_TIME_HEADER, backend.now().toISOString());
    })
    .use(securityHeaders)
    .use(anyOrigin)
    .use(writeJson)
    .use(answerErrors(logger))
    .use(serveWebApp(settings.webDir))
    .use(readBody)
    .use(router.routes())
    .use(router.allowedMethods());
  return app;
}
