import { formatISO } from 'date-fns/formatISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@domain/limits';
import { Action } from '@/components/Action';
import { Chip } from '@/components/Chips';
import { Sheet } from '@/components/Sheet';
import { Stepper } from '@/components/Stepper';
import { StayPicker } from '@/components/calendar/StayPicker';
import { useFormat } from '@/hooks/useFormat';
import { datesIn, guestsIn, tripParams, type Params } from './params';

const anyStay = {
  maxGuests: limits.guests,
  minNights: 1,
  maxNights: limits.nights,
  instantBook: true,
  noticeDays: 0,
  sameDayCutoff: 24,
};

interface TripProps {
  params: Params;
  onChange(params: Params): void;
}

function TripSheet({ params, onChange }: TripProps) {
  const { t } = useTranslation();
  const [dates, setDates] = useState(datesIn(params));
  const [guests, setGuests] = useState(guestsIn(params));
  const [today] = useState(() => formatISO(new Date(), { representation: 'date' }));
  const done = () => onChange(tripParams(dates, guests));
  return (
    <Sheet
      title={t('explore.when')}
      onClose={done}
      footer={<Action label={t('common.done')} onPress={done} />}
    >
      <Stepper
        icon="account-multiple-outline"
        title={t('explore.guests')}
        value={guests}
        min={1}
        max={limits.guests}
        onChange={setGuests}
      />
      <StayPicker
        value={dates}
        onChange={setDates}
        rules={anyStay}
        taken={[]}
        clock={{ date: today, hour: 0 }}
      />
    </Sheet>
  );
}

export function TripChips({ params, onChange, grow }: TripProps & { grow?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const dates = datesIn(params);
  const close = (changes: Params) => {
    setOpen(false);
    onChange(changes);
  };
  return (
    <>
      <Chip
        grow={grow}
        icon="calendar-outline"
        label={dates ? format.shortStay(dates) : t('explore.anyDates')}
        onPress={() => setOpen(true)}
      />
      <Chip
        grow={grow}
        icon="account-multiple-outline"
        label={t('stay.guests', { count: guestsIn(params) })}
        onPress={() => setOpen(true)}
      />
      {open && <TripSheet params={params} onChange={close} />}
    </>
  );
}
