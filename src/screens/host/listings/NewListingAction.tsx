import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Action } from '@/components/Action';
import { ErrorNote } from '@/components/Status';
import { useAct } from '@/hooks/useOperation';

export function NewListingAction() {
  const { t } = useTranslation();
  const start = useAct('startListing', ({ listingId }) => router.push(`/host/listings/${listingId}`));
  return (
    <>
      <ErrorNote error={start.error} />
      <Action online icon="plus" label={t('listings.new')} busy={start.busy} onPress={() => start.run({})} />
    </>
  );
}
