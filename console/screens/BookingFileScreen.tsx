import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { wasCaptured, type Booking } from '@domain/bookings/booking';
import { cancellingMove } from '@domain/bookings/lifecycle';
import { toMajor } from '@domain/money/amounts';
import { exponentOf } from '@domain/money/currencies';
import { refundable, type Funder } from '@domain/money/refunds';
import { Action } from '@/components/Action';
import { Card } from '@/components/Card';
import { Choice } from '@/components/Chips';
import { Line } from '@/components/Flex';
import { amountIn, FormSheet } from '@/components/FormSheet';
import { Loaded } from '@/components/Loaded';
import { Row } from '@/components/Row';
import { Note, Strong } from '@/components/Type';
import { BookingMoney, Timeline } from '@/components/booking/BookingRecord';
import { TripCard } from '@/components/booking/TripCard';
import { Screen } from '@/components/layouts/Screen';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useOperation';
import { useDeskText } from '../locales';
import { AccountPanel } from '../parts/AccountPanel';
import { ReasonedAction, useReasonField } from '../parts/ReasonedAction';

function RefundAction({ booking }: { booking: Booking }) {
  const t = useDeskText();
  const format = useFormat();
  const reason = useReasonField();
  const [requestId, setRequestId] = useState<string | null>(null);
  const [fundedBy, setFundedBy] = useState<Funder>('platform');
  const [left, { currency }] = [refundable(booking), booking];
  const amount = {
    label: t('refund.amount', { currency }),
    hint: t('refund.left', { amount: format.money(left, currency) }),
    error: t('action.badAmount'),
    defaultValue: String(toMajor(left, currency)),
  };
  return (
    <>
      {wasCaptured(booking) && left > 0 && (
        <Action
          online
          icon="cash-refund"
          label={t('refund.title')}
          onPress={() => setRequestId(randomUUID())}
        />
      )}
      {requestId && (
        <FormSheet
          title={t('refund.title')}
          action={t('action.confirm')}
          operation="refundAsStaff"
          fields={{ amount, reason }}
          onClose={() => setRequestId(null)}
          toInput={(typed) => ({
            bookingId: booking.id,
            amount: amountIn(typed.amount, exponentOf(currency)),
            reason: typed.reason,
            fundedBy,
            requestId,
          })}
        >
          <Strong>{t('refund.funder')}</Strong>
          <Choice
            fill
            label={t('refund.funder')}
            options={['platform', 'host']}
            labelOf={(funder) => (funder === 'host' ? t('booking.host') : t('refund.platform'))}
            value={fundedBy}
            onChange={setFundedBy}
          />
        </FormSheet>
      )}
    </>
  );
}

export function BookingFileScreen() {
  const t = useDeskText();
  const { id: bookingId } = useLocalSearchParams<{ id: string }>();
  const answer = useRead('inspectBooking', { bookingId }, { refetchOnWindowFocus: false, staleTime: 0 });
  return (
    <Screen title={t('booking.title')} subtitle={answer.data?.booking.reference ?? ''} parent="/look-up">
      <Loaded answer={answer}>
        {({ booking, guest, host, threadId, arrivalNotes }) => (
          <>
            <TripCard booking={booking} />
            <Line wrap>
              <RefundAction booking={booking} />
              {cancellingMove(booking.status, 'staff') && (
                <ReasonedAction
                  danger
                  label={t('booking.cancel')}
                  effect={t('booking.cancelEffect')}
                  operation="cancelAsStaff"
                  input={{ bookingId }}
                />
              )}
            </Line>
            <BookingMoney withHostShare booking={booking} />
            <AccountPanel title={t('booking.guest')} account={guest} bookingId={bookingId} />
            <AccountPanel title={t('booking.host')} account={host} bookingId={bookingId} />
            <Card>
              {threadId ? (
                <Row
                  icon="message-text-outline"
                  title={t('booking.thread')}
                  onPress={() => router.push(`/threads/${threadId}?guest=${booking.guestId}`)}
                />
              ) : (
                <Note>{t('booking.sealed')}</Note>
              )}
              {arrivalNotes ? (
                <Row icon="key-outline" title={t('booking.arrivalNotes')} detail={arrivalNotes} />
              ) : null}
            </Card>
            <Timeline booking={booking} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
