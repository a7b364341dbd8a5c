import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListingRow } from '@domain/operations/hosting';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { ErrorNote } from '@/components/Status';
import { act, useAct } from '@/hooks/useOperation';
import { useUnsavedDrafts } from '@/stores/history';
import { flushDraft } from '../editor/useDraft';

interface ListingOptionsProps {
  listing: ListingRow;
  title: string;
  onClose(): void;
}

export function ListingOptions({
  listing: { id: listingId, status, hasChanges },
  title,
  onClose,
}: ListingOptionsProps) {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState<'remove' | 'discard' | null>(null);
  const open = (path: string) => {
    onClose();
    router.push(path);
  };
  const change = useAct('setListingStatus', onClose);
  const duplicate = useAct('duplicateListing', (copy) => open(`/host/listings/${copy.listingId}`));
  const irreversible = {
    remove: () => act('setListingStatus', { listingId, status: 'removed' }),
    async discard() {
      useUnsavedDrafts.setState({ [listingId]: undefined });
      // A save that is still under way would bring the changes back.
      await flushDraft(listingId);
      await act('discardChanges', { listingId });
    },
  };

  if (confirming) {
    return (
      <ConfirmSheet
        danger
        title={t(`listingQuestions.${confirming}.title`)}
        text={t(`listingQuestions.${confirming}.text`)}
        action={confirming === 'remove' ? t('common.remove') : t('form.discard')}
        onConfirm={irreversible[confirming]}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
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
        <>
          <Row icon="eye-outline" title={t('listings.view')} onPress={() => open(`/stays/${listingId}`)} />
          <Row
            icon="pause"
            title={t('listings.pause')}
            onPress={() => change.run({ listingId, status: 'paused' })}
          />
        </>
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
      {hasChanges && (
        <Row icon="undo" title={t('listings.discard')} onPress={() => setConfirming('discard')} />
      )}
      <Row danger icon="delete-outline" title={t('common.remove')} onPress={() => setConfirming('remove')} />
    </Sheet>
  );
}
