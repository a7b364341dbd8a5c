import { useTranslation } from 'react-i18next';
import { contentOf, type Draft } from '@domain/listings/draft';
import { NO_REPUTATION } from '@domain/listings/listing';
import { publicCopy } from '@domain/listings/publicCopy';
import { cardOf } from '@domain/search/search';
import { Sheet } from '@/components/Sheet';
import { AmountLine } from '@/components/stay/Price';
import { StayHeading, StayOverview, StaySurroundings } from '@/components/stay/StayDetails';

export function PreviewSheet({
  listingId,
  draft,
  onClose,
}: {
  listingId: string;
  draft: Draft;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const listing = publicCopy({
    ...contentOf(draft),
    ...NO_REPUTATION,
    id: listingId,
    approxLat: 0,
    approxLng: 0,
    timeZone: 'UTC',
    coverHash: '',
    createdAt: '',
  });
  return (
    <Sheet title={t('editor.preview')} onClose={onClose}>
      <StayHeading card={cardOf(listing)} photos={listing.photos} />
      <AmountLine
        bold
        label={t('editor.nightly')}
        amount={listing.nightlyPrice}
        currency={listing.currency}
      />
      <StayOverview listing={listing} />
      <StaySurroundings listing={listing} withMap={false} />
    </Sheet>
  );
}
