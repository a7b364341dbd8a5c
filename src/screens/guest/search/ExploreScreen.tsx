import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { refuse } from '@domain/errors';
import type { Place } from '@domain/search/places';
import type { Destination } from '@domain/search/search';
import { Action } from '@/components/Action';
import { Hero } from '@/components/Card';
import { Column, Line } from '@/components/Flex';
import { Loaded } from '@/components/Loaded';
import { Skeleton } from '@/components/Skeleton';
import { Body, Greeting, Title } from '@/components/Type';
import { Screen } from '@/components/layouts/Screen';
import { useErrorText } from '@/hooks/useErrorText';
import { useRead, useTask } from '@/hooks/useOperation';
import { usePageWidth } from '@/hooks/useWide';
import { call } from '@/services/calls.service';
import { sizes, space } from '@/theme';
import { Destinations } from './Destinations';
import { PlaceField } from './PlaceField';
import { Shortcuts } from './Shortcuts';
import { TripChips } from './TripChips';
import { placeParams, type Params } from './params';
import { showResults } from './showResults';

// On a shorter screen the greeting would push the suggestions behind the keyboard.
const HEIGHT_FOR_GREETING = 700;

export function ExploreScreen() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const destinations = useRead('listDestinations', {});
  const inOneRow = usePageWidth() > sizes.page;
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
  const suggesting = !place && text.trim() !== '' && !search.error;
  const isCramped = useWindowDimensions().height < HEIGHT_FOR_GREETING && suggesting;
  const fault = text.trim() ? errorText(search.error) : t('explore.placeNeeded');

  return (
    <Screen
      title={t('explore.title')}
      maxWidth={sizes.widePage}
      savedAt={destinations.dataUpdatedAt}
      scrollKey={String(cardsTapped)}
    >
      <Hero>
        {!isCramped && (
          <>
            <Greeting>{t('explore.greeting')}</Greeting>
            <Body quiet>{t('explore.promise')}</Body>
          </>
        )}
        <Column style={inOneRow && styles.row}>
          <Column grow={inOneRow}>
            <PlaceField
              text={text}
              suggesting={suggesting}
              error={search.error && !place ? fault : undefined}
              onType={type}
              onChoose={choose}
              onSubmit={() => search.run()}
            />
          </Column>
          <Line wrap style={[styles.rest, inOneRow && styles.besideField]}>
            <TripChips grow params={trip} onChange={setTrip} />
            <Column style={!inOneRow && styles.ownLine}>
              <Action
                grow
                icon="magnify"
                label={t('common.search')}
                busy={search.busy}
                onPress={search.run}
              />
            </Column>
          </Line>
        </Column>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  rest: { alignItems: 'stretch', alignContent: 'stretch', rowGap: space.m },
  // Level with the field's outline, above which Paper leaves room for the label.
  besideField: { minHeight: 50, marginTop: 6 },
  ownLine: { width: '100%' },
});
