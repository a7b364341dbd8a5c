import { useTranslation } from 'react-i18next';
import { outsideText } from '@domain/messages/wording';
import { Card, Hero } from '@/components/Card';
import { Column, Line } from '@/components/Flex';
import type { MemberProps } from '@/screens/membersOnly';
import { Screen } from '@/components/layouts/Screen';
import { Logo } from '@/components/Photo';
import { SettingToggle } from '@/components/SettingToggle';
import { Note, Strong, Title } from '@/components/Type';

export function NotificationsScreen({ user: { settings, phone } }: MemberProps) {
  const { t } = useTranslation();
  const sample = outsideText(
    t,
    { kind: 'booking_confirmed', detail: t('notifications.sampleStay') },
    settings.pushDetail,
  );
  return (
    <Screen title={t('notifications.title')} parent="/profile">
      <Hero>
        <Title>{t('notifications.preview')}</Title>
        <Card>
          {settings.push ? (
            <Line gap="m">
              <Logo size={40} />
              <Column gap="none" grow>
                <Strong>{t('appName')}</Strong>
                <Note quiet={false}>{sample}</Note>
              </Column>
            </Line>
          ) : (
            <Note>{t('notifications.nothing')}</Note>
          )}
        </Card>
      </Hero>
      <Card>
        <SettingToggle setting="push" icon="cellphone" title={t('notifications.push')} />
        <SettingToggle
          setting="pushDetail"
          icon="text-long"
          title={t('notifications.detail')}
          detail={t('notifications.detailWhy')}
          disabled={!settings.push}
        />
        <SettingToggle setting="mail" icon="email-outline" title={t('signIn.email')} />
        <SettingToggle
          setting="sms"
          icon="message-text-outline"
          title={t('notifications.sms')}
          detail={phone ?? t('notifications.needsPhone')}
          disabled={!phone}
        />
      </Card>
      <Note>{t('notifications.neutral')}</Note>
    </Screen>
  );
}
