import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { coarsen } from '@domain/geo';
import type { Criteria } from '@domain/operations/search';
import { sortOrders } from '@domain/search/search';
import type { Circle } from '@/components/map/types';
import { PASSING, useRawPages } from '@/hooks/useOperation';
import { useRecentSearches } from '@/stores/history';
import { circleIn, circleParams, criteriaIn, definedIn, type Params } from './params';
import { usePosition } from './usePosition';

const SEARCHES_REMEMBERED = 3;

function remember(search: Record<string, string>) {
  useRecentSearches.setState(({ searches }) => ({
    searches: [search, ...searches.filter(({ place }) => place !== search.place)].slice(
      0,
      SEARCHES_REMEMBERED,
    ),
  }));
}

/** The search in the route, and its results. One near the device keeps its place out of the route and the cache. */
export function useResults() {
  const params: Params = useLocalSearchParams<Record<string, string>>();
  const near = Boolean(params.near);
  const position = usePosition(near);
  const [movedTo, setMovedTo] = useState<Circle | null>(null);
  const circle = near
    ? (movedTo ?? (position.data ? { ...position.data, radiusKm: 50 } : null))
    : circleIn(params);
  const criteria = circle && criteriaIn(params, circle);
  const sort = sortOrders.find((order) => order === params.sort) ?? (near ? 'distance' : 'recommended');

  const query = useRawPages(
    'searchStays',
    { ...(criteria as Criteria), sort },
    { enabled: criteria !== null, ...(near && PASSING) },
  );
  // A stay whose price changes between two pages can come twice.
  const stays = useMemo(
    () =>
      query.data && [
        ...new Map(query.data.pages.flatMap((page) => page.stays).map((stay) => [stay.id, stay])).values(),
      ],
    [query.data],
  );

  const written = JSON.stringify(definedIn(params));
  useEffect(() => {
    if (params.place && !near) remember(JSON.parse(written));
  }, [written, params.place, near]);

  const searchHere = (area: Circle) =>
    near
      ? setMovedTo({ ...coarsen(area), radiusKm: Math.ceil(area.radiusKm) })
      : router.setParams({ ...circleParams(area), place: undefined, country: undefined, whole: undefined });

  return {
    params,
    circle,
    criteria,
    sort,
    searchHere,
    isLost: near ? position.isError : !circle,
    total: query.data?.pages[0]?.total,
    pages: { ...query, data: stays },
  };
}
