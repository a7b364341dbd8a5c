import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { photoPath } from '@domain/files';
import { corners, useColors } from '@/theme';
import { Column, Line } from '../Flex';
import { Icon } from '../Icon';
import { Photo } from '../Photo';
import { Note, Strong } from '../Type';

interface StayLineProps {
  title: string;
  cover: string | null | undefined;
  coverHash?: string;
  lines: string[];
  children?: ReactNode;
}

/** A stay in brief: its picture beside a few facts. */
export function StayLine({ title, cover, coverHash, lines, children }: StayLineProps) {
  const colors = useColors();
  return (
    <Line top gap="m">
      {cover ? (
        <Photo path={photoPath(cover, 'small')} hash={coverHash} style={styles.thumbnail} />
      ) : (
        <View style={[styles.thumbnail, { backgroundColor: colors.primaryContainer }]}>
          <Icon name="home-plus-outline" size={36} />
        </View>
      )}
      <Column gap="xs" grow>
        <Strong>{title}</Strong>
        {lines.filter(Boolean).map((line) => (
          <Note key={line}>{line}</Note>
        ))}
        {children}
      </Column>
    </Line>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 88,
    height: 88,
    borderRadius: corners.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
