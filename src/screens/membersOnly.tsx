import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { createElement, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@domain/accounts/user';
import { Action } from '@/components/Action';
import { Empty, Loaded } from '@/components/Loaded';
import { Screen } from '@/components/layouts/Screen';
import { useOnline } from '@/stores/network';
import { useSession } from '@/stores/session';

type Members = typeof import('./members');

export interface MemberProps {
  user: User;
}

/** They are fetched at sign-in rather than on first use, so that they are at hand if the network goes. */
export function useMemberScreens() {
  const enabled = useSession(({ uid }) => uid !== null);
  const queryFn = async () => ({ ...(await import('./members')) });
  return useQuery({
    queryKey: ['device', 'screens'],
    queryFn,
    enabled,
    networkMode: 'always',
    staleTime: Infinity,
    retry: true,
    retryDelay: 3_000,
  }).data;
}

/** Whether a public screen should wait for its member parts, which would otherwise push it about as they come. */
export function useMemberOnTheWay(): boolean {
  const [{ uid, user }, members, online] = [useSession(), useMemberScreens(), useOnline()];
  return uid !== null && online && !(user && members);
}

/** A part of a public screen that only members see. */
export const memberPart = <Props extends object>(select: (members: Members) => ComponentType<Props>) =>
  function MemberPart(props: Props) {
    const members = useMemberScreens();
    return members ? createElement(select(members), props) : null;
  };

export function SignInPrompt() {
  const { t } = useTranslation();
  if (useSession(({ uid }) => uid)) return <Loaded answer={{ data: undefined }}>{() => null}</Loaded>;
  return (
    <Empty icon="key-outline" title={t('signIn.needed')} text={t('signIn.neededWhy')}>
      <Action label={t('signIn.title')} onPress={() => router.push('/sign-in')} />
    </Empty>
  );
}

/** Asks a visitor to sign in without leaving the route, so that they come back to just where they were. */
export const membersOnly = (name: keyof Members & `${string}Screen`) =>
  function Guarded() {
    const { t } = useTranslation();
    const user = useSession((session) => session.user);
    const MemberScreen = useMemberScreens()?.[name];
    return user && MemberScreen ? (
      <MemberScreen user={user} />
    ) : (
      <Screen title={t('appName')}>
        <SignInPrompt />
      </Screen>
    );
  };
