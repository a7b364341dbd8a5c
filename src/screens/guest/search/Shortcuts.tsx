import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chips';
import { Line } from '@/components/Flex';
import { Note } from '@/components/Type';
import { useFormat } from '@/hooks/useFormat';
import { useRecentSearches } from '@/stores/history';
import { sizes } from '@/theme';
import { datesIn, type Params } from './params';
import { showResults } from './showResults';
import { useLocationPermission } from './usePosition';

export const Shortcuts = memo(function Shortcuts({ trip }: { trip: Params }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { searches } = useRecentSearches();
  const location = useLocationPermission();
  return (
    <Line wrap style={styles.shortcuts}>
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
});

const styles = StyleSheet.create({
  // The room is kept while the location permission is being looked up.
  shortcuts: { minHeight: sizes.touch },
});
