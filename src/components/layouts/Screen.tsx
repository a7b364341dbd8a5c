import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused, useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import { createContext, memo, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '@/hooks/useWide';
import { invisibleOnWeb, sizes, space, useColors } from '@/theme';
import { goBack } from '@/utils/navigation';
import { IconAction } from '../Action';
import { Column, Line } from '../Flex';
import { Small, Title } from '../Type';
import { OfflineBanner } from './OfflineBanner';

/** What a shell puts at the end of every header. */
export const HeaderEnd = createContext<(isTopLevel: boolean) => ReactNode>(() => null);

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** The screen above this one. Without it, the header opens the drawer. */
  parent?: string;
  actions?: ReactNode;
  /** Stays put between the header and the content. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** For content that scrolls by itself. */
  fixed?: boolean;
  maxWidth?: number | '100%';
  /** When what is on show was fetched, for the offline banner. */
  savedAt?: number;
  /** Content with a new key starts at the top. */
  scrollKey?: string;
  children: ReactNode;
}

const Header = memo(function Header({
  title,
  subtitle,
  parent,
  actions,
}: Pick<ScreenProps, 'title' | 'subtitle' | 'parent' | 'actions'>) {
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
          <Title tone="primary" numberOfLines={subtitle ? 1 : 2}>
            {title}
          </Title>
          {subtitle ? <Small numberOfLines={1}>{subtitle}</Small> : null}
        </Column>
        {actions}
        {end(!parent)}
      </Line>
    </LinearGradient>
  );
});

export function Screen({
  toolbar,
  footer,
  fixed,
  maxWidth = sizes.page,
  savedAt,
  scrollKey,
  children,
  ...header
}: ScreenProps) {
  const colors = useColors();
  const { bottom, left, right } = useSafeAreaInsets();
  const focused = useIsFocused();
  const page = [styles.page, { maxWidth }];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        !focused && invisibleOnWeb,
        { backgroundColor: colors.background, paddingLeft: left, paddingRight: right },
      ]}
    >
      <Header {...header} />
      <OfflineBanner savedAt={savedAt} />
      <View role="main" style={[styles.fill, !footer && { paddingBottom: bottom }]}>
        {toolbar && <View style={page}>{toolbar}</View>}
        {fixed ? (
          <View style={[page, styles.fill]}>{children}</View>
        ) : (
          <ScrollView
            key={scrollKey}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[page, styles.content]}
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <View
            style={[
              styles.footer,
              { backgroundColor: colors.card, borderColor: colors.hairline, paddingBottom: bottom },
            ]}
          >
            <Column gap="s" style={[page, styles.footerContent]}>
              {footer}
            </Column>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { borderBottomWidth: 1 },
  bar: { minHeight: sizes.header, paddingHorizontal: space.s },
  titles: { paddingHorizontal: space.s },
  page: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, padding: space.l, gap: space.l },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingHorizontal: space.l, paddingVertical: space.m },
});
