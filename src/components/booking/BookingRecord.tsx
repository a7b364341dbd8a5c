import { useTranslation } from 'react-i18next';
import { wasCaptured, type Booking } from '@domain/bookings/booking';
import { settle } from '@domain/money/refunds';
import { useFormat } from '@/hooks/useFormat';
import { Section } from '../Card';
import { Row } from '../Row';
import { Pill } from '../Status';
import { AmountLine, PriceBreakdown } from '../stay/Price';
import { Note } from '../Type';

export function useRefundText({ currency }: Booking) {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ amount, points }: { amount: number; points: number }) =>
    points
      ? t('booking.cardAndPoints', { amount: format.money(amount, currency), count: points })
      : format.money(amount, currency);
}

export function BookingMoney({ booking, withHostShare }: { booking: Booking; withHostShare: boolean }) {
  const { t } = useTranslation();
  const refundText = useRefundText(booking);
  return (
    <Section title={t('booking.price')}>
      <PriceBreakdown quote={booking} />
      {!wasCaptured(booking) && <Note>{t('booking.notCharged')}</Note>}
      {booking.refunds.map((refund) => (
        <Row
          key={refund.id}
          icon="cash-refund"
          title={t('price.refund')}
          detail={refundText(refund)}
          end={
            <Pill
              tone={refund.status === 'done' ? 'good' : 'waiting'}
              label={refund.status === 'done' ? t('booking.refundSent') : t('booking.refundPending')}
            />
          }
        />
      ))}
      {withHostShare && (wasCaptured(booking) || booking.status === 'requested') && (
        <AmountLine
          bold
          label={t('booking.hostShare')}
          amount={settle(booking).hostShare}
          currency={booking.currency}
        />
      )}
    </Section>
  );
}

export function Timeline({ booking: { timeline, cancelReason } }: { booking: Booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('booking.timeline')}>
      {timeline.map(({ type, at }, index) => (
        <Row
          key={index}
          icon={index === timeline.length - 1 ? 'record-circle-outline' : 'check-circle-outline'}
          title={t(`events.${type}`)}
          detail={[format.moment(at), type === 'host_cancelled' && cancelReason].filter(Boolean).join(' · ')}
        />
      ))}
    </Section>
  );
}
