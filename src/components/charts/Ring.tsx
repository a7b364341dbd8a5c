import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useFormat } from '@/hooks/useFormat';
import { useColors } from '@/theme';
import { Bold } from '../Type';

const SIZE = 104;
const circle = { cx: SIZE / 2, cy: SIZE / 2, r: 46, strokeWidth: 10, fill: 'none' };
const AROUND = 2 * Math.PI * circle.r;

export function Ring({ share }: { share: number }) {
  const colors = useColors();
  return (
    <View style={styles.ring}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={colors.tints.neutral} />
          {share > 0 && (
            <Circle
              {...circle}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[share * AROUND, AROUND]}
            />
          )}
        </Svg>
      </View>
      <Bold>{useFormat().percent(share)}</Bold>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
