import type { Person, User } from '@domain/accounts/user';
import type { Context } from '../core/context';
import { readExisting } from '../core/store';

export type Acquaintance = 'nothing' | 'name' | 'all';

export function personOf(user: User | undefined, known: Acquaintance): Person {
  if (!user || user.deletionRequestedAt || known === 'nothing')
    return { name: '', pronouns: '', photoUrl: null };
  const { displayName: name, pronouns, photoUrl } = user;
  return known === 'all' ? { name, pronouns, photoUrl } : { name, pronouns: '', photoUrl: null };
}

/** Names are looked up on every read and never copied, so a former name is gone the moment it is changed. */
export async function usersById(ctx: Context, ids: string[]): Promise<Map<string, User>> {
  return new Map((await readExisting(ctx.store.users, ids)).map((user) => [user.id, user]));
}
