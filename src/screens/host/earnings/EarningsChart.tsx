import { useTranslation } from 'react-i18next';
import { monthsOfYear } from '@domain/dates';
import { sumOf } from '@domain/money/amounts';
import type { Currency } from '@domain/money/currencies';
import type { EarningsRow } from '@domain/operations/hosting';
import { Column, Line } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { StackedBars } from '@/components/charts/StackedBars';
import { AmountLine } from '@/components/stay/Price';
import { useFormat } from '@/hooks/useFormat';
import { useColors } from '@/theme';
import { parts } from './rows';

const inks = { expected: 'inversePrimary', due: 'primary', paid: 'good' } as const;

/** The sum of each part, which is also the legend of the bars. */
export function EarningsParts({ rows, currency }: { rows: EarningsRow[]; currency: Currency }) {
  const { t } = useTranslation();
  const colors = useColors();
  return parts.map((part) => (
    <Line key={part}>
      <Icon name="circle" size={12} color={colors[inks[part]]} />
      <Column grow>
        <AmountLine
          label={t(`earningParts.${part}`)}
          amount={sumOf(rows, (row) => row[part])}
          currency={currency}
        />
      </Column>
    </Line>
  ));
}

export function EarningsBars({ rows, year }: { rows: EarningsRow[]; year: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const bars = monthsOfYear(year).map((month) => ({
    name: format.monthLetter(month),
    parts: parts.map((part) => ({
      value: sumOf(rows, (row) => (row.month === month ? row[part] : 0)),
      color: colors[inks[part]],
    })),
  }));
  return <StackedBars label={t('earnings.byMonth')} bars={bars} />;
}
