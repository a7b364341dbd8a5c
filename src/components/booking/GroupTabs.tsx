import { useTranslation } from 'react-i18next';
import { tripGroupNames, type TripGroup } from '@domain/bookings/lifecycle';
import { Chip, Strip } from '../Chips';
import { Line } from '../Flex';

export function GroupTabs({ value, onChange }: { value: TripGroup; onChange(group: TripGroup): void }) {
  const { t } = useTranslation();
  return (
    <Strip>
      <Line role="radiogroup" aria-label={t('trips.title')}>
        {tripGroupNames.map((group) => (
          <Chip
            key={group}
            role="radio"
            label={t(`groups.${group}`)}
            selected={group === value}
            onPress={() => onChange(group)}
          />
        ))}
      </Line>
    </Strip>
  );
}
