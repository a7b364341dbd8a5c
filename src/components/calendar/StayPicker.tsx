import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { latestCheckIn, nightsOf, objectionTo, type StayDates } from '@domain/bookings/stayRules';
import { holdsNight, monthOf, plusDays, type DateRange, type StayDate, type WallClock } from '@domain/dates';
import type { StayRules } from '@domain/listings/listing';
import { useFormat } from '@/hooks/useFormat';
import { Action } from '../Action';
import { Column, Line } from '../Flex';
import { Note } from '../Type';
import { MonthView } from './MonthView';
import { placeInRange, type DayLook } from './days';

interface StayPickerProps {
  value: StayDates | null;
  onChange(dates: StayDates | null): void;
  rules: StayRules;
  taken: DateRange[];
  clock: WallClock;
}

/** A day can be tapped only if the server's own rules would let a stay start or end on it. */
export function StayPicker({ value, onChange, rules, taken, clock }: StayPickerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [month, setMonth] = useState(
    monthOf(value && value.checkIn > clock.date ? value.checkIn : clock.date),
  );
  const [start, setStart] = useState<StayDate | null>(null);
  const fits = (checkIn: StayDate, checkOut: StayDate) =>
    !objectionTo({ checkIn, checkOut, guests: 1 }, rules, taken, clock);

  function lookOf(day: StayDate): DayLook {
    const disabled = start && day > start ? !fits(start, day) : !fits(day, plusDays(day, rules.minNights));
    const first = start ?? value?.checkIn;
    const chosen = first ? placeInRange(day, first, value?.checkOut ?? first) : undefined;
    if (day === first) return { disabled, chosen, note: t('invoice.checkIn') };
    if (chosen === 'last') return { disabled, chosen, note: t('invoice.checkOut') };
    const struck = disabled && taken.some((range) => holdsNight(range, day));
    return { disabled, struck, chosen, note: struck ? t('dates.taken') : undefined };
  }

  function choose(day: StayDate | null) {
    const dates = start && day && day > start ? { checkIn: start, checkOut: day } : null;
    setStart(dates || day === start ? null : day);
    onChange(dates);
  }

  const prompt = start ? t('dates.pickCheckOut') : t('dates.pickCheckIn');
  return (
    <Column gap="none">
      <MonthView
        month={month}
        onMonthChange={setMonth}
        firstMonth={monthOf(clock.date)}
        lastMonth={monthOf(plusDays(latestCheckIn(clock.date), rules.maxNights))}
        lookOf={lookOf}
        onPress={choose}
      />
      <Line spread>
        <Note aria-live="polite">
          {value ? `${format.stay(value)} · ${t('dates.nights', { count: nightsOf(value) })}` : prompt}
        </Note>
        <Action
          look="text"
          label={t('dates.clear')}
          disabled={!start && !value}
          onPress={() => choose(null)}
        />
      </Line>
    </Column>
  );
}
