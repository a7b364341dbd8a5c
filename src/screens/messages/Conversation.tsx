import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Action } from '@/components/Action';
import { Column, Line } from '@/components/Flex';
import { MessageList } from '@/components/messages/MessageList';
import { useMessages } from '@/components/messages/useMessages';
import { ErrorNote } from '@/components/Status';
import { queryClient } from '@/services/cache.service';
import { markRead, watchReadMark } from '@/services/messages.service';
import { useConcealed } from '@/stores/lock';
import { useOnline } from '@/stores/network';
import { dropOutgoing, resend, useOutbox, type Outgoing } from './outbox';

export function Conversation({
  threadId,
  uid,
  otherId,
}: {
  threadId: string;
  uid: string;
  otherId: string | null;
}) {
  const { t } = useTranslation();
  const pages = useMessages(threadId);
  const { data: delivered } = pages;
  const outgoing = useOutbox().outgoing.filter(
    (message) => message.threadId === threadId && !delivered?.some(({ id }) => id === message.id),
  );
  useEffect(() => dropOutgoing(delivered?.map(({ id }) => id) ?? []), [delivered]);
  useEffect(() => () => void queryClient.invalidateQueries({ queryKey: ['listThreads'] }), []);

  const [readUpTo, setReadUpTo] = useState('');
  useEffect(() => (otherId ? watchReadMark(threadId, otherId, setReadUpTo) : undefined), [threadId, otherId]);

  const [focused, concealed, online] = [useIsFocused(), useConcealed(), useOnline()];
  const lastSeen =
    focused &&
    !concealed &&
    online &&
    delivered?.find(({ senderId, event }) => senderId !== uid && !event)?.id;
  useEffect(() => {
    if (lastSeen) void Promise.allSettled([markRead(threadId)]);
  }, [threadId, lastSeen]);

  function captionOf(message: Outgoing) {
    if (message.senderId !== uid) return undefined;
    if (outgoing.includes(message)) return message.error ? t('inbox.failed') : t('inbox.sending');
    return message.sentAt <= readUpTo ? t('inbox.read') : t('inbox.sent');
  }
  const remedies = (message: Outgoing) =>
    message.error ? (
      <Column gap="xs">
        <ErrorNote error={message.error} />
        <Line>
          <Action grow look="text" label={t('form.discard')} onPress={() => dropOutgoing([message.id])} />
          <Action
            grow
            online
            look="tonal"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => resend(message)}
          />
        </Line>
      </Column>
    ) : null;

  return (
    <MessageList
      pages={{ ...pages, data: delivered && [...outgoing, ...delivered] }}
      ownId={uid}
      captionOf={captionOf}
      below={remedies}
    />
  );
}
