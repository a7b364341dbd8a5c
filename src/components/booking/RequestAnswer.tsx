import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isBeingAccepted, type Booking } from '@domain/bookings/booking';
import { DAY } from '@domain/dates';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { act, useTask } from '@/hooks/useOperation';
import { flash } from '@/utils/flash';
import { Action } from '../Action';
import { ConfirmSheet } from '../ConfirmSheet';
import { Line } from '../Flex';
import { Row } from '../Row';
import { Callout, Pill } from '../Status';

/** `skew` is how far the server's clock is ahead of the phone's. */
export function Countdown({ booking, skew }: { booking: Booking; skew: number }) {
  const { t } = useTranslation();
  const left = Date.parse(booking.requestExpiresAt ?? '') - useNow(1_000) - skew;
  const time = new Date(Math.min(DAY - 1, Math.max(0, left || 0))).toISOString().slice(11, 19);
  return <Pill tone="waiting" icon="timer-sand" label={t('requests.left', { time })} />;
}

export function RequestAnswer({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const [declining, setDeclining] = useState(false);
  // The request leaves the screen once it is settled, whichever way, so the outcome is flashed.
  const answer = (accept: boolean) =>
    act('answerRequest', { bookingId: booking.id, accept }).then(
      ({ booking: { timeline } }) => {
        const type = timeline.at(-1)?.type ?? 'requested';
        if (type !== 'requested')
          flash(t(`events.${type}`), type === 'capture_failed' ? 'danger' : 'success');
      },
      (error) => flash(errorText(error), 'danger'),
    );
  const accepting = useTask(() => answer(true));
  if (isBeingAccepted(booking))
    return <Callout tone="waiting" icon="timer-sand" text={t('requests.charging')} />;
  return (
    <Line>
      <Action
        grow
        online
        look="outlined"
        label={t('requests.decline')}
        disabled={accepting.busy}
        onPress={() => setDeclining(true)}
      />
      <Action grow online label={t('requests.accept')} busy={accepting.busy} onPress={accepting.run} />
      {declining && (
        <ConfirmSheet
          danger
          title={t('requests.declineQuestion')}
          text={t('requests.declineEffects')}
          action={t('requests.declineConfirm')}
          onConfirm={() => answer(false)}
          onClose={() => setDeclining(false)}
        >
          <Row icon="calendar-remove-outline" title={booking.stay.title} detail={format.stay(booking)} />
        </ConfirmSheet>
      )}
    </Line>
  );
}
