import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StayDates } from '@domain/bookings/stayRules';
import type { StayView } from '@domain/operations/search';
import { Action } from '@/components/Action';
import { StayPicker } from '@/components/calendar/StayPicker';
import { Sheet } from '@/components/Sheet';
import { goBack } from '@/utils/navigation';
import { tripParams } from '../search/params';

/** Lets a guest whose dates will not do choose others, without typing their card again. */
export function ChangeDates({
  view: { listing, taken, clock },
  guests,
  onChanged,
}: {
  view: StayView;
  guests: number;
  onChanged(): void;
}) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const choose = (dates: StayDates | null) => {
    if (!dates) return;
    setOpen(false);
    router.setParams(tripParams(dates, guests));
    onChanged();
  };
  if (guests > listing.maxGuests)
    return (
      <Action
        look="outlined"
        label={t('checkout.backToStay')}
        onPress={() => goBack(`/stays/${listing.id}`)}
      />
    );
  return (
    <>
      <Action
        look="outlined"
        icon="calendar-outline"
        label={t('checkout.otherDates')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('checkout.otherDates')} onClose={() => setOpen(false)}>
          <StayPicker value={null} onChange={choose} rules={listing} taken={taken} clock={clock} />
        </Sheet>
      )}
    </>
  );
}
