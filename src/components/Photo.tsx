import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Person } from '@domain/accounts/user';
import { fileUrl } from '@/services/files.service';
import { useColors } from '@/theme';
import { IconDisc } from './Icon';
import { Strong } from './Type';

interface PhotoProps {
  path: string;
  hash?: string;
  /** Leave it out where the picture only decorates the text beside it. */
  label?: string;
  /** Keeps it off the phone's disk. */
  isPrivate?: boolean;
  style: StyleProp<ViewStyle>;
}

export function Photo({ path, hash, label, isPrivate, style }: PhotoProps) {
  const colors = useColors();
  return (
    <View
      {...(label ? { role: 'img', accessible: true, 'aria-label': label } : {})}
      style={[styles.frame, { backgroundColor: colors.tints.neutral }, style]}
    >
      <View aria-hidden style={styles.picture}>
        <Image
          source={fileUrl(path)}
          recyclingKey={path}
          placeholder={hash ? { thumbhash: hash } : undefined}
          placeholderContentFit="cover"
          cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </View>
  );
}

export function Avatar({
  person: { name, photoUrl },
  size = 48,
}: {
  person: Pick<Person, 'name' | 'photoUrl'>;
  size?: number;
}) {
  const colors = useColors();
  const disc = { width: size, height: size, borderRadius: size / 2 };
  if (photoUrl) return <Photo isPrivate path={photoUrl} style={disc} />;
  if (!name) return <IconDisc name="account" size={size} />;
  return (
    <View aria-hidden style={[styles.initial, disc, { backgroundColor: colors.primaryContainer }]}>
      <Strong
        allowFontScaling={false}
        style={{ color: colors.onPrimaryContainer, fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {[...name][0]?.toUpperCase()}
      </Strong>
    </View>
  );
}

export function Logo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Image source={require('../../assets/logo.png')} style={{ width: size, height: size }} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  picture: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  initial: { alignItems: 'center', justifyContent: 'center' },
});
