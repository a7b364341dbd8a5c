import { useTranslation } from 'react-i18next';
import type { StayFacts } from '@domain/listings/listing';
import { useFormat } from '@/hooks/useFormat';
import { Section } from '../Card';
import { Row } from '../Row';
import { Body } from '../Type';
import { iconOfTip } from './icons';

export function Tips({ tips }: Pick<StayFacts, 'tips'>) {
  const { t } = useTranslation();
  if (tips.length === 0) return null;
  return (
    <Section title={t('stay.tips')}>
      {tips.map((tip, index) => (
        <Row key={index} icon={iconOfTip[tip.category]} title={tip.title} detail={tip.body} />
      ))}
    </Section>
  );
}

export function HouseRules({
  houseRules,
  checkInHour,
  checkOutHour,
}: Pick<StayFacts, 'houseRules' | 'checkInHour' | 'checkOutHour'>) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Section title={t('stay.houseRules')}>
      <Row
        icon="clock-outline"
        title={t('stay.hours', { from: format.hour(checkInHour), until: format.hour(checkOutHour) })}
      />
      {houseRules ? <Body>{houseRules}</Body> : null}
    </Section>
  );
}
