import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@domain/limits';
import { Action } from '@/components/Action';
import { Field } from '@/components/Field';
import { Screen } from '@/components/layouts/Screen';
import { Skeleton } from '@/components/Skeleton';
import { ErrorNote } from '@/components/Status';
import { Headline, Note } from '@/components/Type';
import { useTask } from '@/hooks/useOperation';
import { updateProfile } from '@/services/profile.service';
import { useSession } from '@/stores/session';
import { goBack, isOwnPath } from '@/utils/navigation';
import { SignInForm } from './SignInForm';
import { WelcomeCard } from './WelcomeCard';

function NameForm({ onSkip }: { onSkip(): void }) {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const save = useTask(() => updateProfile({ displayName: name.trim() }));
  return (
    <>
      <Headline centred>{t('signIn.nameQuestion')}</Headline>
      <Note centred>{t('signIn.nameWhy')}</Note>
      <Field
        label={t('profile.name')}
        value={name}
        onChangeText={setName}
        maxLength={limits.name}
        autoComplete="off"
        autoFocus
      />
      <ErrorNote error={save.error} />
      <Action
        online
        label={t('common.continue')}
        disabled={!name.trim()}
        busy={save.busy}
        onPress={save.run}
      />
      <Action look="text" label={t('signIn.skip')} onPress={onSkip} />
    </>
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<Record<string, string>>();
  // Kept from the start, since a provider's link back to this screen replaces the parameters.
  const [first] = useState(params);
  const { uid, user } = useSession();
  const leave = useCallback(() => {
    const { next, ...onward } = first;
    if (isOwnPath(next)) router.replace({ pathname: next, params: onward });
    else goBack('/');
  }, [first]);
  const hasName = Boolean(user?.displayName);
  useFocusEffect(useCallback(() => void (hasName && leave()), [hasName, leave]));

  return (
    <Screen fixed maxWidth="100%" title={t('signIn.title')} parent="/">
      <WelcomeCard>
        {!uid && <SignInForm intro={t('signIn.intro')} />}
        {uid && (user && !hasName ? <NameForm onSkip={leave} /> : <Skeleton height={48} />)}
      </WelcomeCard>
    </Screen>
  );
}
