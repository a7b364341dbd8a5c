import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Destination } from '@domain/search/search';
import { Card } from '@/components/Card';
import { Column, Line } from '@/components/Flex';
import { Photo } from '@/components/Photo';
import { Small, Strong } from '@/components/Type';
import { useFormat } from '@/hooks/useFormat';
import { usePageWidth } from '@/hooks/useWide';
import { sizes, space } from '@/theme';

function Grid({
  destinations,
  onChoose,
}: {
  destinations: Destination[];
  onChoose(destination: Destination): void;
}) {
  const { language } = useFormat();
  const columns = Math.max(2, Math.floor(usePageWidth(sizes.widePage) / 230));
  return (
    <Line wrap gap="none" style={styles.grid}>
      {destinations.map((destination) => (
        <Column key={destination.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
          <Card flush onPress={() => onChoose(destination)} style={styles.card}>
            <Photo path={destination.photoUrl} hash={destination.photoHash} style={styles.photo} />
            <Column gap="none" style={styles.text}>
              <Strong>{destination.name}</Strong>
              <Small>{destination.blurb[language]}</Small>
            </Column>
          </Card>
        </Column>
      ))}
    </Line>
  );
}

/** Spared from being drawn again at each letter typed above it. */
export const Destinations = memo(Grid);

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch', margin: -space.m / 2 },
  cell: { padding: space.m / 2 },
  card: { flexGrow: 1 },
  photo: { aspectRatio: 6 / 5 },
  text: { padding: space.m },
});
