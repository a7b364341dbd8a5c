import { StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, sizes, space, useColors } from '@/theme';
import { Note } from '../Type';

function Toast({ message }: MessageComponentProps) {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const [backgroundColor, color] =
    message.type === 'danger'
      ? [colors.error, colors.onError]
      : [colors.inverseSurface, colors.inverseOnSurface];
  return (
    <View role="alert" style={[styles.toast, { backgroundColor, marginTop: top + sizes.header + space.s }]}>
      <Note style={{ color }}>{message.message}</Note>
    </View>
  );
}

export function FlashOutlet() {
  return (
    <View style={styles.outlet}>
      <FlashMessage position="top" animated={false} MessageComponent={Toast} />
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  toast: {
    alignSelf: 'center',
    maxWidth: sizes.sheet,
    marginHorizontal: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: corners.control,
  },
});
