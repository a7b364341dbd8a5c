import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { corners, space, useColors } from '@/theme';

const pulse = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationIterationCount: 'infinite',
  animationDirection: 'alternate',
} as const;

interface SkeletonProps {
  height?: number;
  count?: number;
  /** For a screen whose content brings its own padding. */
  padded?: boolean;
}

export function Skeleton({ height = 112, count = 3, padded }: SkeletonProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const still = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.stack, padded && styles.padded, !still && pulse]}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.block, { height, backgroundColor: colors.tints.neutral }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.l },
  padded: { padding: space.l },
  block: { borderRadius: corners.card },
});
