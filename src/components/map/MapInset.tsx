import { StyleSheet, View } from 'react-native';
import { corners, useColors } from '@/theme';
import { MapCanvas } from './MapCanvas';
import type { MapProps } from './types';

export function MapInset(props: MapProps) {
  const colors = useColors();
  return (
    <View style={[styles.inset, { borderColor: colors.hairline }]}>
      <MapCanvas {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { height: 220, borderRadius: corners.control, borderWidth: 1, overflow: 'hidden' },
});
