import type { DecodedIdToken } from 'firebase-admin/auth';
import type { z } from 'zod';
import type { Access } from '@domain/accounts/user';
import { refuse } from '@domain/errors';
import type { OperationName, Operations, ResultOf } from '@domain/operations';
import type { Context } from './context';

export interface Visitor {
  ip: string;
  token: DecodedIdToken | undefined;
}

export interface Member {
  uid: string;
  epoch: number;
}

export type Handler<Name extends OperationName> = (
  ctx: Context,
  input: z.output<Operations[Name]['input']>,
  caller: Operations[Name]['who'] extends 'anyone' ? Visitor : Member,
) => Promise<ResultOf<Name>>;

/** Only our own custom tokens carry an epoch, so no other way into Firebase Auth gets past this. */
export function admit(access: Access | undefined, epoch: unknown): Access {
  if (!access || access.epoch !== epoch || access.status === 'deleted') refuse('session_ended');
  if (access.status === 'suspended') refuse('account_suspended');
  return access;
}
