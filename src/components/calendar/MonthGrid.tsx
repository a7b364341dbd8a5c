import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { TouchableRipple } from 'react-native-paper';
import { useFormat } from '@/hooks/useFormat';
import { corners, sizes, useColors } from '@/theme';
import { Body } from '../Type';
import type { Days } from './days';

const DaysContext = createContext<Days | null>(null);
const NoHeader = () => null;

function Day({ date }: { date?: DateData }) {
  const colors = useColors();
  const format = useFormat();
  const days = use(DaysContext);
  if (!date || !days) return null;
  const { disabled, struck, chosen, tone, note } = days.lookOf(date.dateString);
  const [backgroundColor, color] = !chosen
    ? [tone && colors.tints[tone], disabled ? colors.onSurfaceDisabled : colors[tone ?? 'onSurface']]
    : chosen === 'between'
      ? [colors.primaryContainer, colors.onSurface]
      : [colors.primary, colors.onPrimary];
  return (
    <TouchableRipple
      role="button"
      aria-label={[format.fullDate(date.dateString), note].filter(Boolean).join(', ')}
      disabled={disabled}
      borderless
      onPress={() => days.onPress(date.dateString)}
      style={[styles.day, styles[chosen ?? 'only'], { backgroundColor }]}
    >
      <Body maxFontSizeMultiplier={1.5} style={[{ color }, struck && styles.struck]}>
        {date.day}
      </Body>
    </TouchableRipple>
  );
}

export default function MonthGrid({ month, firstDay, ...days }: Days & { month: string; firstDay: number }) {
  const colors = useColors();
  return (
    <DaysContext value={days}>
      <View>
        <Calendar
          key={month}
          current={`${month}-15`}
          firstDay={firstDay}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={Day}
          theme={{ calendarBackground: colors.clear, weekVerticalMargin: 1 }}
          style={styles.calendar}
        />
      </View>
    </DaysContext>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  day: {
    width: '100%',
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  only: { borderRadius: corners.control },
  first: { borderTopLeftRadius: corners.control, borderBottomLeftRadius: corners.control },
  between: { borderRadius: 0 },
  last: { borderTopRightRadius: corners.control, borderBottomRightRadius: corners.control },
  struck: { textDecorationLine: 'line-through' },
});
