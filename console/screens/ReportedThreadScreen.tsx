import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/layouts/Screen';
import { MessageList } from '@/components/messages/MessageList';
import { useMessages } from '@/components/messages/useMessages';
import { useDeskText } from '../locales';

export function ReportedThreadScreen() {
  const t = useDeskText();
  const { id, guest, reporter } = useLocalSearchParams<{ id: string; guest?: string; reporter?: string }>();
  const [ownId, caption] = guest ? [guest, t('booking.guest')] : [reporter ?? '', t('reports.reporter')];
  return (
    <Screen fixed parent="/reports" title={t('booking.thread')}>
      <MessageList
        pages={useMessages(id)}
        ownId={ownId}
        captionOf={({ senderId }) => (senderId === ownId ? caption : undefined)}
      />
    </Screen>
  );
}
