import { useTranslation } from 'react-i18next';
import { lastFreeCancellationDay } from '@domain/bookings/stayRules';
import type { StayDate } from '@domain/dates';
import { lawNoticeFor, LAWS_AS_OF } from '@domain/laws';
import { useFormat } from '@/hooks/useFormat';
import { Row } from '../Row';
import { Callout } from '../Status';
import { Small } from '../Type';

export function LawNotice({ countryCode }: { countryCode: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const notice = lawNoticeFor(countryCode);
  if (!notice) return null;
  const [country, text, dated] = [
    format.country(countryCode),
    t(`laws.${notice}`),
    t('stay.lawsAsOf', { month: format.month(LAWS_AS_OF) }),
  ];
  if (notice === 'expression') return <Small>{`${country} · ${text} ${dated}`}</Small>;
  return (
    <Callout
      tone="waiting"
      icon="scale-balance"
      title={country}
      text={`${text} ${t('stay.lawsAdvice')} ${dated}`}
    />
  );
}

/** The end of the last free day, as the clock at the stay will show it. */
export function useFreeCancellationDeadline(checkIn: StayDate, city: string): string {
  const { t } = useTranslation();
  const format = useFormat();
  return t('dates.deadline', {
    date: format.date(lastFreeCancellationDay(checkIn)),
    time: format.hour(23, 59),
    city,
  });
}

export function CancellationTerms({
  checkIn,
  city,
  isFree,
}: {
  checkIn: StayDate;
  city: string;
  isFree: boolean;
}) {
  const { t } = useTranslation();
  const deadline = useFreeCancellationDeadline(checkIn, city);
  return isFree ? (
    <Row icon="calendar-check-outline" title={t('terms.free', { deadline })} detail={t('terms.thenHalf')} />
  ) : (
    <Row icon="calendar-alert-outline" title={t('terms.notFree')} detail={t('terms.half')} />
  );
}
