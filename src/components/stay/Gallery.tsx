import { Suspense } from 'react';
import { StyleSheet, View } from 'react-native';
import { photoPath } from '@domain/files';
import { corners } from '@/theme';
import { lazyPart } from '../lazyPart';
import { Photo } from '../Photo';

const Slides = lazyPart(() => import('./Slides'));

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
  return (
    <View style={styles.gallery}>
      <Photo path={photoPath(cover, 'card')} hash={coverHash} style={StyleSheet.absoluteFill} />
      <Suspense>{photos && <Slides photos={photos} />}</Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { aspectRatio: 3 / 2, borderRadius: corners.hero, overflow: 'hidden' },
});
