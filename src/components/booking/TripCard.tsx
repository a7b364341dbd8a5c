import { useTranslation } from 'react-i18next';
import type { Booking } from '@domain/bookings/booking';
import type { BookingStatus } from '@domain/bookings/lifecycle';
import { useFormat } from '@/hooks/useFormat';
import type { Tone } from '@/theme';
import { Card } from '../Card';
import { Line } from '../Flex';
import { Pill } from '../Status';
import { StayLine } from '../stay/StayLine';

const tones: Record<BookingStatus, Tone> = {
  requested: 'waiting',
  confirmed: 'good',
  completed: 'info',
  declined: 'bad',
  cancelled: 'bad',
  expired: 'neutral',
};

interface TripCardProps {
  booking: Booking;
  /** Stands in place of the city, for a host. */
  guestName?: string;
  isPrivate?: boolean;
  onPress?(): void;
}

export function TripCard({ booking, guestName, isPrivate, onPress }: TripCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { stay, status, guests } = booking;
  const paymentFailed = booking.timeline.some(({ type }) => type === 'capture_failed');
  return (
    <Card onPress={onPress}>
      <StayLine
        {...stay}
        lines={[format.stay(booking), `${guestName || stay.city} · ${t('stay.guests', { count: guests })}`]}
      >
        <Line wrap gap="xs">
          <Pill
            tone={tones[status]}
            label={paymentFailed ? t('trips.paymentFailed') : t(`statuses.${status}`)}
          />
          {isPrivate && <Pill tone="neutral" icon="eye-off-outline" label={t('private.label')} />}
        </Line>
      </StayLine>
    </Card>
  );
}
