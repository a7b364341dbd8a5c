import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { editorSteps, faultsOf, type EditorStep } from '@domain/listings/draft';
import { Action, IconAction } from '@/components/Action';
import { Line } from '@/components/Flex';
import { Loaded } from '@/components/Loaded';
import { ErrorNote } from '@/components/Status';
import { Small } from '@/components/Type';
import { Screen } from '@/components/layouts/Screen';
import { CalendarPanel } from '../calendar/CalendarScreen';
import { AddressStep } from './AddressStep';
import { AmenitiesStep, BookingStep, CapacityStep, KindStep } from './BasicSteps';
import { DescriptionStep } from './DescriptionStep';
import { PhotosStep } from './PhotosStep';
import { PreviewSheet } from './PreviewSheet';
import { PriceStep } from './PriceStep';
import { Publisher } from './Publisher';
import { StepDiscs } from './StepDiscs';
import { useDraft, type StepProps } from './useDraft';
import { useUploads, type Uploads } from './useUploads';

const views: Record<EditorStep, ComponentType<StepProps & { uploads: Uploads }>> = {
  kind: KindStep,
  address: AddressStep,
  capacity: CapacityStep,
  amenities: AmenitiesStep,
  photos: PhotosStep,
  description: DescriptionStep,
  price: PriceStep,
  booking: BookingStep,
  calendar: CalendarPanel,
};

const goTo = (step: EditorStep) => router.setParams({ step });

export function EditorScreen() {
  const { t } = useTranslation();
  const { id: listingId, ...params } = useLocalSearchParams<{ id: string; step?: string }>();
  const { answer, draft, edit, isSaved, saveError } = useDraft(listingId);
  const uploads = useUploads(listingId, edit);
  const [previewing, setPreviewing] = useState(false);
  const [triedToPublish, setTriedToPublish] = useState(false);

  const step = editorSteps.find((name) => name === params.step) ?? 'kind';
  const [previous, next] = [-1, 1].map((offset) => editorSteps[editorSteps.indexOf(step) + offset]);
  const faults = draft && triedToPublish ? faultsOf(draft) : [];
  const faultIn: StepProps['faultIn'] = (field) =>
    faults.filter((fault) => fault.field === field).map(({ problem }) => t(`faults.${problem}`))[0];
  const Step = views[step];

  const footer = draft && (
    <>
      <ErrorNote error={!isSaved && saveError} />
      <Line>
        {previous && (
          <IconAction
            look="outlined"
            icon="chevron-left"
            label={t('editor.previous')}
            onPress={() => goTo(previous)}
          />
        )}
        <Publisher
          listingId={listingId}
          draft={draft}
          prominent={!next}
          disabled={uploads.busy}
          onTry={() => setTriedToPublish(true)}
          onGoTo={goTo}
        />
        {next && <Action grow label={t('editor.next')} onPress={() => goTo(next)} />}
      </Line>
    </>
  );
  return (
    <Screen
      title={draft?.title || t('listings.new')}
      subtitle={draft ? t(isSaved ? 'editor.saved' : 'editor.unsaved') : ''}
      parent="/host/listings"
      scrollKey={step}
      footer={footer}
      actions={
        draft && (
          <IconAction icon="eye-outline" label={t('editor.preview')} onPress={() => setPreviewing(true)} />
        )
      }
      toolbar={<StepDiscs current={step} atFault={faults.map((fault) => fault.step)} onChoose={goTo} />}
    >
      <Loaded answer={{ ...answer, data: draft }}>
        {(loaded) => (
          <>
            <Step listingId={listingId} draft={loaded} edit={edit} faultIn={faultIn} uploads={uploads} />
            {answer.data?.status !== 'draft' && <Small centred>{t('editor.publishToShow')}</Small>}
          </>
        )}
      </Loaded>
      {previewing && draft && (
        <PreviewSheet listingId={listingId} draft={draft} onClose={() => setPreviewing(false)} />
      )}
    </Screen>
  );
}
