import { keepPreviousData } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { monthOf } from '@domain/dates';
import { Loaded } from '@/components/Loaded';
import { Skeleton } from '@/components/Skeleton';
import { Screen } from '@/components/layouts/Screen';
import { useRead } from '@/hooks/useOperation';
import { useStoredDraft } from '../editor/useDraft';
import { Nights } from './Nights';
import { OtherSites } from './OtherSites';

export function CalendarPanel({ listingId }: { listingId: string }) {
  const [month, setMonth] = useState<string>();
  const answer = useRead('getCalendar', { listingId, month }, { placeholderData: keepPreviousData });
  return (
    <Loaded answer={answer} skeleton={<Skeleton height={420} count={1} />}>
      {(calendar) => (
        <>
          <Nights
            listingId={listingId}
            calendar={calendar}
            month={month ?? monthOf(calendar.today)}
            onMonthChange={setMonth}
          />
          <OtherSites listingId={listingId} calendar={calendar} />
        </>
      )}
    </Loaded>
  );
}

export function CalendarScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen
      title={t('steps.calendar')}
      subtitle={useStoredDraft(id).data?.draft.title ?? ''}
      parent="/host/listings"
    >
      <CalendarPanel listingId={id} />
    </Screen>
  );
}
