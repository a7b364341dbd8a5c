import { exchangeCodeAsync, makeRedirectUri, Prompt, ResponseType, useAuthRequest } from 'expo-auth-session';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { isRefusal, refuse, Refusal } from '@domain/errors';
import { Action } from '@/components/Action';
import { useRuntime } from '@/config/runtime';
import { useFormat } from '@/hooks/useFormat';
import { signInWithGoogle } from '@/services/session.service';

// In a browser the provider sends its popup back to the app, which hands the answer over and closes it.
maybeCompleteAuthSession();

// Google gives a web page the ID token itself. A phone gets a code to swap for it.
const usesCode = Platform.OS !== 'web';

// Google sends a phone back only to a scheme that is the app's own id.
const appId =
  Platform.OS === 'ios'
    ? Constants.expoConfig?.ios?.bundleIdentifier
    : Constants.expoConfig?.android?.package;

export function GoogleButton({ clientId, onFailed }: { clientId: string; onFailed(error: unknown): void }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { google } = useRuntime();
  const [nonce] = useState(randomUUID);
  const [busy, setBusy] = useState(false);
  const redirectUri = makeRedirectUri({
    scheme: 'porchlight',
    path: 'sign-in',
    native: `${appId}:/sign-in`,
  });
  const [request, , prompt] = useAuthRequest(
    {
      clientId,
      redirectUri,
      scopes: ['openid', 'email'],
      prompt: Prompt.SelectAccount,
      responseType: usesCode ? ResponseType.Code : ResponseType.IdToken,
      usePKCE: usesCode,
      extraParams: { nonce },
    },
    google,
  );

  async function signIn() {
    const answer = await prompt({ preferEphemeralSession: true });
    if (answer.type !== 'success') refuse('social_refused');
    const { code = '', id_token } = answer.params;
    const exchange = () =>
      exchangeCodeAsync(
        { clientId, redirectUri, code, extraParams: { code_verifier: request?.codeVerifier ?? '' } },
        google,
      );
    await signInWithGoogle(id_token ?? (await exchange()).idToken ?? refuse('social_refused'), language);
  }

  // Started straight from the tap: a browser blocks a popup that opens any later.
  const start = () => {
    setBusy(true);
    signIn()
      .catch((error) => onFailed(isRefusal(error) ? error : new Refusal('social_refused')))
      .finally(() => setBusy(false));
  };
  return (
    <Action
      online
      look="outlined"
      icon="google"
      label={t('signIn.google')}
      disabled={!request}
      busy={busy}
      onPress={start}
    />
  );
}
