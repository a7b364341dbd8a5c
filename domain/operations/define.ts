import type { z } from 'zod';

export type Audience = 'anyone' | 'member' | 'staff';

export interface Operation<
  Schema extends z.ZodType = z.ZodType,
  Result = unknown,
  Who extends Audience = Audience,
> {
  who: Who;
  input: Schema;
  /** Calls an hour for each account, or each network address of a visitor. Null for one that only reads. */
  perHour: number | null;
  /** Never set: it only carries the type of the result. */
  result?: Result;
}

const declare = <Schema extends z.ZodType, Who extends Audience>(
  who: Who,
  input: Schema,
  perHour: number | null,
) => ({
  gives: <Result = void>(): Operation<Schema, Result, Who> => ({ who, input, perHour }),
});

export const reads = <Schema extends z.ZodType, Who extends Audience>(who: Who, input: Schema) =>
  declare(who, input, null);

/** Whatever sends, stores or charges has a rate limit. */
export const acts = <Schema extends z.ZodType, Who extends Audience>(
  who: Who,
  perHour: number,
  input: Schema,
) => declare(who, input, perHour);

export interface Page<Item> {
  items: Item[];
  /** The `cursor` that asks for the next page. */
  next: string | null;
}
