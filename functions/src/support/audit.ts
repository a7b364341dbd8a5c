import { isRefusal } from '@domain/errors';
import { stamp, type Context } from '../core/context';
import { attempt } from '../core/failures';

// Search terms, messages and voucher codes stay out of the log, which outlives them.
const UNLOGGED = ['text', 'body', 'codes', 'requestId'];
const namesRecords = (field: string) => /Ids?$|^(from|to)$/.test(field);

export const withoutReason = (details: string): string => details.replace(/(^|, )reason: .*/s, '');

/** The entry is written first, so that no staff action can happen without one. */
export async function audited<Result>(
  ctx: Context,
  staffId: string,
  action: string,
  input: object,
  act: () => Promise<Result>,
): Promise<Result> {
  const fields = Object.entries(input).filter(
    ([field, value]) => !UNLOGGED.includes(field) && value !== null && value !== undefined,
  );
  const entry = ctx.store.auditLog.doc();
  const targets: string[] = fields.filter(([field]) => namesRecords(field)).flatMap(([, value]) => value);
  await entry.set({
    id: entry.id,
    staffId,
    action,
    targets,
    details: fields
      .filter(([field]) => !namesRecords(field))
      .map(([field, value]) => `${field}: ${value}`)
      .join(', '),
    outcome: 'started',
    createdAt: stamp(ctx),
  });
  let outcome = 'done';
  try {
    const result = await act();
    // A look-up names nobody until it has found them, and even learning that someone has an account is telling.
    const { id: found } = Object(result) as { id?: string };
    if (found) targets.push(found);
    return result;
  } catch (error) {
    outcome = isRefusal(error) ? error.code : 'unexpected';
    throw error;
  } finally {
    await attempt('closing an audit entry', () => entry.update({ outcome, targets }));
  }
}
