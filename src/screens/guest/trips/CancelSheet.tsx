import { useTranslation } from 'react-i18next';
import type { Booking } from '@domain/bookings/booking';
import type { Cancellation } from '@domain/bookings/changes';
import { limits } from '@domain/limits';
import { useRefundText } from '@/components/booking/BookingRecord';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormSheet } from '@/components/FormSheet';
import { Callout } from '@/components/Status';
import { Body } from '@/components/Type';
import { useFormat } from '@/hooks/useFormat';
import { act } from '@/hooks/useOperation';

export function CancelSheet({
  booking,
  plan: { move, refund },
  onClose,
}: {
  booking: Booking;
  plan: Cancellation;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const refundText = useRefundText(booking);
  const bookingId = booking.id;
  const cancel = () => act('cancelBooking', { bookingId, expectedRefund: refund });

  if (move === 'host_cancelled') {
    return (
      <FormSheet
        danger
        title={t('cancel.question')}
        action={t('cancel.confirm')}
        operation="cancelBooking"
        onClose={onClose}
        toInput={({ reason }) => ({ bookingId, reason })}
        fields={{
          reason: {
            label: t('cancel.reason'),
            hint: t('cancel.reasonHint'),
            multiline: true,
            limit: limits.reason,
          },
        }}
      >
        <Body>{t('cancel.hostEffects')}</Body>
      </FormSheet>
    );
  }
  if (move === 'withdrawn') {
    return (
      <ConfirmSheet
        danger
        title={t('cancel.withdrawQuestion')}
        text={t('cancel.withdrawFree')}
        action={t('cancel.withdrawConfirm')}
        onConfirm={cancel}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      danger
      title={t('cancel.question')}
      action={t('cancel.confirm')}
      onConfirm={cancel}
      onClose={onClose}
    >
      <Callout
        tone="info"
        icon="cash-refund"
        title={t('cancel.refund', { refund: refundText(refund) })}
        text={t('cancel.paid', { total: format.money(booking.total, booking.currency) })}
      />
    </ConfirmSheet>
  );
}
