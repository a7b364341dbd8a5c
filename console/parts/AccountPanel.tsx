import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { limits } from '@domain/limits';
import type { AccountCard } from '@domain/operations/staff';
import { Action } from '@/components/Action';
import { Section } from '@/components/Card';
import { Line } from '@/components/Flex';
import { FormSheet } from '@/components/FormSheet';
import { Row } from '@/components/Row';
import { Pill } from '@/components/Status';
import { Note } from '@/components/Type';
import { useDeskText } from '../locales';
import { ReasonedAction } from './ReasonedAction';

export function AccountPanel({
  title,
  account,
  bookingId,
}: {
  title: string;
  account: AccountCard | null;
  bookingId?: string;
}) {
  const t = useDeskText();
  const [requestId, setRequestId] = useState<string | null>(null);
  if (!account)
    return (
      <Section title={title}>
        <Note>{t('account.deleted')}</Note>
      </Section>
    );

  const { id: userId, name, maskedEmail, status } = account;
  const suspended = status === 'suspended';
  return (
    <Section title={title}>
      <Row
        icon="account-outline"
        title={name || t('account.unnamed')}
        detail={maskedEmail}
        onPress={bookingId ? () => router.push(`/accounts/${userId}`) : undefined}
      />
      {suspended && <Pill tone="bad" label={t('account.suspended')} />}
      <Line wrap>
        <Action
          online
          look="tonal"
          icon="message-outline"
          label={t('account.write')}
          onPress={() => setRequestId(randomUUID())}
        />
        <ReasonedAction
          danger={!suspended}
          operation="setSuspended"
          input={{ userId, suspended: !suspended }}
          label={suspended ? t('account.restore') : t('account.suspend')}
          effect={suspended ? undefined : t('account.suspendEffect')}
        />
      </Line>
      {requestId && (
        <FormSheet
          title={name || title}
          action={t('account.send')}
          operation="writeToMember"
          fields={{ body: { label: t('account.message'), multiline: true, limit: limits.message } }}
          toInput={({ body }) => ({ userId, bookingId, body, requestId })}
          onDone={({ ticketId }) => router.push(`/tickets/${ticketId}`)}
          onClose={() => setRequestId(null)}
        />
      )}
    </Section>
  );
}
