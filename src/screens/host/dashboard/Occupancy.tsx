import { useTranslation } from 'react-i18next';
import type { HostSummary } from '@domain/operations/hosting';
import { Section } from '@/components/Card';
import { Column, Line } from '@/components/Flex';
import { Note, Strong } from '@/components/Type';
import { Ring } from '@/components/charts/Ring';
import { useFormat } from '@/hooks/useFormat';

export function Occupancy({ months }: HostSummary) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('dashboard.occupancy')}>
      <Line top>
        {months.map(({ month, occupancy, bookedNights }) => (
          <Column key={month} grow gap="xs">
            <Ring share={occupancy} />
            <Strong centred>{format.month(month)}</Strong>
            <Note centred>{t('dates.nights', { count: bookedNights })}</Note>
          </Column>
        ))}
      </Line>
    </Section>
  );
}
