import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { latestCheckIn } from '@domain/bookings/stayRules';
import { holdsNight, monthOf, nightsBetween, plusDays, type DateRange, type StayDate } from '@domain/dates';
import type { CalendarBlock } from '@domain/listings/calendar';
import type { HostCalendar } from '@domain/operations/hosting';
import { Action } from '@/components/Action';
import { Card } from '@/components/Card';
import { Line } from '@/components/Flex';
import { Row } from '@/components/Row';
import { Callout, ErrorNote, Pill } from '@/components/Status';
import { Note } from '@/components/Type';
import { MonthView } from '@/components/calendar/MonthView';
import { placeInRange, type DayLook } from '@/components/calendar/days';
import { useFormat } from '@/hooks/useFormat';
import { useAct } from '@/hooks/useOperation';

// Where blocks overlap, the first of these is shown.
const causes = ['booked', 'blocked', 'imported'] as const;
const tones = { booked: 'good', blocked: 'bad', imported: 'info' } as const;
const causeOf = ({ reason, sourceId }: CalendarBlock) =>
  reason === 'booking' ? 'booked' : sourceId ? 'imported' : 'blocked';

interface NightsProps {
  listingId: string;
  calendar: HostCalendar;
  month: string;
  onMonthChange(month: string): void;
}

export function Nights({
  listingId,
  calendar: { today, blocks, guestNames, clashes },
  month,
  onMonthChange,
}: NightsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [range, setRange] = useState<DateRange | null>(null);
  const save = useAct('setNights', () => setRange(null));
  const count = range ? nightsBetween(range.startDate, range.endDate) : 0;
  const datesOf = ({ startDate, endDate }: DateRange) =>
    format.stay({ checkIn: startDate, checkOut: endDate });

  function choose(night: StayDate) {
    save.reset();
    const [first = night, last = night] = range && count === 1 ? [range.startDate, night].sort() : [];
    setRange(count === 1 && first === last ? null : { startDate: first, endDate: plusDays(last, 1) });
  }
  function lookOf(night: StayDate): DayLook {
    const cause = causes.find((name) =>
      blocks.some((block) => causeOf(block) === name && holdsNight(block, night)),
    );
    return {
      disabled: night < today,
      chosen: range ? placeInRange(night, range.startDate, plusDays(range.endDate, -1)) : undefined,
      struck: cause && cause !== 'booked',
      tone: cause && tones[cause],
      note: cause && t(`nightCauses.${cause}`),
    };
  }

  return (
    <>
      {clashes.map((clash) => (
        <Callout
          key={clash.startDate}
          tone="bad"
          icon="calendar-alert"
          text={t('nights.clash', { dates: datesOf(clash) })}
        />
      ))}
      <Card>
        <MonthView
          month={month}
          onMonthChange={onMonthChange}
          firstMonth={monthOf(today)}
          lastMonth={monthOf(latestCheckIn(today))}
          lookOf={lookOf}
          onPress={choose}
        />
        <Line wrap>
          {causes.map((cause) => (
            <Pill key={cause} tone={tones[cause]} label={t(`nightCauses.${cause}`)} />
          ))}
        </Line>
        <Note aria-live="polite">{range ? t('dates.nights', { count }) : t('nights.prompt')}</Note>
        <ErrorNote error={save.error} />
        <Line>
          <Action
            grow
            online
            look="outlined"
            label={t('nights.free')}
            disabled={!range || save.busy}
            onPress={() => range && save.run({ listingId, ...range, blocked: false })}
          />
          <Action
            grow
            online
            look="tonal"
            label={t('nights.block')}
            disabled={!range || save.busy}
            onPress={() => range && save.run({ listingId, ...range, blocked: true })}
          />
        </Line>
        {blocks.map(
          ({ bookingId, ...block }) =>
            bookingId &&
            bookingId in guestNames && (
              <Row
                key={bookingId}
                icon="account-outline"
                title={guestNames[bookingId] || t('booking.yourGuest')}
                detail={datesOf(block)}
                onPress={() => router.push(`/trips/${bookingId}`)}
              />
            ),
        )}
      </Card>
    </>
  );
}
