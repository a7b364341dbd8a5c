import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sortOrders, type StayCard } from '@domain/search/search';
import { Action, IconAction } from '@/components/Action';
import { Chip, Strip } from '@/components/Chips';
import { Column } from '@/components/Flex';
import { Empty } from '@/components/Loaded';
import { byId, PagedList } from '@/components/Paged';
import { Select } from '@/components/Select';
import { Skeleton } from '@/components/Skeleton';
import { Screen } from '@/components/layouts/Screen';
import { LawNotice } from '@/components/stay/Notices';
import { StayCardView } from '@/components/stay/StayCardView';
import { useCardColumns, useWide } from '@/hooks/useWide';
import { space } from '@/theme';
import { goBack } from '@/utils/navigation';
import { FilterSheet } from './FilterSheet';
import { ResultsMap } from './ResultsMap';
import { TripChips } from './TripChips';
import { datesIn, definedIn, filterNames, guestsIn, noFilters, tripParams } from './params';
import { useResults } from './useResults';

export function ResultsScreen() {
  const { t } = useTranslation();
  const { params, circle, criteria, sort, searchHere, isLost, total, pages } = useResults();
  const [wide, columns] = [useWide(), useCardColumns()];
  const [filtering, setFiltering] = useState(false);
  const filters = filterNames.filter((name) => params[name]).length;
  const mapOnly = !wide && params.view === 'map';

  const cardFor = (card: StayCard) => (
    <StayCardView
      card={card}
      from={params.whole ? undefined : (circle ?? undefined)}
      params={definedIn(tripParams(datesIn(params), guestsIn(params)))}
    />
  );
  const countries = new Set([params.country ?? '', ...(pages.data ?? []).map((stay) => stay.countryCode)]);
  const notices = [...countries].map((code) => <LawNotice key={code} countryCode={code} />);
  const elsewhere = <Action look="text" label={t('results.elsewhere')} onPress={() => goBack('/')} />;
  // The map waits for the first results and then stays while later ones load, so that it keeps its place.
  const [hasLoaded, setHasLoaded] = useState(false);
  if (pages.data && !hasLoaded) setHasLoaded(true);
  const shownMap = hasLoaded && criteria && (
    <ResultsMap
      criteria={criteria}
      firstStays={pages.data ?? []}
      onSearchHere={searchHere}
      cardFor={cardFor}
    />
  );

  const toolbar = (
    <Strip>
      <Chip
        icon="tune-variant"
        selected={filters > 0}
        label={filters ? `${t('filters.title')} (${filters})` : t('filters.title')}
        onPress={() => setFiltering(true)}
      />
      <TripChips params={params} onChange={router.setParams} />
    </Strip>
  );
  const list = (
    <PagedList
      key={JSON.stringify([criteria, sort])}
      pages={pages}
      keyOf={byId}
      columns={wide ? 1 : columns}
      skeleton={<Skeleton height={320} count={2} />}
      header={
        <>
          {notices}
          <Select
            icon="sort"
            title={t('results.sort')}
            value={sort}
            options={sortOrders}
            labelOf={(order) => t(`sorts.${order}`)}
            onChange={(order) => router.setParams({ sort: order })}
          />
        </>
      }
      empty={
        <Empty icon="home-search-outline" title={t('results.none')} text={t('results.noneWhy')}>
          {filters > 0 && <Action label={t('filters.clear')} onPress={() => router.setParams(noFilters)} />}
          {elsewhere}
        </Empty>
      }
    >
      {cardFor}
    </PagedList>
  );

  return (
    <Screen
      fixed
      maxWidth="100%"
      parent="/"
      toolbar={toolbar}
      savedAt={pages.dataUpdatedAt}
      title={params.near ? t('explore.nearMe') : (params.place ?? t('results.thisArea'))}
      subtitle={total === undefined ? '' : t('results.count', { count: total })}
      actions={
        !wide && (
          <IconAction
            icon={mapOnly ? 'format-list-bulleted' : 'map-outline'}
            label={mapOnly ? t('results.list') : t('results.map')}
            onPress={() => router.setParams({ view: mapOnly ? undefined : 'map' })}
          />
        )
      }
    >
      {isLost ? (
        <Empty icon="map-marker-question-outline" title={t('results.lost')} text={t('results.lostWhy')}>
          {elsewhere}
        </Empty>
      ) : (
        <View style={styles.panes}>
          {!(mapOnly && shownMap) && <View style={wide ? styles.beside : styles.fill}>{list}</View>}
          {(wide || mapOnly) && shownMap && (
            <View style={styles.fill}>
              {mapOnly && <Column style={styles.notices}>{notices}</Column>}
              {shownMap}
            </View>
          )}
        </View>
      )}
      {filtering && circle && (
        <FilterSheet
          params={params}
          circle={circle}
          onClose={() => setFiltering(false)}
          onApply={(chosen) => {
            setFiltering(false);
            router.setParams(chosen);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  beside: { width: 420 },
  notices: { paddingHorizontal: space.l, paddingBottom: space.xs },
});
