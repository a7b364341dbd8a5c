import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import {
  HttpsError,
  onCall,
  onRequest,
  type CallableOptions,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import { info } from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { isRefusal, type ErrorCode } from '@domain/errors';
import type { Endpoint } from '@domain/operations/endpoints';
import { DAILY, jobs, triggers } from './background';
import type { Settings } from './core/context';
import { logFailure } from './core/failures';
import { networkOf } from './core/network';
import { dispatch } from './dispatch';
import { answerWithFile } from './fileResponse';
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
          ip: networkOf(rawRequest.get('x-forwarded-for') ?? rawRequest.ip ?? ''),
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

  const files = onRequest({ cpu: 1, memory: '1GiB', timeoutSeconds: 300 }, async (request, response) =>
    answerWithFile(await context(), request, response),
  );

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
      // A daily job is tried again after 5, 10 and 20 minutes. The others come round soon enough.
      retryCount: everyMinutes === DAILY ? 3 : 0,
      minBackoffSeconds: 300,
    } as const;
    const work = async () => {
      const tally: { failed?: number } = Object(await run(await context()));
      info(`${name} ran`, tally);
      if (tally.failed) throw new Error('Some records were left undone');
    };
    return [name, onSchedule(options, () => inBackground(name, work))] as const;
  });

  return {
    api: callable('api', { memory: '1GiB', timeoutSeconds: 120 }),
    search: callable('search', { memory: '512MiB' }),
    // Few at a time, and apart from payments: decoding a large photo takes a great deal of memory.
    media: callable('media', { memory: '2GiB', concurrency: 2, timeoutSeconds: 120 }),
    files,
    ...Object.fromEntries(triggered),
    ...Object.fromEntries(scheduled),
  };
}
