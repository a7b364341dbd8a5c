import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Card';
import { CodeInput } from '@/components/CodeInput';
import { Sheet } from '@/components/Sheet';
import { Callout } from '@/components/Status';
import { Toggle } from '@/components/Toggle';
import { Note } from '@/components/Type';
import { hasBiometrics, PIN_LENGTH, removePin, setPin } from '@/services/lock.service';
import { useLock } from '@/stores/lock';

function NewPinSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [first, setFirst] = useState('');
  const [differed, setDiffered] = useState(false);
  const complete = (pin: string) => {
    if (pin === first) return void setPin(pin).then(onClose);
    setDiffered(first !== '');
    setFirst(first ? '' : pin);
    setTyped('');
  };
  return (
    <Sheet title={first ? t('lock.repeat') : t('lock.choose')} onClose={onClose}>
      <Note>{t('lock.chooseHint')}</Note>
      <CodeInput
        secret
        label={t('lock.pin')}
        length={PIN_LENGTH}
        value={typed}
        onChange={setTyped}
        onComplete={complete}
      />
      {differed && <Callout tone="bad" icon="alert-circle-outline" text={t('lock.differed')} />}
    </Sheet>
  );
}

export function LockSettings() {
  const { t } = useTranslation();
  const { pin, biometrics } = useLock();
  const [choosing, setChoosing] = useState(false);
  const canUseBiometrics = useQuery({
    queryKey: ['device', 'biometrics'],
    queryFn: hasBiometrics,
    networkMode: 'always',
  }).data;
  return (
    <Section title={t('lock.title')}>
      <Toggle
        icon="lock-outline"
        title={t('lock.usePin')}
        detail={t('lock.usePinDetail')}
        value={pin !== null}
        onChange={(on) => (on ? setChoosing(true) : removePin())}
      />
      {pin && canUseBiometrics && (
        <Toggle
          icon="fingerprint"
          title={t('lock.biometrics')}
          detail={t('lock.biometricsRisk')}
          value={biometrics}
          onChange={(on) => useLock.setState({ biometrics: on })}
        />
      )}
      {choosing && <NewPinSheet onClose={() => setChoosing(false)} />}
    </Section>
  );
}
