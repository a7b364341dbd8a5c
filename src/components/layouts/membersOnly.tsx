import { router } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@domain/accounts/user';
import { useSession } from '@/stores/session';
import { Action } from '../Action';
import { Empty, Loaded } from '../Loaded';
import { Screen } from './Screen';

export interface MemberProps {
  user: User;
}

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
export const membersOnly = (MemberScreen: ComponentType<MemberProps>) =>
  function Guarded() {
    const { t } = useTranslation();
    const user = useSession((session) => session.user);
    return user ? (
      <MemberScreen user={user} />
    ) : (
      <Screen title={t('appName')}>
        <SignInPrompt />
      </Screen>
    );
  };
