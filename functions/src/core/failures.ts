import { GrpcStatus } from 'firebase-admin/firestore';
import { write } from 'firebase-functions/logger';

export const hasStatus = (error: unknown, ...statuses: GrpcStatus[]): boolean =>
  error instanceof Error && 'code' in error && statuses.includes(error.code as GrpcStatus);

/** Contention or a passing outage: the same call may well work in a moment. */
export const isPassing = (error: unknown): boolean =>
  hasStatus(
    error,
    GrpcStatus.ABORTED,
    GrpcStatus.DEADLINE_EXCEEDED,
    GrpcStatus.RESOURCE_EXHAUSTED,
    GrpcStatus.UNAVAILABLE,
  ) ||
  (hasStatus(error, GrpcStatus.INVALID_ARGUMENT) &&
    /transaction (has expired|is invalid or closed)/i.test(String(error)));

/** An adapter may put anything in an error's name or code, so only a bare word or a status number gets through. */
const labelOf = (value: unknown) =>
  ['string', 'number'].includes(typeof value) && /^([A-Za-z_/-]{1,60}|\d{1,3})$/.test(String(value))
    ? value
    : undefined;

/** The one way an error is logged. Its message is left out, since libraries put addresses and tokens there. */
export function logFailure(during: string, error: unknown): void {
  const { name, message, stack, code } = Object(error) as Record<string, unknown>;
  const frames = String(stack)
    .replace(String(message), '')
    .split('\n')
    .filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line))
    .slice(0, 8);
  write({
    severity: 'ERROR',
    message: `${during} failed`,
    error: labelOf(name),
    code: labelOf(code),
    frames,
  });
}

/** For work that a sweep will finish if it fails now. Says whether it worked. */
export async function attempt(during: string, work: () => Promise<unknown>): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    logFailure(during, error);
    return false;
  }
}

/** Lets a repeated `create` pass. Says whether this call was the first. */
export async function unlessExists(creation: Promise<unknown>): Promise<boolean> {
  try {
    await creation;
    return true;
  } catch (error) {
    if (hasStatus(error, GrpcStatus.ALREADY_EXISTS)) return false;
    throw error;
  }
}
