import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { StayView } from '@domain/operations/search';
import { Action } from '@/components/Action';
import { Card } from '@/components/Card';
import { PersonLine } from '@/components/PersonLine';
import { Callout, ErrorNote } from '@/components/Status';
import { Note } from '@/components/Type';
import { useAct } from '@/hooks/useOperation';
import { ifSignedIn } from '@/utils/navigation';

export function HostCard({ view: { listing, host, isOwn } }: { view: StayView }) {
  const { t } = useTranslation();
  const ask = useAct('askHost', ({ threadId }) => router.push(`/inbox/${threadId}`));
  return (
    <Card>
      <PersonLine person={host} part={t('stay.yourHost')} />
      <Callout tone="good" icon="check-decagram-outline" title={t('pledge.taken')} text={t('pledge.text')} />
      {listing.hostCancellations > 0 && (
        <Note>{t('stay.hostCancellations', { count: listing.hostCancellations })}</Note>
      )}
      <ErrorNote error={ask.error} />
      {!isOwn && (
        <Action
          online
          look="outlined"
          icon="message-outline"
          label={t('stay.ask')}
          busy={ask.busy}
          onPress={() => ifSignedIn(() => ask.run({ listingId: listing.id }))}
        />
      )}
    </Card>
  );
}
