import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResultOf } from '@domain/operations';
import { IconAction } from '@/components/Action';
import { EmergencyAdvice } from '@/components/HelpSheet';
import { Loaded } from '@/components/Loaded';
import { ReportSheet } from '@/components/ReportSheet';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { ErrorNote } from '@/components/Status';
import { Toggle } from '@/components/Toggle';
import { Note } from '@/components/Type';
import { OutOfSight } from '@/components/booking/PrivateTrips';
import { Screen } from '@/components/layouts/Screen';
import { Composer } from '@/components/messages/Composer';
import { messagesSkeleton } from '@/components/messages/MessageList';
import { useIsHidden } from '@/hooks/useInSight';
import { useAct, useRead } from '@/hooks/useOperation';
import type { MemberProps } from '@/screens/membersOnly';
import { Conversation } from './Conversation';
import { send } from './outbox';
import { useThreadName } from './useThreadName';

function ThreadOptions({
  thread: { id, bookingId, listingId, blockedByMe },
}: {
  thread: ResultOf<'getThread'>;
}) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'options' | 'report' | null>(null);
  const close = () => setSheet(null);
  const block = useAct('setBlocked');
  const visit = () => {
    close();
    router.push(bookingId ? `/trips/${bookingId}` : `/stays/${listingId}`);
  };
  return (
    <>
      <IconAction icon="dots-vertical" label={t('common.options')} onPress={() => setSheet('options')} />
      {sheet === 'options' && (
        <Sheet title={t('common.options')} onClose={close}>
          <Row
            icon="home-outline"
            title={bookingId ? t('inbox.viewBooking') : t('inbox.viewStay')}
            onPress={visit}
          />
          <Row icon="flag-outline" title={t('reportSubjects.thread')} onPress={() => setSheet('report')} />
          <Toggle
            icon="account-cancel-outline"
            title={t('inbox.block')}
            detail={t('inbox.blockDetail')}
            value={blockedByMe}
            disabled={block.busy}
            onChange={(blocked) => block.run({ threadId: id, blocked })}
          />
          <ErrorNote error={block.error} />
        </Sheet>
      )}
      {sheet === 'report' && <ReportSheet subject="thread" subjectId={id} onClose={close} />}
    </>
  );
}

export function ThreadScreen({ user }: MemberProps) {
  const { t } = useTranslation();
  const { id: threadId, first } = useLocalSearchParams<{ id: string; first?: string }>();
  const answer = useRead('getThread', { threadId });
  const hidden = useIsHidden(answer.data ?? {});
  const thread = hidden ? undefined : answer.data;
  const onSend = (body: string, clear: () => void) => {
    send(threadId, user.id, body);
    clear();
  };
  const footer = thread && (
    <>
      {first && <EmergencyAdvice />}
      {first && <Note>{t('help.alerted')}</Note>}
      {thread.canWrite ? (
        <Composer threadId={threadId} onSend={onSend} />
      ) : (
        <Note centred>{t('errors.cannot_message')}</Note>
      )}
    </>
  );
  return (
    <Screen
      fixed
      title={useThreadName(thread)}
      subtitle={thread?.title || undefined}
      parent="/inbox"
      actions={thread?.kind === 'booking' && <ThreadOptions thread={thread} />}
      footer={footer}
    >
      <Loaded answer={answer} skeleton={messagesSkeleton}>
        {({ otherId }) =>
          hidden ? (
            <OutOfSight />
          ) : (
            <Conversation key={threadId} threadId={threadId} uid={user.id} otherId={otherId} />
          )
        }
      </Loaded>
    </Screen>
  );
}
