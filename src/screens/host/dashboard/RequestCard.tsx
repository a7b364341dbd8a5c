import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { hostShareOf } from '@domain/money/quote';
import type { HostedStay } from '@domain/operations/hosting';
import { IconAction } from '@/components/Action';
import { Card } from '@/components/Card';
import { Column, Line } from '@/components/Flex';
import { PersonLine } from '@/components/PersonLine';
import { Row } from '@/components/Row';
import { ErrorNote } from '@/components/Status';
import { Countdown, RequestAnswer } from '@/components/booking/RequestAnswer';
import { useBookingThread } from '@/components/booking/useBookingThread';
import { useFormat } from '@/hooks/useFormat';

export function RequestCard({ booking, guest, skew }: HostedStay & { skew: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const thread = useBookingThread(booking.id);
  const amount = format.money(hostShareOf(booking), booking.currency);
  return (
    <Card>
      <Countdown booking={booking} skew={skew} />
      <Line>
        <Column grow>
          <PersonLine person={guest} part={t('stay.guests', { count: booking.guests })} />
        </Column>
        <IconAction
          look="outlined"
          icon="message-outline"
          label={t('inbox.conversation')}
          disabled={thread.busy}
          onPress={thread.open}
        />
      </Line>
      <ErrorNote error={thread.error} />
      <Row
        title={booking.stay.title}
        detail={`${format.stay(booking)} · ${t('requests.earn', { amount })}`}
        onPress={() => router.push(`/trips/${booking.id}`)}
      />
      <RequestAnswer booking={booking} />
    </Card>
  );
}
