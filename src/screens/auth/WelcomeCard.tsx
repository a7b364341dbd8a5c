import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Column } from '@/components/Flex';
import { Logo } from '@/components/Photo';
import { corners, space, useColors } from '@/theme';

const swell = {
  animationName: { to: { transform: [{ scale: 1.2 }] } },
  animationIterationCount: 'infinite' as const,
  animationDirection: 'alternate' as const,
};

export function WelcomeCard({ children }: { children: ReactNode }) {
  const colors = useColors();
  const motion = !useReducedMotion() && swell;
  return (
    <>
      <View style={styles.backdrop}>
        <Animated.View
          style={[
            styles.circle,
            styles.upper,
            motion,
            { backgroundColor: colors.circles[0], animationDuration: 8_000 },
          ]}
        />
        <Animated.View
          style={[
            styles.circle,
            styles.lower,
            motion,
            { backgroundColor: colors.circles[1], animationDuration: 12_000 },
          ]}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        <Column
          gap="l"
          style={[styles.card, { backgroundColor: colors.card, boxShadow: `0 8px 32px ${colors.shade}` }]}
        >
          <View style={styles.logo}>
            <Logo size={72} />
          </View>
          {children}
        </Column>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
  circle: { position: 'absolute', width: 420, height: 420, borderRadius: 210, opacity: 0.55 },
  upper: { top: -140, left: -140 },
  lower: { bottom: -160, right: -140 },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.l },
  card: { width: '100%', maxWidth: 400, padding: space.xl, borderRadius: corners.sheet },
  logo: { alignItems: 'center' },
});
