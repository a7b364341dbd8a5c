import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { distanceKm, wrapLongitude } from '@domain/geo';
import { centreOf } from '@domain/listings/listing';
import type { Criteria } from '@domain/operations/search';
import { MAX_RADIUS_KM, type Bounds, type Cluster, type StayCard } from '@domain/search/search';
import { Action } from '@/components/Action';
import { MapCanvas } from '@/components/map/MapCanvas';
import type { Circle, MapMarker } from '@/components/map/types';
import { Sheet } from '@/components/Sheet';
import { ErrorNote } from '@/components/Status';
import { useFormat } from '@/hooks/useFormat';
import { PASSING, useRead } from '@/hooks/useOperation';
import { space } from '@/theme';

function circleAround({ south, west, north, east }: Bounds): Circle {
  const centre = {
    lat: (south + north) / 2,
    lng: wrapLongitude((west + east + (east < west ? 360 : 0)) / 2),
  };
  return {
    ...centre,
    radiusKm: Math.min(MAX_RADIUS_KM, Math.max(0.1, distanceKm(centre, { lat: south, lng: west }))),
  };
}

interface ResultsMapProps {
  criteria: Criteria;
  /** The map opens close around these. */
  firstStays: StayCard[];
  onSearchHere(circle: Circle): void;
  cardFor(stay: StayCard): ReactElement;
}

export function ResultsMap({ criteria, firstStays, onSearchHere, cardFor }: ResultsMapProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [focus, setFocus] = useState<Circle>(() => {
    const reach = Math.max(0, ...firstStays.map((stay) => 0.5 + 1.1 * distanceKm(criteria, centreOf(stay))));
    return { lat: criteria.lat, lng: criteria.lng, radiusKm: reach || criteria.radiusKm };
  });
  const [view, setView] = useState<Bounds>();
  const [moved, setMoved] = useState(false);
  const [opened, setOpened] = useState<StayCard[]>([]);
  const answer = useRead(
    'mapStays',
    { ...criteria, view: view as Bounds },
    { ...PASSING, enabled: Boolean(view), placeholderData: keepPreviousData },
  );

  function markerOf({ lat, lng, count, stays }: Cluster): MapMarker {
    const lone = count === 1 ? stays[0] : undefined;
    const text = lone ? format.money(lone.nightlyPrice, lone.currency) : format.number(count);
    return {
      lat,
      lng,
      text,
      label: lone ? `${text}, ${lone.title}` : t('results.count', { count }),
      emphasised: !lone,
      onPress: () =>
        stays.length || !view
          ? setOpened(stays)
          : setFocus({ lat, lng, radiusKm: circleAround(view).radiusKm / 6 }),
    };
  }

  return (
    <View style={styles.fill}>
      <MapCanvas
        label={t('results.map')}
        focus={focus}
        markers={answer.data?.clusters.map(markerOf)}
        onViewChange={(next, byHand) => {
          setView(next);
          if (byHand || (view && circleAround(next).radiusKm > criteria.radiusKm)) setMoved(true);
        }}
      />
      <View style={styles.overlay}>
        <ErrorNote error={answer.error} />
        {moved && view && (
          <Action
            online
            icon="refresh"
            label={t('results.searchHere')}
            onPress={() => {
              setMoved(false);
              onSearchHere(circleAround(view));
            }}
          />
        )}
      </View>
      {opened.length > 0 && (
        <Sheet title={t('results.count', { count: opened.length })} onClose={() => setOpened([])}>
          {opened.map((stay) => (
            <View key={stay.id}>{cardFor(stay)}</View>
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { position: 'absolute', bottom: space.xl, alignSelf: 'center', minWidth: 220, gap: space.s },
});
