import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { centreOf, type Listing } from '@domain/listings/listing';
import type { StayCard } from '@domain/search/search';
import { useFormat } from '@/hooks/useFormat';
import { Section } from '../Card';
import { Column, Line } from '../Flex';
import { Icon } from '../Icon';
import { LongText } from '../LongText';
import { Row } from '../Row';
import { Pill } from '../Status';
import { Body, Headline, Note, Small } from '../Type';
import { MapInset } from '../map/MapInset';
import { Gallery } from './Gallery';
import { LawNotice } from './Notices';
import { Rating } from './Rating';
import { HouseRules, Tips } from './Tips';
import { iconOfAmenity } from './icons';

export function StayHeading({ card, photos }: { card: StayCard; photos?: string[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    t(`kinds.${card.kind}`),
    card.style && t(`styles.${card.style}`),
    card.city && `${card.city}, ${format.country(card.countryCode)}`,
  ];
  return (
    <>
      {card.cover ? <Gallery cover={card.cover} coverHash={card.coverHash} photos={photos} /> : null}
      <Column gap="xs">
        {card.title ? <Headline>{card.title}</Headline> : null}
        <Body quiet>{facts.filter(Boolean).join(' · ')}</Body>
        <Rating {...card} />
      </Column>
    </>
  );
}

export function StayOverview({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const rooms = [
    t('stay.guests', { count: listing.maxGuests }),
    t('stay.bedrooms', { count: listing.bedrooms }),
    t('stay.beds', { count: listing.beds }),
    t('stay.bathrooms', { count: listing.bathrooms }),
  ];
  return (
    <>
      <LawNotice countryCode={listing.countryCode} />
      <Section title={t('stay.theSpace')}>
        <Note>{rooms.join(' · ')}</Note>
        <Line wrap>
          {listing.lgbtqOwned && <Pill tone="info" icon="home-heart" label={t('stay.owned')} />}
          {listing.childrenWelcome && <Pill tone="good" icon="teddy-bear" label={t('stay.children')} />}
          <Pill
            tone="neutral"
            icon={listing.instantBook ? 'lightning-bolt' : 'clock-outline'}
            label={listing.instantBook ? t('stay.instant') : t('stay.onRequest')}
          />
        </Line>
        {listing.description ? <LongText text={listing.description} /> : null}
        {listing.accessNotes ? (
          <Row icon="wheelchair-accessibility" title={t('stay.access')} detail={listing.accessNotes} />
        ) : null}
        {listing.registrationNumber ? (
          <Small>{t('stay.registration', { registrationNumber: listing.registrationNumber })}</Small>
        ) : null}
      </Section>
      {listing.amenities.length > 0 && (
        <Section title={t('stay.amenities')}>
          <Line wrap gap="m">
            {listing.amenities.map((name) => (
              <Line key={name} style={styles.amenity}>
                <Icon name={iconOfAmenity[name]} size={20} />
                <Note quiet={false}>{t(`amenities.${name}`)}</Note>
              </Line>
            ))}
          </Line>
        </Section>
      )}
    </>
  );
}

export function StaySurroundings({ listing, withMap = true }: { listing: Listing; withMap?: boolean }) {
  const { t } = useTranslation();
  const area = centreOf(listing);
  return (
    <>
      <Tips tips={listing.tips} />
      {withMap && (
        <Section title={t('stay.area')}>
          <MapInset still label={t('stay.area')} area={area} focus={{ ...area, radiusKm: 2.5 }} />
          <Note>{listing.holdAddress ? t('stay.addressHeld') : t('stay.addressLater')}</Note>
        </Section>
      )}
      <HouseRules {...listing} />
    </>
  );
}

const styles = StyleSheet.create({
  amenity: { minWidth: '47%', maxWidth: '100%' },
});
