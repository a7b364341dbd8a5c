import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useColors } from '@/theme';
import { Logo } from '../Photo';

/** Hides everything behind the app's icon. */
export function Cover({ children }: { children?: ReactNode }) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      testID="cover"
      behavior="padding"
      style={[styles.cover, { backgroundColor: colors.background }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="always"
        style={{ marginTop: top, marginBottom: bottom }}
        contentContainerStyle={styles.content}
      >
        <Logo size={80} />
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.l, padding: space.l },
});
