import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Card';
import { PagedRows } from '@/components/Paged';
import { PayoutDetailsRow } from '@/components/PayoutDetailsRow';
import { Row } from '@/components/Row';
import { Figure, Note } from '@/components/Type';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useOperation';
import { goToTop } from '@/utils/navigation';
import { EarningsBars, EarningsParts } from '../earnings/EarningsChart';
import { groupedBy, totalOf } from '../earnings/rows';

export function YearSoFar() {
  const { t } = useTranslation();
  const format = useFormat();
  const [year] = useState(() => new Date().getFullYear());
  const answer = useRead('getEarnings', { year });
  const currencies = answer.data && groupedBy(answer.data.rows, 'currency');
  return (
    <Section title={t('dashboard.earnings', { year })}>
      <PagedRows
        pages={{ ...answer, data: currencies }}
        keyOf={([currency]) => currency}
        empty={<Note>{t('earnings.noneWhy')}</Note>}
      >
        {([currency, own]) => (
          <>
            <Figure>{format.money(totalOf(own), currency)}</Figure>
            <EarningsParts rows={own} currency={currency} />
            {currencies?.length === 1 && <EarningsBars rows={own} year={year} />}
          </>
        )}
      </PagedRows>
      <Row icon="chart-bar" title={t('dashboard.allEarnings')} onPress={() => goToTop('/host/earnings')} />
      <PayoutDetailsRow />
    </Section>
  );
}
