import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { useInSight } from '@/hooks/useInSight';
import { useSignOut } from '@/hooks/useSignOut';
import { usePageWidth } from '@/hooks/useWide';
import { usePreferences } from '@/stores/preferences';
import { useActivity, useSession } from '@/stores/session';
import { sizes } from '@/theme';
import { goToTop } from '@/utils/navigation';
import { IconAction } from '../Action';
import { Avatar } from '../Photo';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { CountBadge } from '../Status';

const ROOM_FOR_ALL_TOOLS = 360;

export function ThemeSwitch() {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const label = dark ? t('shell.toLight') : t('shell.toDark');
  return (
    <IconAction
      icon={dark ? 'weather-night' : 'weather-sunny'}
      label={label}
      onPress={() => usePreferences.setState({ theme: dark ? 'light' : 'dark' })}
    />
  );
}

function Bell() {
  const { t } = useTranslation();
  const seenAt = useSession(({ user }) => user?.noticesSeenAt ?? '');
  const inSight = useInSight();
  const count =
    useActivity(({ notices }) => notices)?.filter((notice) => notice.createdAt > seenAt && inSight(notice))
      .length ?? 0;
  return (
    <View>
      <IconAction
        icon="bell-outline"
        label={count ? t('shell.newNotices', { count }) : t('notices.title')}
        onPress={() => router.push('/notices')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

function AccountMenu() {
  const { t } = useTranslation();
  const { uid, user } = useSession();
  const [open, setOpen] = useState(false);
  const signOut = useSignOut();
  const choose = (action: () => unknown) => () => {
    setOpen(false);
    action();
  };
  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={t('shell.account')}
        borderless
        onPress={() => setOpen(true)}
        style={styles.avatar}
      >
        <Avatar size={34} person={{ name: user?.displayName ?? '', photoUrl: user?.photoUrl ?? null }} />
      </TouchableRipple>
      {open && (
        <Sheet title={user?.displayName || t('shell.account')} onClose={() => setOpen(false)}>
          {!uid && (
            <Row icon="login" title={t('signIn.title')} onPress={choose(() => router.navigate('/sign-in'))} />
          )}
          <Row
            icon="account-outline"
            title={t('profile.title')}
            onPress={choose(() => goToTop('/profile'))}
          />
          <Row
            danger
            icon="cellphone-remove"
            title={t('shell.clear')}
            detail={t('shell.clearDetail')}
            onPress={choose(signOut)}
          />
        </Sheet>
      )}
    </>
  );
}

export function HeaderTools({ isTopLevel }: { isTopLevel: boolean }) {
  const signedIn = useSession(({ uid }) => uid !== null);
  const roomy = usePageWidth() >= ROOM_FOR_ALL_TOOLS;
  return (
    <>
      {isTopLevel && roomy && <ThemeSwitch />}
      {isTopLevel && signedIn && <Bell />}
      <AccountMenu />
    </>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
  avatar: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: sizes.touch / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
