import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap = 'm', grow, style, ...props }: FlexProps) {
  return <View {...props} style={[{ gap: gap === 'none' ? 0 : space[gap] }, grow && styles.grow, style]} />;
}

export function Line({
  gap = 's',
  wrap,
  spread,
  top,
  style,
  ...props
}: FlexProps & { wrap?: boolean; spread?: boolean; top?: boolean }) {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.line, wrap && styles.wrap, spread && styles.spread, top && styles.top, style]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
});
