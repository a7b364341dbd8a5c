import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Action } from '@/components/Action';
import { Empty } from '@/components/Loaded';
import { Body, Title } from '@/components/Type';
import { Cover } from '@/components/layouts/Cover';
import { Themed } from '@/components/layouts/Providers';
import { Screen } from '@/components/layouts/Screen';
import { dropOfflineCopy, queryClient } from '@/services/cache.service';
import { goToTop } from '@/utils/navigation';

export function UnknownLinkScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')}>
      <Empty icon="sign-direction" title={t('deadEnd.unknown')} text={t('deadEnd.unknownWhy')}>
        <Action label={t('deadEnd.home')} onPress={() => goToTop('/')} />
      </Empty>
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  // A damaged offline copy is the one cause that would come back at every try.
  const recover = async () => {
    queryClient.clear();
    await dropOfflineCopy();
    await retry();
    goToTop('/');
  };
  return (
    <Themed>
      <Cover>
        <Title role="alert" centred>
          {t('deadEnd.crashed')}
        </Title>
        <Body quiet centred>
          {t('deadEnd.crashedWhy')}
        </Body>
        <Action label={t('deadEnd.home')} onPress={recover} />
      </Cover>
    </Themed>
  );
}
