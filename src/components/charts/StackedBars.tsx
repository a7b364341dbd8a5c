import { StyleSheet, View } from 'react-native';
import { sumOf } from '@domain/money/amounts';
import { space, useColors } from '@/theme';
import { Column, Line } from '../Flex';
import { Small } from '../Type';

const HEIGHT = 140;

interface StackedBarsProps {
  label: string;
  bars: { name: string; parts: { value: number; color: string }[] }[];
}

export function StackedBars({ label, bars }: StackedBarsProps) {
  const colors = useColors();
  const tallest = Math.max(1, ...bars.map(({ parts }) => sumOf(parts, ({ value }) => Math.max(0, value))));
  return (
    <Line accessible role="img" aria-label={label} gap="xs">
      {bars.map(({ name, parts }, index) => (
        <Column key={index} grow gap="xs">
          <View style={[styles.bar, { backgroundColor: colors.tints.neutral }]}>
            {parts.map(({ value, color }) => (
              <View
                key={color}
                style={{ height: (HEIGHT * Math.max(0, value)) / tallest, backgroundColor: color }}
              />
            ))}
          </View>
          <Small centred>{name}</Small>
        </Column>
      ))}
    </Line>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEIGHT, justifyContent: 'flex-end', borderRadius: space.xs, overflow: 'hidden' },
});
