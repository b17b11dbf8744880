import {API_ROOT} from '@sanh/common/api/endpoint';
import compression from 'compression';
import express, {type Express, type Request, type Response} from 'express';
import helmet from 'helmet';
import {pinoHttp} from 'pino-http';
import type {Route} from '../platform/area';
import type {Context} from '../platform/context';
import {ApiError} from '../platform/errors';
import {describeError} from '../platform/log';
import {answerError} from './answerError';
import {apiRouter} from './apiRouter';
import {openApiDocument} from './openApi';

export function createHttpApp(ctx: Context, routes: readonly Route[]): Express {
  const requestLog = pinoHttp({
    logger: ctx.log,
    wrapSerializers: false,
    // Headers, query strings and bodies may hold secrets, so none is logged.
    serializers: {
      req: ({method, originalUrl, ip}: Request) => ({
        method,
        path: originalUrl.split('?')[0],
        ip,
      }),
      res: ({statusCode}: Response) => ({statusCode}),
      err: describeError,
    },
  });

  const app = express();
  app.set('trust proxy', ctx.settings.TRUSTED_PROXIES);
  app.set('etag', false);
  app.use(requestLog, helmet(), compression({threshold: '4kb'}));
  app.get('/health', async (_, response) => {
    await ctx.pool.query('select 1');
    response.set('cache-control', 'no-store').json({status: 'ok'});
  });
  let openApi: object | undefined;
  app.get(`${API_ROOT}/openapi.json`, (_, response) => {
    response.json((openApi ??= openApiDocument(routes)));
  });
  app.use(API_ROOT, apiRouter(ctx, routes));
  app.use(() => {
    throw new ApiError('not_found');
  });
  app.use(answerError);
  return app;
}
