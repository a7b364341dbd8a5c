import { useTranslation } from 'react-i18next';
import { addressState } from '@domain/bookings/booking';
import type { BookingView } from '@domain/operations/trips';
import { CopyAction } from '@/components/CopyAction';
import { Section } from '@/components/Card';
import { MapInset } from '@/components/map/MapInset';
import { Row } from '@/components/Row';
import { useFreeCancellationDeadline } from '@/components/stay/Notices';
import { Note } from '@/components/Type';

export function Directions({ view: { booking, arrival }, now }: { view: BookingView; now: Date }) {
  const { t } = useTranslation();
  const deadline = useFreeCancellationDeadline(booking.checkIn, booking.stay.city);
  const state = addressState(booking, now);
  if (state === 'gone') return null;
  return (
    <Section title={t('booking.directions')}>
      {arrival ? (
        <>
          <Row
            icon="map-marker-outline"
            title={arrival.address}
            detail={`${arrival.lat.toFixed(5)}, ${arrival.lng.toFixed(5)}`}
            end={<CopyAction label={t('booking.copyAddress')} text={arrival.address} />}
          />
          {arrival.arrivalNotes ? (
            <Row icon="key-outline" title={t('booking.arrivalNotes')} detail={arrival.arrivalNotes} />
          ) : null}
          <MapInset
            still
            label={t('booking.directions')}
            pin={arrival}
            focus={{ lat: arrival.lat, lng: arrival.lng, radiusKm: 1.5 }}
          />
        </>
      ) : (
        <Note>
          {state === 'unconfirmed' ? t('booking.addressOnConfirm') : t('booking.addressHeld', { deadline })}
        </Note>
      )}
    </Section>
  );
}
