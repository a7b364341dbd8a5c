import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import {
  HttpsError,
  onCall,
  onRequest,
  type CallableOptions,
  type FunctionsErrorCode,
  type Request,
} from 'firebase-functions/https';
import { info } from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { isRefusal, type ErrorCode } from '@domain/errors';
import type { Endpoint } from '@domain/operations/endpoints';
import { DAILY, jobs, triggers } from './background';
import type { Settings } from './core/context';
import { logFailure } from './core/failures';
import { dispatch } from './dispatch';
import { serveFile } from './fileRoutes';
import { contextSource } from './openContext';
import type { Ports } from './ports';

const statuses: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  invalid_input: 'invalid-argument',
  unknown_operation: 'invalid-argument',
  sign_in_required: 'unauthenticated',
  session_ended: 'unauthenticated',
  account_suspended: 'permission-denied',
  forbidden: 'permission-denied',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  busy: 'aborted',
  unexpected: 'internal',
};

/** Google's front end appends the address it saw. Anything before that came from the caller and may be forged. */
const addressOf = (request: Request) =>
  request.get('x-forwarded-for')?.split(',').pop()?.trim() ?? request.ip ?? '';

/** The runtime logs what is thrown at it, so it is given an error that says nothing. */
async function inBackground(name: string, work: () => Promise<unknown>): Promise<void> {
  try {
    await work();
  } catch (error) {
    logFailure(name, error);
    throw new Error(`${name} failed and will be retried`);
  }
}

export function createFunctions(ports: Ports, settings: Settings) {
  const context = contextSource(ports, settings);

  const callable = (endpoint: Endpoint, options: CallableOptions) =>
    onCall({ cpu: 1, ...options }, async ({ data, auth, rawRequest }) => {
      try {
        return await dispatch(await context(), endpoint, data, {
          ip: addressOf(rawRequest),
          token: auth?.token,
        });
      } catch (error) {
        if (!isRefusal(error)) throw error;
        throw new HttpsError(statuses[error.code] ?? 'failed-precondition', error.code, {
          ...error.facts,
          code: error.code,
        });
      }
    });

  const files = onRequest({ cpu: 1, memory: '1GiB', timeoutSeconds: 300 }, async (request, response) => {
    response.set({
      'Access-Control-Allow-Origin': '*',
      'X-Content-Type-Options': 'nosniff',
      'Cache-Control': 'private, no-store',
    });
    try {
      const { token } = request.query;
      const { type, body, isPublic } = await serveFile(
        await context(),
        request.path,
        typeof token === 'string' ? token : '',
      );
      if (isPublic) response.set('Cache-Control', 'public, max-age=86400, immutable');
      await pipeline(Readable.from(body), response.type(type));
    } catch (error) {
      if (!isRefusal(error) && !response.destroyed) logFailure('files', error);
      if (!response.headersSent) response.sendStatus(isRefusal(error) ? 404 : 500);
    }
  });

  const triggered = Object.entries(triggers).map(([name, { document, on, run }]) => {
    const options = { document, retry: true, memory: '512MiB', timeoutSeconds: 180 } as const;
    const react = (event: { params: Record<string, string> }) =>
      inBackground(name, async () => run(await context(), event.params));
    return [
      name,
      on === 'created' ? onDocumentCreated(options, react) : onDocumentWritten(options, react),
    ] as const;
  });

  const scheduled = Object.entries(jobs).map(([name, { everyMinutes, run }]) => {
    const schedule = everyMinutes === DAILY ? 'every day 03:00' : `every ${everyMinutes} minutes`;
    const options = {
      schedule,
      timeZone: 'UTC',
      memory: '1GiB',
      timeoutSeconds: 1800,
      retryCount: everyMinutes === DAILY ? 3 : 0,
    } as const;
    return [
      name,
      onSchedule(options, () =>
        inBackground(name, async () => info(`${name} ran`, await run(await context()))),
      ),
    ] as const;
  });

  return {
    api: callable('api', { memory: '512MiB', timeoutSeconds: 120 }),
    search: callable('search', { memory: '512MiB' }),
    // Few at a time, and apart from payments: decoding a large photo takes a great deal of memory.
    media: callable('media', { memory: '2GiB', concurrency: 2, timeoutSeconds: 120 }),
    files,
    ...Object.fromEntries(triggered),
    ...Object.fromEntries(scheduled),
  };
}
