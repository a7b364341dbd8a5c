import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { photoPath } from '@domain/files';
import { distanceKm, type Point } from '@domain/geo';
import { centreOf } from '@domain/listings/listing';
import type { StayCard } from '@domain/search/search';
import { useFormat } from '@/hooks/useFormat';
import { memoryStore } from '@/stores/create';
import { space, useColors } from '@/theme';
import { Card } from '../Card';
import { Column, Line } from '../Flex';
import { Photo } from '../Photo';
import { Pill } from '../Status';
import { Bold, Label, Note, Strong } from '../Type';
import { Heart } from './Heart';
import { About } from './Price';
import { Rating } from './Rating';

/** The card last tapped, from which the stay's screen paints before its own data has come. */
export const useTappedCard = memoryStore({ card: null as StayCard | null });

interface StayCardViewProps {
  card: StayCard;
  /** Where distances are measured from. */
  from?: Point;
  /** Dates and guests to carry on to the stay. */
  params?: Record<string, string | undefined>;
  knownSaved?: boolean;
}

export function StayCardView({ card, from, params, knownSaved }: StayCardViewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const distance =
    from && t('stay.distance', { distance: format.distance(distanceKm(from, centreOf(card))) });
  const open = () => {
    useTappedCard.setState({ card });
    router.push({ pathname: '/stays/[id]', params: { ...params, id: card.id } });
  };
  return (
    <View testID="stay-card">
      <Card flush onPress={open}>
        <Photo path={photoPath(card.cover, 'card')} hash={card.coverHash} style={styles.photo} />
        <Column gap="xs" style={styles.text}>
          <Line spread top>
            <Strong numberOfLines={2}>{card.title}</Strong>
            <Rating {...card} />
          </Line>
          <Note>{[t(`kinds.${card.kind}`), card.city, distance].filter(Boolean).join(' · ')}</Note>
          <Line spread wrap>
            <Note>
              <Bold>{format.money(card.nightlyPrice, card.currency)}</Bold> {t('stay.aNight')}
            </Note>
            {card.total !== undefined && (
              <Label>{t('stay.totalWithFees', { total: format.money(card.total, card.currency) })}</Label>
            )}
          </Line>
          <About amount={card.nightlyPrice} currency={card.currency} />
        </Column>
        {card.instantBook && (
          <View style={styles.instant}>
            <Pill tone="neutral" icon="lightning-bolt" label={t('stay.instant')} />
          </View>
        )}
      </Card>
      <Heart
        listingId={card.id}
        knownSaved={knownSaved}
        style={[styles.heart, { backgroundColor: colors.card }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 16 / 10 },
  text: { padding: space.m },
  instant: { position: 'absolute', top: space.m, left: space.m },
  heart: { position: 'absolute', top: space.s, right: space.s },
});
