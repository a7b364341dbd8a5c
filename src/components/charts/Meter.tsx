import { StyleSheet, View } from 'react-native';
import { useColors } from '@/theme';

export function Meter({ label, share }: { label: string; share: number }) {
  const colors = useColors();
  const percent = Math.round(100 * share);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.tints.neutral }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, borderRadius: 3 },
  bar: { height: 6, borderRadius: 3 },
});
