import type { z } from 'zod';
import { isErrorCode, isRefusal, Refusal, refuse } from '@domain/errors';
import { operations, type OperationName } from '@domain/operations';
import { endpointOf, type Endpoint } from '@domain/operations/endpoints';
import { admit, type Member, type Visitor } from './core/callers';
import type { Context } from './core/context';
import { isPassing, logFailure } from './core/failures';
import { limitRate } from './core/rateLimit';
import { read } from './core/store';
import { handlers } from './handlers';
import { audited } from './support/audit';

const LONGER_THAN_ANY_LIST = 1_000;

/** A schema reports on every item before it looks at a list's length. Cut short, a huge list is still refused. */
function withListsCut(input: unknown): unknown {
  if (typeof input !== 'object' || Array.isArray(input)) return input;
  return Object.fromEntries(
    Object.entries(input ?? {}).map(([field, value]) => [
      field,
      Array.isArray(value) ? value.slice(0, LONGER_THAN_ANY_LIST) : value,
    ]),
  );
}

/** JSON can carry half of a surrogate pair, and Firestore cannot store one. */
const isWellFormed = (value: unknown): boolean =>
  typeof value === 'string' ? !/\p{Cs}/u.test(value) : Object.values(value ?? {}).every(isWellFormed);

function parseInput(schema: z.ZodType, input: unknown): unknown {
  const result = schema.safeParse(withListsCut(input ?? {}));
  const issue = result.error?.issues[0];
  if (!issue) return isWellFormed(result.data) ? result.data : refuse('invalid_input');
  return refuse(isErrorCode(issue.message) ? issue.message : 'invalid_input', {
    field: issue.path.join('.'),
    ...(issue.code === 'too_big' && { limit: Number(issue.maximum) }),
  });
}

async function identify(ctx: Context, who: 'member' | 'staff', { token }: Visitor): Promise<Member> {
  if (!token) refuse('sign_in_required');
  const access = admit(await read(ctx.store.access.doc(token.uid)), token.epoch);
  if (who === 'staff' && !access.staff) refuse('forbidden');
  return { uid: token.uid, epoch: access.epoch };
}

/** Runs one `{ operation, input }` call. Whatever goes wrong leaves as a `Refusal`. */
export async function dispatch(
  ctx: Context,
  endpoint: Endpoint,
  data: unknown,
  visitor: Visitor,
): Promise<unknown> {
  const call = Object(data) as { operation?: unknown; input?: unknown };
  const name = call.operation as OperationName;
  if (typeof name !== 'string' || !Object.hasOwn(operations, name) || endpointOf(name) !== endpoint)
    refuse('unknown_operation');

  try {
    const { who, perHour, input: schema } = operations[name];
    const member = who === 'anyone' ? null : await identify(ctx, who, visitor);
    const input = parseInput(schema, call.input);
    const run = (): Promise<unknown> => handlers[name](ctx, input as never, (member ?? visitor) as never);
    if (perHour === null) return await run();

    await limitRate(ctx, perHour, name, member?.uid ?? visitor.ip);
    return await (member && who === 'staff' ? audited(ctx, member.uid, name, input as object, run) : run());
  } catch (error) {
    if (isRefusal(error)) throw error;
    logFailure(name, error);
    throw new Refusal(isPassing(error) ? 'busy' : 'unexpected');
  }
}
