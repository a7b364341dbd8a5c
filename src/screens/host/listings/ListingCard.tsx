import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListingRow } from '@domain/operations/hosting';
import { Card } from '@/components/Card';
import { Line } from '@/components/Flex';
import { Pill } from '@/components/Status';
import { StayLine } from '@/components/stay/StayLine';
import { useFormat } from '@/hooks/useFormat';
import { ListingOptions } from './ListingOptions';

const tones = { draft: 'neutral', published: 'good', paused: 'waiting', removed: 'bad' } as const;

export function ListingCard({ listing }: { listing: ListingRow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { status, takenDown, hasChanges, city, cover, price } = listing;
  const title = listing.title || t('listings.untitled');
  const facts = [city, price && `${format.money(price.amount, price.currency)} ${t('stay.aNight')}`];
  return (
    <>
      <Card onPress={() => setOpen(true)}>
        <StayLine title={title} cover={cover} lines={[facts.filter(Boolean).join(' · ')]}>
          <Line wrap gap="xs">
            <Pill
              tone={takenDown ? 'bad' : tones[status]}
              label={takenDown ? t('listings.takenDown') : t(`listingStatuses.${status}`)}
            />
            {hasChanges && <Pill tone="info" label={t('listings.changed')} />}
          </Line>
        </StayLine>
      </Card>
      {open && <ListingOptions listing={listing} title={title} onClose={() => setOpen(false)} />}
    </>
  );
}
