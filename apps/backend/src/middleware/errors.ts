import type { Context, Middleware } from 'koa';
import type { Logger } from 'winston';

import type { ErrorBody } from '@msd/domain';

import { LockedError } from '../auth/lockout';
import { HttpError } from '../errors';

/** Nothing answered: the router has left a 404, or a 405 with the methods that it allows. */
const unanswered = ({ status, method, path }: Context): HttpError =>
  status === 404
    ? new HttpError(404, 'not_found', `There is nothing at ${path}.`)
    : new HttpError(405, 'method_not_allowed', `${path} does not take ${method}.`);

export const answerErrors =
  (logger: Logger): Middleware =>
  async (ctx, next) => {
    try {
      await next();
      if (ctx.body === undefined && ctx.status >= 400) throw unanswered(ctx);
    } catch (error) {
      const expected = error instanceof HttpError;
      if (!expected) logger.error(`${ctx.method} ${ctx.path} failed: ${(error as Error).stack ?? error}`);
      const { status, code, message } = expected
        ? error
        : new HttpError(500, 'server_error', 'The server failed to answer. Its log has the cause.');
      if (error instanceof LockedError) ctx.set('Retry-After', String(error.retryAfterSeconds));
      if (status === 401) ctx.set('WWW-Authenticate', 'Bearer');
      ctx.status = status;
      ctx.body = { error: { code, message } } satisfies ErrorBody;
    }
  };
