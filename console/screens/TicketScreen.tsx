import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Refusal } from '@domain/errors';
import { SUPPORT } from '@domain/messages/thread';
import type { Ticket } from '@domain/support/records';
import { IconAction } from '@/components/Action';
import { Column } from '@/components/Flex';
import { Loaded } from '@/components/Loaded';
import { Sheet } from '@/components/Sheet';
import { ErrorNote } from '@/components/Status';
import { Screen } from '@/components/layouts/Screen';
import { Composer } from '@/components/messages/Composer';
import { MessageList, messagesSkeleton } from '@/components/messages/MessageList';
import { useMessages } from '@/components/messages/useMessages';
import { useAct } from '@/hooks/useOperation';
import { useRoomForAside } from '@/hooks/useWide';
import { space } from '@/theme';
import { useDeskText } from '../locales';
import { watchTicket } from '../services/tickets.service';
import { TicketPanel } from './TicketPanel';

function Chat({ ticket: { id, userId } }: { ticket: Ticket }) {
  const [requestId, setRequestId] = useState(randomUUID);
  const reply = useAct('writeToMember', () => setRequestId(randomUUID()));
  return (
    <Column gap="none" grow>
      <Column grow>
        <MessageList pages={useMessages(id)} ownId={SUPPORT} />
      </Column>
      <Column gap="s" style={styles.padded}>
        <ErrorNote error={reply.error} />
        <Composer
          threadId={id}
          busy={reply.busy}
          onSend={(body, clear) => reply.run({ userId, body, requestId }, { onSuccess: clear })}
        />
      </Column>
    </Column>
  );
}

export function TicketScreen() {
  const t = useDeskText();
  const roomy = useRoomForAside();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [ticket, setTicket] = useState<Ticket | null>();
  const [showingPanel, setShowingPanel] = useState(false);
  useEffect(() => watchTicket(id, setTicket), [id]);
  return (
    <Screen
      fixed
      maxWidth="100%"
      aside={roomy && ticket && <TicketPanel key={id} ticket={ticket} />}
      parent="/"
      title={ticket?.userName || t('ticket.title')}
      subtitle={ticket ? t(`reasons.${ticket.reason}`) : ''}
      actions={
        !roomy && (
          <IconAction
            icon="clipboard-text-outline"
            label={t('ticket.title')}
            onPress={() => setShowingPanel(true)}
          />
        )
      }
    >
      <Loaded
        skeleton={messagesSkeleton}
        answer={{ data: ticket ?? undefined, error: ticket === null && new Refusal('not_found') }}
      >
        {(loaded) => (
          <>
            <Chat key={id} ticket={loaded} />
            {showingPanel && (
              <Sheet title={t('ticket.title')} onClose={() => setShowingPanel(false)}>
                <TicketPanel ticket={loaded} />
              </Sheet>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  padded: { padding: space.l, gap: space.l },
});
