import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Refusal } from '@domain/errors';
import { SUPPORT } from '@domain/messages/thread';
import type { Ticket } from '@domain/support/records';
import { IconAction } from '@/components/Action';
import { Column } from '@/components/Flex';
import { Screen } from '@/components/layouts/Screen';
import { Loaded } from '@/components/Loaded';
import { Composer } from '@/components/messages/Composer';
import { MessageList } from '@/components/messages/MessageList';
import { useMessages } from '@/components/messages/useMessages';
import { Sheet } from '@/components/Sheet';
import { ErrorNote } from '@/components/Status';
import { useAct } from '@/hooks/useOperation';
import { useWide } from '@/hooks/useWide';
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
  const wide = useWide();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [ticket, setTicket] = useState<Ticket | null>();
  const [showingPanel, setShowingPanel] = useState(false);
  useEffect(() => watchTicket(id, setTicket), [id]);
  return (
    <Screen
      fixed
      maxWidth="100%"
      parent="/"
      title={ticket?.userName || t('ticket.title')}
      subtitle={ticket ? t(`reasons.${ticket.reason}`) : undefined}
      actions={
        !wide && (
          <IconAction
            icon="clipboard-text-outline"
            label={t('ticket.title')}
            onPress={() => setShowingPanel(true)}
          />
        )
      }
    >
      <Loaded answer={{ data: ticket ?? undefined, error: ticket === null && new Refusal('not_found') }}>
        {(loaded) => (
          <View key={id} style={styles.panes}>
            <Chat ticket={loaded} />
            {wide && (
              <ScrollView style={styles.side} contentContainerStyle={styles.padded}>
                <TicketPanel ticket={loaded} />
              </ScrollView>
            )}
            {showingPanel && (
              <Sheet title={t('ticket.title')} onClose={() => setShowingPanel(false)}>
                <TicketPanel ticket={loaded} />
              </Sheet>
            )}
          </View>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  side: { width: 340, flexGrow: 0 },
  padded: { padding: space.l, gap: space.l },
});
