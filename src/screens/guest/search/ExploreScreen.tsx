import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refuse } from '@domain/errors';
import type { Place } from '@domain/search/places';
import type { Destination } from '@domain/search/search';
import { Action } from '@/components/Action';
import { Hero } from '@/components/Card';
import { Chip } from '@/components/Chips';
import { Line } from '@/components/Flex';
import { Screen } from '@/components/layouts/Screen';
import { Loaded } from '@/components/Loaded';
import { Skeleton } from '@/components/Skeleton';
import { Body, Greeting, Note, Title } from '@/components/Type';
import { useErrorText } from '@/hooks/useErrorText';
import { useFormat } from '@/hooks/useFormat';
import { useRead, useTask } from '@/hooks/useOperation';
import { call } from '@/services/calls.service';
import { useRecentSearches } from '@/stores/history';
import { sizes } from '@/theme';
import { Destinations } from './Destinations';
import { datesIn, definedIn, placeParams, type Params } from './params';
import { PlaceField } from './PlaceField';
import { TripChips } from './TripChips';
import { useLocationPermission } from './usePosition';

const showResults = (params: Params) => router.push({ pathname: '/search', params: definedIn(params) });

function Shortcuts({ trip }: { trip: Params }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { searches } = useRecentSearches();
  const location = useLocationPermission();
  return (
    <Line wrap>
      {location.status === 'granted' && (
        <Chip
          icon="near-me"
          label={t('explore.nearMe')}
          onPress={() => showResults({ ...trip, near: '1' })}
        />
      )}
      {location.status === 'undetermined' && (
        <Chip icon="crosshairs-gps" label={t('explore.askLocation')} onPress={location.ask} />
      )}
      {location.status === 'denied' && <Note>{t('explore.typeAPlace')}</Note>}
      {searches.map((search) => {
        const dates = datesIn(search);
        return (
          <Chip
            key={search.place}
            icon="history"
            label={[search.place, dates && format.shortStay(dates)].filter(Boolean).join(' · ')}
            onPress={() => showResults(search)}
          />
        );
      })}
    </Line>
  );
}

export function ExploreScreen() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const destinations = useRead('listDestinations', {});
  const [text, setText] = useState('');
  const [place, setPlace] = useState<Omit<Place, 'region'> | null>(null);
  const [trip, setTrip] = useState<Params>({});
  const [cardsTapped, setCardsTapped] = useState(0);

  const choose = useCallback((chosen: Omit<Place, 'region'>) => {
    setPlace(chosen);
    setText(chosen.name);
  }, []);
  const chooseCard = useCallback(
    (destination: Destination) => {
      choose({ ...destination, kind: 'destination' });
      setCardsTapped((count) => count + 1);
    },
    [choose],
  );
  const search = useTask(
    async () => place ?? (await call('findPlaces', { text })).places[0] ?? refuse('place_unknown'),
    (found) => {
      choose(found);
      showResults({ ...placeParams(found), ...trip });
    },
  );
  const type = (typed: string) => {
    setText(typed);
    setPlace(null);
    search.reset();
  };
  const fault = text.trim() ? errorText(search.error) : t('explore.placeNeeded');

  return (
    <Screen
      title={t('explore.title')}
      maxWidth={sizes.widePage}
      savedAt={destinations.dataUpdatedAt}
      scrollKey={String(cardsTapped)}
    >
      <Hero>
        <Greeting>{t('explore.greeting')}</Greeting>
        <Body quiet>{t('explore.promise')}</Body>
        <PlaceField
          text={text}
          suggesting={!place && text.trim() !== '' && !search.error}
          error={search.error && !place ? fault : undefined}
          onType={type}
          onChoose={choose}
          onSubmit={() => search.run()}
        />
        <Line wrap>
          <TripChips grow params={trip} onChange={setTrip} />
        </Line>
        <Action icon="magnify" label={t('common.search')} busy={search.busy} onPress={search.run} />
      </Hero>
      <Shortcuts trip={trip} />
      <Loaded answer={destinations} skeleton={<Skeleton height={220} count={2} />}>
        {(answer) => (
          <>
            {answer.destinations.length > 0 && <Title>{t('explore.popular')}</Title>}
            <Destinations destinations={answer.destinations} onChoose={chooseCard} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
