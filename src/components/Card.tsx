import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { corners, space, useColors } from '@/theme';
import { Column, Line } from './Flex';
import { Icon, type IconName } from './Icon';
import { Title } from './Type';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a link. */
  onPress?(): void;
  /** Without padding, for a picture that reaches the edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, flush, style }: CardProps) {
  const colors = useColors();
  const look = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.hairline, boxShadow: `0 2px 10px ${colors.shade}` },
    style,
  ];
  const content = (
    <Column gap={flush ? 'none' : 'm'} style={!flush && styles.padded}>
      {children}
    </Column>
  );
  return onPress ? (
    <TouchableRipple role="button" borderless onPress={() => onPress()} style={look}>
      {content}
    </TouchableRipple>
  ) : (
    <View style={look}>{content}</View>
  );
}

export function Section({ title, icon, children }: { title: string; icon?: IconName; children: ReactNode }) {
  return (
    <Card>
      <Line>
        {icon && <Icon name={icon} />}
        <Title>{title}</Title>
      </Line>
      {children}
    </Card>
  );
}

export function Hero({ children }: { children: ReactNode }) {
  const colors = useColors();
  return (
    <LinearGradient colors={colors.hero} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={styles.hero}>
      <View style={styles.circles}>
        <View style={[styles.circle, styles.upper, { backgroundColor: colors.circles[0] }]} />
        <View style={[styles.circle, styles.lower, { backgroundColor: colors.circles[1] }]} />
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corners.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: space.l },
  hero: { borderRadius: corners.hero, padding: space.l, paddingVertical: space.xl, gap: space.m },
  circles: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: corners.hero },
  circle: { position: 'absolute', borderRadius: 999, opacity: 0.4 },
  upper: { width: 180, height: 180, top: -70, right: -50 },
  lower: { width: 130, height: 130, bottom: -60, left: -40 },
});
