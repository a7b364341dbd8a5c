import { router } from 'expo-router';
import { useEffect } from 'react';
import { Action, IconAction } from '@/components/Action';
import { DrawerShell, type DrawerEntry } from '@/components/layouts/DrawerShell';
import { HeaderEnd } from '@/components/layouts/Header';
import { ThemeSwitch } from '@/components/layouts/HeaderTools';
import { Providers } from '@/components/layouts/Providers';
import { useSignOut } from '@/hooks/useSignOut';
import { useWide } from '@/hooks/useWide';
import { useSession } from '@/stores/session';
import { useColors } from '@/theme';
import { useDeskText } from '../locales';
import { watchQueue } from '../services/tickets.service';
import { useQueue } from './queue';

function Tools() {
  const t = useDeskText();
  const signOut = useSignOut();
  const signedIn = useSession(({ uid }) => uid !== null);
  const untaken = useQueue(({ tickets }) => tickets?.find(({ urgent, assigneeId }) => urgent && !assigneeId));
  const [colors, wide] = [useColors(), useWide()];
  const alarm = {
    icon: 'alert',
    label: t('queue.urgent'),
    onPress: () => router.navigate(`/tickets/${untaken?.id}`),
  } as const;
  return (
    <>
      {!untaken && <ThemeSwitch />}
      {untaken && (wide ? <Action danger {...alarm} /> : <IconAction color={colors.bad} {...alarm} />)}
      {signedIn && <IconAction icon="logout" label={t('shell.signOut')} onPress={signOut} />}
    </>
  );
}

const headerEnd = () => <Tools />;

function Navigation() {
  const t = useDeskText();
  const isStaff = useSession((session) => session.isStaff);
  const waiting = useQueue(({ tickets }) => tickets?.filter(({ answered }) => !answered).length);
  useEffect(
    () =>
      isStaff
        ? watchQueue((tickets) => useQueue.setState({ tickets }))
        : useQueue.setState({ tickets: undefined }),
    [isStaff],
  );

  const entries: DrawerEntry[] = [
    { path: '/', label: t('queue.title'), icon: 'tray-full', count: waiting },
    { path: '/look-up', label: t('lookUp.title'), icon: 'magnify' },
    { path: '/reports', label: t('reports.title'), icon: 'flag-outline' },
    { path: '/payouts', label: t('payouts.title'), icon: 'bank-transfer' },
    { path: '/books', label: t('books.title'), icon: 'scale-balance' },
    { path: '/catalogue', label: t('catalogue.title'), icon: 'ticket-percent-outline' },
    { path: '/audit', label: t('audit.title'), icon: 'history' },
  ];
  return (
    <HeaderEnd value={headerEnd}>
      <DrawerShell subtitle={t('shell.title')} entries={entries} />
    </HeaderEnd>
  );
}

export function ConsoleShell() {
  return (
    <Providers>
      <Navigation />
    </Providers>
  );
}
