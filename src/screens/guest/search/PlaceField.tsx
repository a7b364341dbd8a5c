import { keepPreviousData } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@domain/limits';
import type { Place } from '@domain/search/places';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { PagedRows } from '@/components/Paged';
import { placeKey, PlaceRow } from '@/components/PlaceRow';
import { Note } from '@/components/Type';
import { useDebounced } from '@/hooks/useDebounced';
import { useRead } from '@/hooks/useOperation';

interface PlaceFieldProps {
  text: string;
  suggesting: boolean;
  error?: string;
  onType(text: string): void;
  onChoose(place: Place): void;
  onSubmit(): void;
}

const SUGGESTIONS_SHOWN = 5;

const Suggestions = memo(function Suggestions({
  text,
  onChoose,
}: Pick<PlaceFieldProps, 'text' | 'onChoose'>) {
  const { t } = useTranslation();
  const answer = useRead(
    'findPlaces',
    { text },
    { enabled: text !== '', placeholderData: keepPreviousData, staleTime: Infinity },
  );
  return (
    <Card>
      <PagedRows
        pages={{
          data: answer.data?.places.slice(0, SUGGESTIONS_SHOWN),
          error: answer.error,
          refetch: answer.refetch,
        }}
        keyOf={placeKey}
        empty={<Note>{t('errors.place_unknown')}</Note>}
      >
        {(place) => <PlaceRow place={place} onPress={() => onChoose(place)} />}
      </PagedRows>
    </Card>
  );
});

export function PlaceField({ text, suggesting, error, onType, onChoose, onSubmit }: PlaceFieldProps) {
  const { t } = useTranslation();
  const asked = useDebounced(text.trim(), 80);
  return (
    <>
      <Field
        label={t('explore.where')}
        value={text}
        error={error}
        onChangeText={onType}
        onSubmitEditing={onSubmit}
        maxLength={limits.shortText}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
      />
      {suggesting && <Suggestions text={asked} onChoose={onChoose} />}
    </>
  );
}
