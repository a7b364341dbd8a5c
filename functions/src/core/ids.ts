import { createHash, randomBytes } from 'node:crypto';

const sha256 = (parts: string[]) => createHash('sha256').update(JSON.stringify(parts)).digest();

/** 128 random bits: safe to use as a secret. */
export const randomId = (): string => randomBytes(16).toString('hex');

/** The same id for the same parts, from which the parts cannot be read. */
export const derivedId = (...parts: string[]): string => sha256(parts).toString('hex', 0, 16);

export const shardOf = (id: string, shards: number): number => sha256([id]).readUInt32BE() % shards;

const UNMISTAKABLE = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Short enough to read out, and it says nothing. */
export const referenceFor = (id: string): string =>
  [...sha256([id]).subarray(0, 10)].map((byte) => UNMISTAKABLE[byte % UNMISTAKABLE.length]).join('');
