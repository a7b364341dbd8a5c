import { StyleSheet, View } from 'react-native';
import { useColors } from '@/theme';
import { PressableRow, Row, type Labelled } from './Row';

interface ToggleProps extends Labelled {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function Toggle({ value, onChange, disabled, ...row }: ToggleProps) {
  const colors = useColors();
  const track = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  const thumb = { backgroundColor: value ? colors.onPrimary : colors.outline };
  const end = (
    <View style={[styles.track, track, disabled && styles.disabled]}>
      <View style={[styles.thumb, value && styles.thumbOn, thumb]} />
    </View>
  );
  return (
    <PressableRow role="switch" checked={value} disabled={disabled} onPress={() => onChange(!value)}>
      <Row {...row} end={end} />
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, borderRadius: 16, borderWidth: 2, justifyContent: 'center' },
  thumb: { width: 16, height: 16, borderRadius: 12, marginLeft: 6 },
  thumbOn: { width: 24, height: 24, marginLeft: 22 },
  disabled: { opacity: 0.4 },
});
