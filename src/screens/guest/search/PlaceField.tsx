import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { limits } from '@domain/limits';
import type { Place } from '@domain/search/places';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { Loaded } from '@/components/Loaded';
import { PlaceRow, placeKey } from '@/components/PlaceRow';
import { Skeleton } from '@/components/Skeleton';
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

export function PlaceField({ text, suggesting, error, onType, onChoose, onSubmit }: PlaceFieldProps) {
  const { t } = useTranslation();
  const asked = useDebounced(text.trim(), 80);
  const answer = useRead(
    'findPlaces',
    { text: asked },
    { enabled: suggesting && asked !== '', placeholderData: keepPreviousData, staleTime: Infinity },
  );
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
      {suggesting && (
        <Card>
          <Loaded answer={answer} skeleton={<Skeleton height={44} count={2} />}>
            {({ places }) =>
              places.length ? (
                places
                  .slice(0, 5)
                  .map((place) => (
                    <PlaceRow key={placeKey(place)} place={place} onPress={() => onChoose(place)} />
                  ))
              ) : (
                <Note>{t('errors.place_unknown')}</Note>
              )
            }
          </Loaded>
        </Card>
      )}
    </>
  );
}
