import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { languages } from '@domain/accounts/user';
import { RATES_DATE } from '@domain/money/currencies';
import { Card, Hero, Section } from '@/components/Card';
import { Choice } from '@/components/Chips';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { CurrencySelect } from '@/components/CurrencySelect';
import { HelpSheet } from '@/components/HelpSheet';
import { Row } from '@/components/Row';
import { Select } from '@/components/Select';
import { Skeleton } from '@/components/Skeleton';
import { Small } from '@/components/Type';
import { Screen } from '@/components/layouts/Screen';
import { useRuntime } from '@/config/runtime';
import { useDisplayCurrency, useFormat } from '@/hooks/useFormat';
import { useSignOut } from '@/hooks/useSignOut';
import { memberPart, SignInPrompt, useMemberOnTheWay } from '@/screens/membersOnly';
import { call } from '@/services/calls.service';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

const Identity = memberPart((parts) => parts.Identity);
const PayoutDetailsRow = memberPart((parts) => parts.PayoutDetailsRow);

const prefer = usePreferences.setState;

function Display() {
  const { t } = useTranslation();
  const format = useFormat();
  const preferences = usePreferences();
  return (
    <Section title={t('profile.display')}>
      <Select
        icon="theme-light-dark"
        title={t('profile.theme')}
        value={preferences.theme}
        options={['auto', 'light', 'dark'] as const}
        labelOf={(theme) => t(`themes.${theme}`)}
        onChange={(theme) => prefer({ theme })}
      />
      <Select
        icon="translate"
        title={t('profile.language')}
        value={preferences.language}
        options={['auto', ...languages] as const}
        labelOf={(language) => t(`languages.${language}`)}
        onChange={(language) => prefer({ language })}
      />
      <CurrencySelect
        icon="cash-multiple"
        title={t('profile.currency')}
        detail={t('profile.currencyDetail', { date: format.date(RATES_DATE) })}
        value={useDisplayCurrency()}

        onChange={(currency) => prefer({ currency })}
      />
    </Section>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const { companionUrl } = useRuntime();
  const user = useSession((session) => session.user);
  const mode = usePreferences((preferences) => preferences.mode);
  const [sheet, setSheet] = useState<'help' | 'everywhere' | null>(null);
  const close = () => setSheet(null);
  const signOut = useSignOut();
  if (useMemberOnTheWay())
    return (
      <Screen title={t('profile.title')}>
        <Skeleton height={240} />
      </Screen>
    );

  return (
    <Screen title={t('profile.title')}>
      <Hero>
        {user ? <Identity user={user} /> : <SignInPrompt />}
        {user && (
          <Choice
            fill
            label={t('profile.mode')}
            options={['guest', 'host']}
            labelOf={(option) => t(`modes.${option}`)}
            iconOf={(option) => (option === 'guest' ? 'bag-suitcase-outline' : 'home-heart')}
            value={mode}
            onChange={(chosen) => prefer({ mode: chosen })}
          />
        )}
      </Hero>
      <Card>
        {user && mode === 'host' && (
          <Row
            icon="view-dashboard-outline"
            title={t('profile.toDashboard')}
            onPress={() => router.replace('/host')}
          />
        )}
        {user && (
          <Row
            icon="shield-lock-outline"
            title={t('privacy.title')}
            detail={t('privacy.detail')}
            onPress={() => router.push('/profile/privacy')}
          />
        )}
        {user && (
          <Row
            icon="bell-outline"
            title={t('notifications.title')}
            onPress={() => router.push('/profile/notifications')}
          />
        )}
        {user && <PayoutDetailsRow />}
        <Row
          icon="eye-outline"
          title={t('visibility.title')}
          onPress={() => router.push('/profile/visibility')}
        />
        {user && <Row icon="lifebuoy" title={t('help.get')} onPress={() => setSheet('help')} />}
      </Card>
      <Display />
      {companionUrl ? (
        <Card>
          <Row
            icon="account-group-outline"
            title={t('profile.companion')}
            detail={t('profile.companionDetail')}
            onPress={() => openURL(companionUrl)}
          />
        </Card>
      ) : null}
      {user && (
        <Card>
          <Row icon="logout" title={t('profile.signOut')} onPress={signOut} />
          <Row icon="devices" title={t('profile.signOutEverywhere')} onPress={() => setSheet('everywhere')} />
          <Row
            danger
            icon="delete-outline"
            title={t('deletion.title')}
            onPress={() => router.push('/profile/delete')}
          />
        </Card>
      )}
      <Small centred>{t('profile.credits')}</Small>
      {sheet === 'help' && <HelpSheet onClose={close} />}
      {sheet === 'everywhere' && (
        <ConfirmSheet
          danger
          title={t('profile.signOutEverywhere')}
          action={t('profile.signOutEverywhere')}
          onClose={close}
          onConfirm={() => call('signOutEverywhere', {}).then(signOut)}
          text={t('profile.everywhereDetail')}
        />
      )}
    </Screen>
  );
}
