import { Timestamp } from 'firebase-admin/firestore';
import { later, MINUTE } from '@domain/dates';
import { refuse } from '@domain/errors';
import { admit, type Member } from './callers';
import type { Context } from './context';
import { derivedId, randomId } from './ids';
import { need, read } from './store';

const LINK_LIFETIME = 5 * MINUTE;

export interface FileLink {
  userId: string;
  epoch: number;
  path: string;
  expireAt: Timestamp;
}

export interface FileRequest {
  path: string;
  /** The path's parts after the first. */
  ids: string[];
  token: string;
}

export interface FileReply {
  type: string;
  body: Buffer | string | AsyncIterable<string>;
  isPublic?: boolean;
}

export type FileRoute = (ctx: Context, request: FileRequest) => Promise<FileReply>;

export async function signLink(ctx: Context, { uid, epoch }: Member, path: string): Promise<string> {
  const token = randomId();
  const expireAt = Timestamp.fromDate(later(ctx.now(), LINK_LIFETIME));
  await ctx.store.fileLinks.doc(derivedId(token)).set({ userId: uid, epoch, path, expireAt });
  return `${path}?token=${token}`;
}

/** The member whom a link was given to. It dies with its time, or with their session. */
export async function ownerOfLink(ctx: Context, { path, token }: FileRequest): Promise<string> {
  const link = await need(ctx.store.fileLinks.doc(derivedId(token)));
  if (link.path !== path || link.expireAt.toDate() <= ctx.now()) refuse('not_found');
  admit(await read(ctx.store.access.doc(link.userId)), link.epoch);
  return link.userId;
}
