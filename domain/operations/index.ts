import type { z } from 'zod';
import { accountOperations } from './accounts';
import type { Operation } from './define';
import { hostingOperations, mediaOperations } from './hosting';
import { messageOperations } from './messages';
import { rewardOperations } from './rewards';
import { searchOperations } from './search';
import { staffOperations } from './staff';
import { tripOperations } from './trips';

export const operations = {
  ...accountOperations,
  ...searchOperations,
  ...tripOperations,
  ...rewardOperations,
  ...hostingOperations,
  ...mediaOperations,
  ...messageOperations,
  ...staffOperations,
};

export type Operations = typeof operations;
export type OperationName = keyof Operations;
export type InputOf<Name extends OperationName> = z.input<Operations[Name]['input']>;
export type ResultOf<Name extends OperationName> =
  Operations[Name] extends Operation<z.ZodType, infer Result> ? Result : never;
