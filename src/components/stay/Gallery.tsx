import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { photoPath } from '@domain/files';
import { corners, sizes, space, useColors } from '@/theme';
import { IconAction } from '../Action';
import { Photo } from '../Photo';
import { Pill } from '../Status';

/** The cover lies underneath at the size that its card showed, so it is there before anything has loaded. */
export function Gallery({
  cover,
  coverHash,
  photos,
}: {
  cover: string;
  coverHash: string;
  photos?: string[];
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const carousel = useRef<CarouselRef>(null);
  const [shown, setShown] = useState(0);
  const arrow = [styles.arrow, { backgroundColor: colors.card }];
  return (
    <View style={styles.gallery}>
      <Photo path={photoPath(cover, 'card')} hash={coverHash} style={StyleSheet.absoluteFill} />
      {photos && (
        <Carousel
          ref={carousel}
          data={photos}
          loop={false}
          renderWindowSize={3}
          onSnapToItem={setShown}
          onConfigurePanGesture={(pan) => pan.activeOffsetX([-10, 10])}
          style={styles.fill}
          renderItem={({ item, index }) => (
            <Photo
              path={photoPath(item, 'full')}
              label={t('stay.photo', { number: index + 1, total: photos.length })}
              style={[styles.fill, index === 0 && { backgroundColor: colors.clear }]}
            />
          )}
        />
      )}
      {photos && photos.length > 1 && (
        <>
          <IconAction
            icon="chevron-left"
            label={t('stay.previousPhoto')}
            disabled={shown === 0}
            onPress={() => carousel.current?.prev()}
            style={[arrow, styles.left]}
          />
          <IconAction
            icon="chevron-right"
            label={t('stay.nextPhoto')}
            disabled={shown === photos.length - 1}
            onPress={() => carousel.current?.next()}
            style={[arrow, styles.right]}
          />
          <View style={styles.count}>
            <Pill tone="neutral" label={`${shown + 1} / ${photos.length}`} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { aspectRatio: 3 / 2, borderRadius: corners.hero, overflow: 'hidden' },
  fill: { width: '100%', height: '100%' },
  arrow: { position: 'absolute', bottom: space.s },
  left: { right: sizes.touch + 2 * space.s },
  right: { right: space.s },
  count: { position: 'absolute', left: space.m, bottom: space.m },
});
