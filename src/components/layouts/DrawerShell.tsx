import { LinearGradient } from 'expo-linear-gradient';
import { usePathname } from 'expo-router';
import { Drawer, useDrawerStatus } from 'expo-router/drawer';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '@/hooks/useWide';
import { corners, sizes, space, useColors } from '@/theme';
import { goToTop } from '@/utils/navigation';
import { Column, Line } from '../Flex';
import { Icon, type IconName } from '../Icon';
import { Logo } from '../Photo';
import { CountBadge } from '../Status';
import { Headline, Note, Strong } from '../Type';

export interface DrawerEntry {
  path: string;
  label: string;
  icon: IconName;
  count?: number;
}

interface DrawerShellProps {
  subtitle: string;
  entries: DrawerEntry[];
}

interface MenuProps extends DrawerShellProps {
  currentPath: string | undefined;
  hidden: boolean;
  close(): void;
}

const Menu = memo(function Menu({ subtitle, entries, currentPath, hidden, close }: MenuProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { top, bottom, left } = useSafeAreaInsets();
  const open = (path: string) => {
    close();
    if (path !== currentPath) goToTop(path);
  };
  return (
    <ScrollView
      role="navigation"
      aria-hidden={hidden}
      contentContainerStyle={{ paddingBottom: bottom, paddingLeft: left }}
    >
      <LinearGradient colors={colors.drawer} style={[styles.head, { paddingTop: top + space.l }]}>
        <Logo size={56} />
        <Headline style={{ color: colors.onPicture }}>{t('appName')}</Headline>
        <Note style={{ color: colors.onPicture }}>{subtitle}</Note>
      </LinearGradient>
      <Column gap="xs" style={styles.entries}>
        {entries.map(({ path, label, icon, count = 0 }) => {
          const current = path === currentPath;
          return (
            <TouchableRipple
              key={path}
              role="button"
              borderless
              disabled={hidden}
              onPress={() => open(path)}
              style={[styles.entry, current && { backgroundColor: colors.secondaryContainer }]}
            >
              <Line gap="m">
                <Icon name={icon} color={current ? colors.primary : colors.onSurfaceVariant} />
                <Column grow>
                  <Strong tone={current ? 'primary' : undefined}>{label}</Strong>
                </Column>
                <CountBadge count={count} />
              </Line>
            </TouchableRipple>
          );
        })}
      </Column>
    </ScrollView>
  );
});

/** Every navigation runs this, so it passes on only what changes the menu. */
function Contents({ close, ...props }: DrawerShellProps & { close(): void }) {
  const [pathname, wide, status] = [usePathname(), useWide(), useDrawerStatus()];
  const currentPath = props.entries.find(({ path }) => path === pathname)?.path;
  return <Menu {...props} close={close} currentPath={currentPath} hidden={status === 'closed' && !wide} />;
}

export function DrawerShell(props: DrawerShellProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const wide = useWide();
  return (
    <Drawer
      drawerContent={({ navigation }) => <Contents {...props} close={navigation.closeDrawer} />}
      screenOptions={{
        headerShown: false,
        // The edge belongs to the swipe that goes back.
        swipeEdgeWidth: 0,
        overlayAccessibilityLabel: t('common.close'),
        drawerType: wide ? 'permanent' : 'front',
        drawerStyle: [
          styles.drawer,
          !wide && styles.floating,
          { backgroundColor: colors.card, borderRightColor: colors.hairline },
        ],
      }}
    />
  );
}

const styles = StyleSheet.create({
  drawer: { width: sizes.drawer, overflow: 'hidden' },
  floating: { borderTopRightRadius: corners.hero, borderBottomRightRadius: corners.hero },
  head: { minHeight: 170, justifyContent: 'flex-end', padding: space.l, gap: space.xs },
  entries: { padding: space.s },
  entry: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: space.l,
    borderRadius: corners.control,
  },
});
