import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { photoPath } from '@domain/files';
import { limits } from '@domain/limits';
import { Action, IconAction } from '@/components/Action';
import { Card, Section } from '@/components/Card';
import { Column, Line } from '@/components/Flex';
import { Photo } from '@/components/Photo';
import { ErrorNote, Pill } from '@/components/Status';
import { Note } from '@/components/Type';
import { Meter } from '@/components/charts/Meter';
import { localCopyOf } from '@/device/files';
import { pickPhotos } from '@/device/photos';
import { useTask } from '@/hooks/useOperation';
import { useCardColumns } from '@/hooks/useWide';
import { fileUrl } from '@/services/files.service';
import { space } from '@/theme';
import { CropSheet } from './CropSheet';
import type { StepProps } from './useDraft';
import type { Upload, Uploads } from './useUploads';

export function PhotosStep({
  draft: { photos },
  edit,
  faultIn,
  uploads: { uploads, add, drop, discard },
}: StepProps & { uploads: Uploads }) {
  const { t } = useTranslation();
  const [cropping, setCropping] = useState<Upload | null>(null);
  const width = useCardColumns() > 1 ? '49%' : '100%';
  const room = limits.photos - photos.length;
  const pick = useTask(async () => (await pickPhotos(room)).forEach((uri) => add({ uri })));
  const startCrop = useTask(async (id: string) =>
    setCropping({ uri: await localCopyOf(fileUrl(photoPath(id, 'full'))), replaces: id }),
  );
  const remove = useTask(discard);
  const moveTo = (id: string, place: number) => {
    const others = photos.filter((other) => other !== id);
    edit({ photos: [...others.slice(0, place), id, ...others.slice(place)] });
  };

  return (
    <>
      <Section title={t('photos.title')}>
        <Note tone={faultIn('photos') ? 'bad' : undefined}>
          {faultIn('photos') ?? t('photos.advice', limits)}
        </Note>
        <ErrorNote error={pick.error ?? startCrop.error ?? remove.error} />
        <Action
          online
          look="tonal"
          icon="image-plus-outline"
          label={t('photos.add')}
          disabled={room <= 0}
          onPress={pick.run}
        />
        {uploads.map((upload) =>
          upload.error ? (
            <Line key={upload.uri}>
              <Column grow>
                <ErrorNote error={upload.error} />
              </Column>
              <IconAction icon="refresh" label={t('common.retry')} onPress={() => add(upload)} />
              <IconAction icon="close" label={t('form.discard')} onPress={() => drop(upload.uri)} />
            </Line>
          ) : (
            <Meter key={upload.uri} label={t('photos.uploading')} share={upload.progress ?? 0} />
          ),
        )}
      </Section>
      <Line wrap spread gap="m">
        {photos.map((id, index) => (
          <Card key={id} flush style={{ width }}>
            <Photo
              isPrivate
              path={photoPath(id, 'card')}
              label={t('stay.photo', { number: index + 1, total: photos.length })}
              style={styles.photo}
            />
            {index === 0 && (
              <View style={styles.cover}>
                <Pill tone="good" icon="star" label={t('photos.cover')} />
              </View>
            )}
            <Line spread style={styles.tools}>
              <IconAction
                icon="arrow-up"
                label={t('photos.earlier')}
                disabled={index === 0}
                onPress={() => moveTo(id, index - 1)}
              />
              <IconAction
                icon="arrow-down"
                label={t('photos.later')}
                disabled={index === photos.length - 1}
                onPress={() => moveTo(id, index + 1)}
              />
              <IconAction
                icon="star-outline"
                label={t('photos.makeCover')}
                disabled={index === 0}
                onPress={() => moveTo(id, 0)}
              />
              <IconAction icon="crop" label={t('photos.crop')} onPress={() => startCrop.run(id)} />
              <IconAction icon="delete-outline" label={t('common.remove')} onPress={() => remove.run(id)} />
            </Line>
          </Card>
        ))}
      </Line>
      {cropping && (
        <CropSheet
          uri={cropping.uri}
          onClose={() => setCropping(null)}
          onCrop={(crop) => {
            add({ ...cropping, crop });
            setCropping(null);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2 },
  cover: { position: 'absolute', top: space.m, left: space.m },
  tools: { padding: space.xs },
});
