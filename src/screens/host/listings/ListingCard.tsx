import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListingRow } from '@domain/operations/hosting';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { ErrorNote, Pill } from '@/components/Status';
import { StayLine } from '@/components/stay/StayLine';
import { useFormat } from '@/hooks/useFormat';
import { act, useAct } from '@/hooks/useOperation';

const tones = { draft: 'neutral', published: 'good', paused: 'waiting', removed: 'bad' } as const;

export function ListingCard({
  listing: { id: listingId, status, takenDown, city, cover, price, ...listing },
}: {
  listing: ListingRow;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const [sheet, setSheet] = useState<'options' | 'remove' | null>(null);
  const close = () => setSheet(null);
  const open = (path: string) => {
    close();
    router.push(path);
  };
  const change = useAct('setListingStatus', close);
  const duplicate = useAct('duplicateListing', (copy) => open(`/host/listings/${copy.listingId}`));
  const title = listing.title || t('listings.untitled');

  return (
    <>
      <Card onPress={() => setSheet('options')}>
        <StayLine
          title={title}
          cover={cover}
          lines={[
            [city, price && `${format.money(price.amount, price.currency)} ${t('stay.aNight')}`]
              .filter(Boolean)
              .join(' · '),
          ]}
        >
          <Pill
            tone={takenDown ? 'bad' : tones[status]}
            label={takenDown ? t('listings.takenDown') : t(`listingStatuses.${status}`)}
          />
        </StayLine>
      </Card>
      {sheet === 'options' && (
        <Sheet title={title} onClose={close}>
          <ErrorNote error={change.error ?? duplicate.error} />
          <Row
            icon="pencil-outline"
            title={t('listings.edit')}
            onPress={() => open(`/host/listings/${listingId}`)}
          />
          <Row
            icon="calendar-outline"
            title={t('steps.calendar')}
            onPress={() => open(`/host/listings/${listingId}/calendar`)}
          />
          {status === 'published' && (
            <Row icon="eye-outline" title={t('listings.view')} onPress={() => open(`/stays/${listingId}`)} />
          )}
          {status === 'published' && (
            <Row
              icon="pause"
              title={t('listings.pause')}
              onPress={() => change.run({ listingId, status: 'paused' })}
            />
          )}
          {status === 'paused' && (
            <Row
              icon="play"
              title={t('listings.resume')}
              onPress={() => change.run({ listingId, status: 'published' })}
            />
          )}
          <Row
            icon="content-duplicate"
            title={t('listings.duplicate')}
            onPress={() => !duplicate.busy && duplicate.run({ listingId })}
          />
          <Row danger icon="delete-outline" title={t('common.remove')} onPress={() => setSheet('remove')} />
        </Sheet>
      )}
      {sheet === 'remove' && (
        <ConfirmSheet
          danger
          title={t('listings.removeQuestion')}
          text={t('listings.removeEffects')}
          action={t('common.remove')}
          onConfirm={() => act('setListingStatus', { listingId, status: 'removed' })}
          onClose={close}
        />
      )}
    </>
  );
}
