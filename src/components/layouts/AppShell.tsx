import { useTranslation } from 'react-i18next';
import { unreadCount } from '@domain/messages/thread';
import { sumOf } from '@domain/money/amounts';
import { useInSight } from '@/hooks/useInSight';
import { useLiveAccount } from '@/hooks/useLiveAccount';
import { useTripsReadAhead } from '@/hooks/useTripsReadAhead';
import { useMemberScreens } from '@/screens/membersOnly';
import { usePreferences } from '@/stores/preferences';
import { useActivity, useSession } from '@/stores/session';
import { DrawerShell, type DrawerEntry } from './DrawerShell';
import { HeaderEnd } from './Header';
import { HeaderTools } from './HeaderTools';
import { LockGate } from './LockGate';
import { Providers } from './Providers';

const headerEnd = (isTopLevel: boolean) => <HeaderTools isTopLevel={isTopLevel} />;

function Navigation() {
  const { t } = useTranslation();
  const uid = useSession((session) => session.uid);
  const mode = usePreferences((preferences) => preferences.mode);
  const threads = useActivity(({ unreadThreads }) => unreadThreads).filter(useInSight());
  useLiveAccount();
  useTripsReadAhead();
  useMemberScreens();

  const byMode: Record<typeof mode, DrawerEntry[]> = {
    guest: [
      { path: '/', label: t('explore.title'), icon: 'compass-outline' },
      { path: '/saved', label: t('saved.title'), icon: 'heart-outline' },
      { path: '/trips', label: t('trips.title'), icon: 'bag-suitcase-outline' },
      { path: '/rewards', label: t('rewards.title'), icon: 'star-four-points-outline' },
    ],
    host: [
      { path: '/host', label: t('dashboard.title'), icon: 'view-dashboard-outline' },
      { path: '/host/listings', label: t('listings.title'), icon: 'home-edit-outline' },
      { path: '/host/reservations', label: t('reservations.title'), icon: 'calendar-account-outline' },
      { path: '/host/earnings', label: t('earnings.title'), icon: 'chart-bar' },
      { path: '/', label: t('explore.title'), icon: 'compass-outline' },
    ],
  };
  const entries: DrawerEntry[] = [
    ...byMode[mode],
    {
      path: '/inbox',
      label: t('inbox.title'),
      icon: 'message-outline',
      count: sumOf(threads, (thread) => unreadCount(thread, uid ?? '')),
    },
    { path: '/profile', label: t('profile.title'), icon: 'account-outline' },
    ...(mode === 'guest' ? [{ path: '/host', label: t('shell.host'), icon: 'home-heart' } as const] : []),
  ];
  return (
    <HeaderEnd value={headerEnd}>
      <DrawerShell subtitle={uid ? t(`modes.${mode}`) : t('shell.tagline')} entries={entries} />
    </HeaderEnd>
  );
}

export function AppShell() {
  return (
    <Providers>
      <LockGate>
        <Navigation />
      </LockGate>
    </Providers>
  );
}
