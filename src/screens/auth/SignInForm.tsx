import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@domain/errors';
import { Action } from '@/components/Action';
import { Field } from '@/components/Field';
import { Line } from '@/components/Flex';
import { ErrorNote } from '@/components/Status';
import { Greeting, Note, Small } from '@/components/Type';
import { useRuntime } from '@/config/runtime';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useAct } from '@/hooks/useOperation';
import { signInWithCode } from '@/services/session.service';
import { flash } from '@/utils/flash';
import { goToTop } from '@/utils/navigation';
import { CodeForm } from './CodeForm';
import { GoogleButton } from './GoogleButton';

export function SignInForm({ intro }: { intro: string }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { clientId } = useRuntime().google;
  const errorText = useErrorText();
  const [email, setEmail] = useState('');
  const [challengeId, setChallengeId] = useState<string | null>(null);
  const sending = useAct('sendSignInCode', (sent) => setChallengeId(sent.challengeId));
  const send = () => sending.run({ email, language });

  const giveUp = (error: unknown) => {
    flash(errorText(error), 'danger');
    goToTop('/');
  };

  if (challengeId) {
    const confirm = (code: string) =>
      signInWithCode(challengeId, code, language).catch((error) =>
        isRefusal(error, 'code_locked', 'account_suspended') ? giveUp(error) : Promise.reject(error),
      );
    return (
      <>
        <Greeting centred>{t('signIn.enterCode')}</Greeting>
        <Note centred>{t('signIn.sentTo', { email: email.trim() })}</Note>
        <CodeForm key={challengeId} confirm={confirm} />
        <ErrorNote error={sending.error} />
        <Line wrap>
          <Action grow online look="text" label={t('signIn.resend')} busy={sending.busy} onPress={send} />
          <Action grow look="text" label={t('signIn.changeEmail')} onPress={() => setChallengeId(null)} />
        </Line>
      </>
    );
  }
  return (
    <>
      <Greeting centred>{t('signIn.welcome')}</Greeting>
      <Note centred>{intro}</Note>
      <Field
        label={t('signIn.email')}
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={send}
        error={sending.error ? errorText(sending.error) : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Action online label={t('signIn.send')} busy={sending.busy} onPress={send} />
      {clientId ? <GoogleButton clientId={clientId} onFailed={giveUp} /> : null}
      <Small centred>{t('signIn.discreet')}</Small>
    </>
  );
}
