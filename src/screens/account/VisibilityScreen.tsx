import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Screen } from '@/components/layouts/Screen';
import { Body } from '@/components/Type';

const audiences = {
  everyone: 'earth',
  hosts: 'home-heart',
  guests: 'bag-suitcase-outline',
  outside: 'email-outline',
  staff: 'lifebuoy',
  providers: 'server-outline',
  phone: 'cellphone',
  limits: 'alert-outline',
} as const satisfies Record<string, IconName>;

export function VisibilityScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('visibility.title')} parent="/profile">
      {(Object.keys(audiences) as (keyof typeof audiences)[]).map((audience) => (
        <Section key={audience} icon={audiences[audience]} title={t(`audiences.${audience}.title`)}>
          <Body>{t(`audiences.${audience}.text`)}</Body>
        </Section>
      ))}
    </Screen>
  );
}
