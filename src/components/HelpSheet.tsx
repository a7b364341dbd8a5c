import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { InputOf } from '@domain/operations';
import { useTask } from '@/hooks/useOperation';
import { call } from '@/services/calls.service';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Callout, ErrorNote } from './Status';

export function EmergencyAdvice() {
  const { t } = useTranslation();
  return <Callout tone="waiting" icon="phone-alert-outline" text={t('help.emergency')} />;
}

export function HelpSheet({ bookingId, onClose }: { bookingId?: string; onClose(): void }) {
  const { t } = useTranslation();
  const ask = useTask(async (reason: InputOf<'askSupport'>['reason']) => {
    const { threadId } = await call('askSupport', { bookingId, reason });
    onClose();
    router.push(`/inbox/${threadId}${reason === 'question' ? '' : '?first=1'}`);
  });
  return (
    <Sheet title={t('help.title')} onClose={onClose}>
      <EmergencyAdvice />
      <Row danger icon="shield-alert-outline" title={t('help.unsafe')} onPress={() => ask.run('unsafe')} />
      <Row icon="key-alert-outline" title={t('help.lockedOut')} onPress={() => ask.run('locked_out')} />
      <Row icon="lifebuoy" title={t('help.question')} onPress={() => ask.run('question')} />
      <ErrorNote error={ask.error} />
    </Sheet>
  );
}
