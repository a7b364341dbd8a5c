import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Card';
import { Row } from '@/components/Row';

const icons = {
  free: 'cash-multiple',
  choice: 'account-check-outline',
  address: 'map-marker-off-outline',
  help: 'lifebuoy',
} as const;

export function HowHostingWorks() {
  const { t } = useTranslation();
  return (
    <Section title={t('dashboard.howItWorks')}>
      {(Object.keys(icons) as (keyof typeof icons)[]).map((point) => (
        <Row
          key={point}
          icon={icons[point]}
          title={t(`hostingPoints.${point}.title`)}
          detail={t(`hostingPoints.${point}.text`)}
        />
      ))}
    </Section>
  );
}
