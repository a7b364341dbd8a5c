import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reviewObstacle } from '@domain/bookings/booking';
import { planCancellation } from '@domain/bookings/changes';
import { isRefusal } from '@domain/errors';
import type { BookingView } from '@domain/operations/trips';
import { Action } from '@/components/Action';
import { Card } from '@/components/Card';
import { HelpSheet } from '@/components/HelpSheet';
import { PersonLine } from '@/components/PersonLine';
import { ReportSheet } from '@/components/ReportSheet';
import { Row } from '@/components/Row';
import { ErrorNote } from '@/components/Status';
import { Toggle } from '@/components/Toggle';
import { Note } from '@/components/Type';
import { useBookingThread } from '@/components/booking/useBookingThread';
import { addToCalendar } from '@/device/calendar';
import { act, useTask } from '@/hooks/useOperation';
import { forgetSearches } from '@/stores/history';
import { useActivity, useSession } from '@/stores/session';
import { flash } from '@/utils/flash';
import { CancelSheet } from './CancelSheet';
import { ReviewSheet } from './ReviewSheet';

interface ActionsProps {
  view: BookingView;
  now: Date;
}

export function Contact({ view: { booking, role, other }, now }: ActionsProps) {
  const { t } = useTranslation();
  const [reviewing, setReviewing] = useState(false);
  const message = useBookingThread(booking.id);
  const obstacle = role === 'guest' ? reviewObstacle(booking, now) : 'review_not_open';
  return (
    <Card>
      <PersonLine person={other} part={role === 'guest' ? t('stay.yourHost') : t('booking.yourGuest')} />
      {!obstacle && (
        <Action online icon="star-outline" label={t('reviews.write')} onPress={() => setReviewing(true)} />
      )}
      {obstacle && obstacle !== 'review_not_open' && <Note>{t(`errors.${obstacle}`)}</Note>}
      <ErrorNote error={message.error} />
      <Action
        online
        look="outlined"
        icon="message-outline"
        label={t('booking.message')}
        busy={message.busy}
        onPress={message.open}
      />
      {reviewing && <ReviewSheet bookingId={booking.id} onClose={() => setReviewing(false)} />}
    </Card>
  );
}

export function BookingActions({ view: { booking, role }, now }: ActionsProps) {
  const { t } = useTranslation();
  const bookingId = booking.id;
  const [sheet, setSheet] = useState<'cancel' | 'help' | 'report' | null>(null);
  const close = () => setSheet(null);
  const isPrivate = useSession(({ user }) => bookingId in (user?.privateTrips ?? {}));
  const plan = planCancellation(booking, role, now);

  const calendar = useTask(
    addToCalendar,
    (allowed) => allowed || flash(t('booking.calendarDenied'), 'danger'),
  );
  const privacy = useTask(async (keepPrivate: boolean) => {
    useActivity.setState({ tripAtHand: bookingId });
    await act('setTripPrivacy', { bookingId, keepPrivate });
    if (keepPrivate) forgetSearches();
  });

  return (
    <Card>
      {role === 'guest' && (
        <Toggle
          icon="eye-off-outline"
          title={t('private.keep')}
          detail={t('private.keepDetail')}
          value={isPrivate}
          disabled={privacy.busy}
          onChange={privacy.run}
        />
      )}
      {booking.status === 'confirmed' && (
        <Row
          icon="calendar-plus"
          title={t('booking.addToCalendar')}
          detail={t('booking.calendarDetail')}
          onPress={() => calendar.run(booking)}
        />
      )}
      <ErrorNote error={privacy.error ?? calendar.error} />
      <Row icon="lifebuoy" title={t('help.get')} onPress={() => setSheet('help')} />
      {(booking.status === 'declined' || booking.status === 'cancelled') && (
        <Row icon="flag-outline" title={t('reportSubjects.booking')} onPress={() => setSheet('report')} />
      )}
      {!isRefusal(plan) && (
        <Row
          danger
          icon="calendar-remove-outline"
          title={plan.move === 'withdrawn' ? t('cancel.withdraw') : t('cancel.start')}
          onPress={() => setSheet('cancel')}
        />
      )}
      {sheet === 'cancel' && !isRefusal(plan) && (
        <CancelSheet booking={booking} plan={plan} onClose={close} />
      )}
      {sheet === 'help' && <HelpSheet bookingId={bookingId} onClose={close} />}
      {sheet === 'report' && <ReportSheet subject="booking" subjectId={bookingId} onClose={close} />}
    </Card>
  );
}
