import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { TouchableRipple } from 'react-native-paper';
import type { StayDate } from '@domain/dates';
import { useFormat } from '@/hooks/useFormat';
import { corners, sizes, useColors, type Tone } from '@/theme';
import { Body } from '../Type';

export interface DayLook {
  disabled?: boolean;
  struck?: boolean;
  chosen?: 'end' | 'between';
  tone?: Tone;
  /** Read out after the date. */
  note?: string;
}

export interface Days {
  lookOf(date: StayDate): DayLook;
  onPress(date: StayDate): void;
}

const DaysContext = createContext<Days | null>(null);
const NoHeader = () => null;

function Day({ date }: { date?: DateData }) {
  const colors = useColors();
  const format = useFormat();
  const days = use(DaysContext);
  if (!date || !days) return null;
  const { disabled, struck, chosen, tone, note } = days.lookOf(date.dateString);
  const backgroundColor = chosen
    ? chosen === 'end'
      ? colors.primary
      : colors.primaryContainer
    : tone && colors.tints[tone];
  const color =
    chosen === 'end'
      ? colors.onPrimary
      : disabled && !chosen
        ? colors.onSurfaceDisabled
        : colors[tone && !chosen ? tone : 'onSurface'];
  return (
    <TouchableRipple
      role="button"
      aria-label={[format.fullDate(date.dateString), note].filter(Boolean).join(', ')}
      disabled={disabled}
      borderless
      onPress={() => days.onPress(date.dateString)}
      style={[styles.day, { backgroundColor }]}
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
    borderRadius: corners.control,
  },
  struck: { textDecorationLine: 'line-through' },
});
