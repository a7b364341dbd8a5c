import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { HttpsFunction } from 'firebase-functions/https';
import { isRefusal } from '@domain/errors';
import type { Context } from './core/context';
import { logFailure } from './core/failures';
import { serveFile } from './fileRoutes';

const METHODS = ['GET', 'HEAD'];

const callerHungUp = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_STREAM_PREMATURE_CLOSE';

export async function answerWithFile(
  ctx: Context,
  ...[request, response]: Parameters<HttpsFunction>
): Promise<void> {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'X-Content-Type-Options': 'nosniff',
    'Cache-Control': 'private, no-store',
  });
  if (!METHODS.includes(request.method)) {
    response.set('Allow', METHODS.join(', ')).sendStatus(405);
    return;
  }
  try {
    const { token } = request.query;
    const { type, body, isPublic } = await serveFile(
      ctx,
      request.path,
      typeof token === 'string' ? token : '',
    );
    if (isPublic) response.set('Cache-Control', 'public, max-age=86400, immutable');
    response.type(type);
    // Cloud Functions sends up to 32 MB in one piece but only 10 MB as a stream, so streams are compressed.
    if (typeof body === 'string' || Buffer.isBuffer(body)) response.send(body);
    else if (request.acceptsEncodings('gzip'))
      await pipeline(body, createGzip(), response.set('Content-Encoding', 'gzip'));
    else await pipeline(body, response);
  } catch (error) {
    if (!isRefusal(error) && !callerHungUp(error)) logFailure('files', error);
    if (!response.headersSent) response.sendStatus(isRefusal(error) ? 404 : 500);
  }
}
