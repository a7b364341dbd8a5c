import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import pTimeout from 'p-timeout';
import { refuse } from '@domain/errors';
import type { Adapters, Ports } from '../ports';
import type { Store } from './store';

export interface Settings {
  /** Where the build put the gazetteer and the fonts. */
  assetsDir: string;
  /** The lines that name the seller on an invoice. */
  issuer: string[];
  /** How long an adapter may take before its outcome counts as unknown. */
  adapterTimeoutMs: number;
}

export interface Context {
  db: Firestore;
  store: Store;
  auth: Auth;
  ports: Ports;
  settings: Settings;
  now(): Date;
}

export const stamp = (ctx: Context): string => ctx.now().toISOString();

/** Call this before changing anything that the adapter would have to finish. */
export const requireAdapter = <Name extends keyof Adapters>(ctx: Context, name: Name): Adapters[Name] =>
  (ctx.ports as Partial<Adapters>)[name] ?? refuse('not_configured', { adapter: name });

export const viaAdapter = async <Name extends keyof Adapters, Result>(
  ctx: Context,
  name: Name,
  call: (adapter: Adapters[Name]) => Promise<Result>,
): Promise<Result> =>
  pTimeout(call(requireAdapter(ctx, name)), { milliseconds: ctx.settings.adapterTimeoutMs });
