import type { Place } from '@domain/search/places';
import { useFormat } from '@/hooks/useFormat';
import { Row } from './Row';

const icons = {
  town: 'map-marker-outline',
  destination: 'map-marker-star-outline',
  country: 'earth',
} as const;

export const placeKey = ({ name, lat, lng }: Place): string => `${name} ${lat} ${lng}`;

export function PlaceRow({
  place: { name, kind, region, countryCode },
  onPress,
}: {
  place: Place;
  onPress(): void;
}) {
  const country = useFormat().country(countryCode);
  if (kind === 'country') return <Row icon={icons[kind]} title={country} onPress={onPress} />;
  return (
    <Row
      icon={icons[kind]}
      title={name}
      detail={[region !== name && region, country].filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}
