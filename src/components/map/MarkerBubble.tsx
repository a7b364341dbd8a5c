import { StyleSheet, View } from 'react-native';
import { corners, sizes, space, useColors } from '@/theme';
import { Label } from '../Type';
import type { MapMarker } from './types';

export function MarkerBubble({ marker: { text, emphasised } }: { marker: MapMarker }) {
  const colors = useColors();
  return (
    <View style={styles.target}>
      <View
        style={[
          styles.bubble,
          {
            backgroundColor: emphasised ? colors.primary : colors.card,
            borderColor: emphasised ? colors.card : colors.outline,
          },
        ]}
      >
        <Label centred numberOfLines={1} style={emphasised && { color: colors.onPrimary }}>
          {text}
        </Label>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touch, minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  bubble: {
    minWidth: 32,
    paddingHorizontal: space.s,
    paddingVertical: 5,
    borderRadius: corners.card,
    borderWidth: 1,
  },
});
