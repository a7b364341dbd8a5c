import { getCalendars } from 'expo-localization';
import { Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { monthOf, plusDays } from '@domain/dates';
import { useFormat } from '@/hooks/useFormat';
import { sizes, space } from '@/theme';
import { IconAction } from '../Action';
import { Column, Line } from '../Flex';
import { Skeleton } from '../Skeleton';
import { Small, Strong } from '../Type';
import { lazyPart } from '../lazyPart';
import type { Days } from './days';

const MonthGrid = lazyPart(() => import('./MonthGrid'));

const A_SUNDAY = '2023-01-01';
const SIX_WEEKS = 6 * (sizes.touch + 2);
const firstDay = (getCalendars()[0].firstWeekday ?? 2) - 1;

interface MonthViewProps extends Days {
  month: string;
  firstMonth: string;
  lastMonth: string;
  onMonthChange(month: string): void;
}

export function MonthView({ month, firstMonth, lastMonth, onMonthChange, ...days }: MonthViewProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const turn = (offset: number) => onMonthChange(monthOf(plusDays(`${month}-15`, offset)));
  return (
    <Column gap="xs" style={styles.month}>
      <Line spread>
        <IconAction
          icon="chevron-left"
          label={t('dates.previousMonth')}
          disabled={month <= firstMonth}
          onPress={() => turn(-30)}
        />
        <Strong aria-live="polite">{format.month(month)}</Strong>
        <IconAction
          icon="chevron-right"
          label={t('dates.nextMonth')}
          disabled={month >= lastMonth}
          onPress={() => turn(30)}
        />
      </Line>
      <Line gap="none" aria-hidden>
        {Array.from({ length: 7 }, (_, day) => (
          <Column grow key={day}>
            <Small centred numberOfLines={1}>
              {format.weekday(plusDays(A_SUNDAY, firstDay + day))}
            </Small>
          </Column>
        ))}
      </Line>
      <View style={styles.grid}>
        <Suspense fallback={<Skeleton height={SIX_WEEKS} count={1} />}>
          <MonthGrid month={month} firstDay={firstDay} {...days} />
        </Suspense>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Reaches into the padding around it, to keep the days wide enough for a thumb on a small phone.
  month: { marginHorizontal: -space.m },
  grid: { minHeight: SIX_WEEKS },
});
