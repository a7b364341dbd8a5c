import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { photoPath } from '@domain/files';
import { space, useColors } from '@/theme';
import { IconAction } from '../Action';
import { Line } from '../Flex';
import { Photo } from '../Photo';
import { Pill } from '../Status';

export default function Slides({ photos }: { photos: string[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const carousel = useRef<CarouselRef>(null);
  const [shown, setShown] = useState(0);
  const [total, arrow] = [photos.length, { backgroundColor: colors.card }];
  return (
    <>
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
            label={t('stay.photo', { number: index + 1, total })}
            style={[styles.fill, index === 0 && { backgroundColor: colors.clear }]}
          />
        )}
      />
      {total > 1 && (
        <>
          <Line style={styles.count}>
            <Pill tone="neutral" label={`${shown + 1} / ${total}`} />
          </Line>
          <Line style={styles.arrows}>
            <IconAction
              icon="chevron-left"
              label={t('stay.previousPhoto')}
              disabled={shown === 0}
              onPress={() => carousel.current?.prev()}
              style={arrow}
            />
            <IconAction
              icon="chevron-right"
              label={t('stay.nextPhoto')}
              disabled={shown === total - 1}
              onPress={() => carousel.current?.next()}
              style={arrow}
            />
          </Line>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  count: { position: 'absolute', left: space.m, bottom: space.m },
  arrows: { position: 'absolute', right: space.s, bottom: space.s },
});
