import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { hostShareOf } from '@domain/money/quote';
import type { HostedStay } from '@domain/operations/hosting';
import { Card } from '@/components/Card';
import { PersonLine } from '@/components/PersonLine';
import { Row } from '@/components/Row';
import { Countdown, RequestAnswer } from '@/components/booking/RequestAnswer';
import { useFormat } from '@/hooks/useFormat';

export function RequestCard({ booking, guest, skew }: HostedStay & { skew: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const amount = format.money(hostShareOf(booking), booking.currency);
  return (
    <Card>
      <Countdown booking={booking} skew={skew} />
      <PersonLine person={guest} part={t('stay.guests', { count: booking.guests })} />
      <Row
        title={booking.stay.title}
        detail={`${format.stay(booking)} · ${t('requests.earn', { amount })}`}
        onPress={() => router.push(`/trips/${booking.id}`)}
      />
      <RequestAnswer booking={booking} />
    </Card>
  );
}
