import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { EarningsRow } from '@domain/operations/hosting';
import { Section } from '@/components/Card';
import { PayoutDetailsRow } from '@/components/PayoutDetailsRow';
import { Row } from '@/components/Row';
import { Figure, Note } from '@/components/Type';
import { useFormat } from '@/hooks/useFormat';
import { goToTop } from '@/utils/navigation';
import { EarningsBars, EarningsParts } from '../earnings/EarningsChart';
import { groupedBy, totalOf } from '../earnings/rows';

export function YearSoFar({ year, rows }: { year: number; rows: EarningsRow[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const currencies = groupedBy(rows, 'currency');
  return (
    <Section title={t('dashboard.earnings', { year })}>
      {currencies.length === 0 && <Note>{t('earnings.noneWhy')}</Note>}
      {currencies.map(([currency, own]) => (
        <Fragment key={currency}>
          <Figure>{format.money(totalOf(own), currency)}</Figure>
          <EarningsParts rows={own} currency={currency} />
          {currencies.length === 1 && <EarningsBars rows={own} year={year} />}
        </Fragment>
      ))}
      <Row icon="chart-bar" title={t('dashboard.allEarnings')} onPress={() => goToTop('/host/earnings')} />
      <PayoutDetailsRow />
    </Section>
  );
}
