import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet, View } from 'react-native';
import { useColors, type Tone } from '@/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** It has its size before its font has loaded, so nothing moves when that comes. */
export function Icon({ name, size = 22, color }: { name: IconName; size?: number; color?: string }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.middle, { width: size, height: size }]}>
      <MaterialCommunityIcons name={name} size={size} color={color ?? colors.primary} />
    </View>
  );
}

export function IconDisc({ name, size = 48, tone }: { name: IconName; size?: number; tone?: Tone }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.middle,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: tone ? colors.tints[tone] : colors.primaryContainer,
        },
      ]}
    >
      <Icon name={name} size={size / 2} color={tone ? colors[tone] : colors.onPrimaryContainer} />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center' },
});
