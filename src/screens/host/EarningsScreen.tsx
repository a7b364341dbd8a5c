import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { monthsOfYear } from '@domain/dates';
import { sumOf } from '@domain/money/amounts';
import type { Currency } from '@domain/money/currencies';
import type { EarningsRow } from '@domain/operations/hosting';
import { Action, IconAction } from '@/components/Action';
import { Hero, Section } from '@/components/Card';
import { StackedBars } from '@/components/charts/StackedBars';
import { Choice } from '@/components/Chips';
import { Column, Line } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { Screen } from '@/components/layouts/Screen';
import { Empty, Loaded } from '@/components/Loaded';
import { ErrorNote } from '@/components/Status';
import { AmountLine } from '@/components/stay/Price';
import { Figure, Title } from '@/components/Type';
import { useFormat } from '@/hooks/useFormat';
import { useRead, useTask } from '@/hooks/useOperation';
import { call } from '@/services/calls.service';
import { downloadFile } from '@/services/files.service';
import { useColors } from '@/theme';

const parts = ['expected', 'due', 'paid'] as const;
const totalOf = (rows: EarningsRow[]) => sumOf(rows, (row) => row.expected + row.due + row.paid);
const distinct = <Key extends keyof EarningsRow>(rows: EarningsRow[], key: Key) => [
  ...new Set(rows.map((row) => row[key])),
];

function Figures({ all, year }: { all: EarningsRow[]; year: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const [chosen, setChosen] = useState<Currency>();
  const currencies = distinct(all, 'currency');
  const currency = currencies.find((code) => code === chosen) ?? currencies[0];
  if (!currency)
    return <Empty icon="chart-bar" title={t('earnings.none', { year })} text={t('earnings.noneWhy')} />;

  const rows = all.filter((row) => row.currency === currency);
  const inks = { expected: colors.info, due: colors.primary, paid: colors.good };
  const months = monthsOfYear(year);
  const inMonth = (month: string) => rows.filter((row) => row.month === month);
  return (
    <>
      {currencies.length > 1 && (
        <Choice
          label={t('profile.currency')}
          options={currencies}
          labelOf={String}
          value={currency}
          onChange={setChosen}
        />
      )}
      <Hero>
        <Figure>{format.money(totalOf(rows), currency)}</Figure>
        {parts.map((part) => (
          <Line key={part}>
            <Icon name="circle" size={12} color={inks[part]} />
            <Column grow>
              <AmountLine
                label={t(`earningParts.${part}`)}
                amount={sumOf(rows, (row) => row[part])}
                currency={currency}
              />
            </Column>
          </Line>
        ))}
      </Hero>
      <Section title={t('earnings.byMonth')}>
        <StackedBars
          label={t('earnings.byMonth')}
          bars={months.map((month) => ({
            name: format.monthLetter(month),
            parts: parts.map((part) => ({
              value: sumOf(inMonth(month), (row) => row[part]),
              color: inks[part],
            })),
          }))}
        />
        {distinct(rows, 'month').map((month) => (
          <AmountLine
            key={month}
            label={format.month(month)}
            amount={totalOf(inMonth(month))}
            currency={currency}
          />
        ))}
      </Section>
      <Section title={t('earnings.byListing')}>
        {distinct(rows, 'listingId').map((listingId) => {
          const own = rows.filter((row) => row.listingId === listingId);
          return (
            <AmountLine
              key={listingId}
              label={own.at(-1)?.title ?? ''}
              amount={totalOf(own)}
              currency={currency}
            />
          );
        })}
      </Section>
    </>
  );
}

export function EarningsScreen() {
  const { t } = useTranslation();
  const [year, setYear] = useState(() => new Date().getFullYear());
  const answer = useRead('getEarnings', { year });
  const download = useTask(async () =>
    downloadFile((await call('exportEarnings', { year })).url, `earnings-${year}.csv`, 'text/csv'),
  );
  return (
    <Screen title={t('earnings.title')}>
      <Line spread>
        <IconAction
          icon="chevron-left"
          label={t('earnings.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <Title>{year}</Title>
        <IconAction icon="chevron-right" label={t('earnings.nextYear')} onPress={() => setYear(year + 1)} />
      </Line>
      <Loaded answer={answer}>{({ rows }) => <Figures all={rows} year={year} />}</Loaded>
      <ErrorNote error={download.error} />
      {Boolean(answer.data?.rows.length) && (
        <Action
          online
          look="tonal"
          icon="download"
          label={t('earnings.export')}
          busy={download.busy}
          onPress={download.run}
        />
      )}
    </Screen>
  );
}
