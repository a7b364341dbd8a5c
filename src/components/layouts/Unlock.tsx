import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '@/hooks/useNow';
import { useSignOut } from '@/hooks/useSignOut';
import { PIN_LENGTH, secondsToWait, tryBiometrics, tryPin } from '@/services/lock.service';
import { useLock } from '@/stores/lock';
import { Action } from '../Action';
import { CodeInput } from '../CodeInput';
import { Column } from '../Flex';
import { Callout } from '../Status';
import { Note, Title } from '../Type';

export function Unlock() {
  const { t } = useTranslation();
  const { biometrics, failures } = useLock();
  const [pin, setPin] = useState('');
  useNow(250);
  const wait = secondsToWait();
  const signOut = useSignOut();
  return (
    <Column gap="l" style={styles.form}>
      <Title centred>{t('lock.enter')}</Title>
      <CodeInput
        secret
        label={t('lock.pin')}
        length={PIN_LENGTH}
        value={pin}
        onChange={setPin}
        onComplete={(typed) => tryPin(typed).then(() => setPin(''))}
      />
      {failures > 0 && <Callout tone="bad" icon="lock-alert-outline" text={t('lock.wrong')} />}
      {wait > 0 && <Note centred>{t('lock.wait', { count: wait })}</Note>}
      {biometrics && (
        <Action
          look="tonal"
          icon="fingerprint"
          label={t('lock.biometrics')}
          onPress={() => tryBiometrics(t('appName'), t('lock.enter'))}
        />
      )}
      <Action look="text" label={t('lock.forgot')} onPress={signOut} />
    </Column>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: 360 },
});
