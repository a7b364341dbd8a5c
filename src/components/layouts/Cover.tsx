import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { space, useColors } from '@/theme';
import { Logo } from '../Photo';

/** Hides everything behind the app's icon. */
export function Cover({ children }: { children?: ReactNode }) {
  const colors = useColors();
  return (
    <KeyboardAvoidingView
      testID="cover"
      behavior="padding"
      style={[styles.cover, { backgroundColor: colors.background }]}
    >
      <Logo size={80} />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.l,
    padding: space.l,
  },
});
