import { LinearGradient } from 'expo-linear-gradient';
import { useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import { createContext, memo, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '@/hooks/useWide';
import { sizes, space, useColors } from '@/theme';
import { goBack } from '@/utils/navigation';
import { IconAction } from '../Action';
import { Column, Line } from '../Flex';
import { Small, Title } from '../Type';

/** What a shell puts at the end of every header. */
export const HeaderEnd = createContext<(isTopLevel: boolean) => ReactNode>(() => null);

export interface HeaderProps {
  title: string;
  /** An empty one keeps its room, for a text that is still loading. */
  subtitle?: string;
  /** The screen above this one. Without it, the header opens the drawer. */
  parent?: string;
  actions?: ReactNode;
}

export const Header = memo(function Header({ title, subtitle, parent, actions }: HeaderProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  const wide = useWide();
  const end = use(HeaderEnd);
  return (
    <LinearGradient
      colors={colors.header}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[styles.header, { paddingTop: top, borderColor: colors.hairline }]}
    >
      <Line gap="none" role="banner" style={styles.bar}>
        {parent && <IconAction icon="arrow-left" label={t('common.back')} onPress={() => goBack(parent)} />}
        {!parent && !wide && (
          <IconAction
            icon="menu"
            label={t('common.menu')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
          />
        )}
        <Column gap="none" grow style={styles.titles}>
          <Title tone="primary" numberOfLines={subtitle === undefined ? 2 : 1}>
            {title}
          </Title>
          {subtitle !== undefined && <Small numberOfLines={1}>{subtitle || '\u00A0'}</Small>}
        </Column>
        {actions}
        {end(!parent)}
      </Line>
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  bar: { minHeight: sizes.header, paddingHorizontal: space.s },
  titles: { paddingHorizontal: space.s },
});
