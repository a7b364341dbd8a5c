import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Currency } from '@domain/money/currencies';
import type { EarningsRow } from '@domain/operations/hosting';
import { Action, IconAction } from '@/components/Action';
import { Hero, Section } from '@/components/Card';
import { Choice } from '@/components/Chips';
import { Line } from '@/components/Flex';
import { Empty, Loaded } from '@/components/Loaded';
import { ErrorNote } from '@/components/Status';
import { Figure, Title } from '@/components/Type';
import { Screen } from '@/components/layouts/Screen';
import { AmountLine } from '@/components/stay/Price';
import { useFormat } from '@/hooks/useFormat';
import { useRead, useTask } from '@/hooks/useOperation';
import { call } from '@/services/calls.service';
import { downloadFile } from '@/services/files.service';
import { EarningsBars, EarningsParts } from './EarningsChart';
import { groupedBy, totalOf } from './rows';

function Figures({ all, year }: { all: EarningsRow[]; year: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, setChosen] = useState<Currency>();
  const currencies = groupedBy(all, 'currency');
  const shown = currencies.find(([code]) => code === chosen) ?? currencies[0];
  if (!shown)
    return <Empty icon="chart-bar" title={t('earnings.none', { year })} text={t('earnings.noneWhy')} />;

  const [currency, rows] = shown;
  return (
    <>
      {currencies.length > 1 && (
        <Choice
          label={t('profile.currency')}
          options={currencies.map(([code]) => code)}
          labelOf={String}
          value={currency}
          onChange={setChosen}
        />
      )}
      <Hero>
        <Figure>{format.money(totalOf(rows), currency)}</Figure>
        <EarningsParts rows={rows} currency={currency} />
      </Hero>
      <Section title={t('earnings.byMonth')}>
        <EarningsBars rows={rows} year={year} />
        {groupedBy(rows, 'month').map(([month, own]) => (
          <AmountLine key={month} label={format.month(month)} amount={totalOf(own)} currency={currency} />
        ))}
      </Section>
      <Section title={t('earnings.byListing')}>
        {groupedBy(rows, 'listingId').map(([listingId, own]) => (
          <AmountLine
            key={listingId}
            label={own.at(-1)?.title ?? ''}
            amount={totalOf(own)}
            currency={currency}
          />
        ))}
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
