import { useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { invisibleOnWeb, sizes, space, useColors } from '@/theme';
import { Column } from '../Flex';
import { Header, type HeaderProps } from './Header';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps extends HeaderProps {
  /** Stays put between the header and the content. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** A second column, with the footer at its foot. Give it only when `useRoomForAside` allows. */
  aside?: ReactNode;
  /** For content that scrolls by itself. */
  fixed?: boolean;
  maxWidth?: number | '100%';
  /** When what is on show was fetched, for the offline banner. */
  savedAt?: number;
  /** Content with a new key starts at the top. */
  scrollKey?: string;
  children: ReactNode;
}

export function Screen({
  toolbar,
  footer,
  aside,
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
  // Hiding restyles everything in a screen, so it waits until the screen on top has been drawn.
  const covered = !useDeferredValue(focused) && !focused;
  const page = [styles.page, { maxWidth }];
  const scrolling = (content: ReactNode) => (
    <ScrollView
      key={scrollKey}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[page, styles.content]}
    >
      {content}
    </ScrollView>
  );
  const bar = footer && (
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
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.fill,
        covered && invisibleOnWeb,
        { backgroundColor: colors.background, paddingLeft: left, paddingRight: right },
      ]}
    >
      <Header {...header} />
      <OfflineBanner savedAt={savedAt} />
      <View role="main" style={styles.columns}>
        <View style={[styles.fill, { paddingBottom: bar && !aside ? 0 : bottom }]}>
          {toolbar && <View style={page}>{toolbar}</View>}
          {fixed ? <View style={[page, styles.fill]}>{children}</View> : scrolling(children)}
          {!aside && bar}
        </View>
        {aside && (
          <View style={[styles.aside, { borderColor: colors.hairline, paddingBottom: bar ? 0 : bottom }]}>
            {scrolling(aside)}
            {bar}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row' },
  aside: { width: sizes.aside, borderLeftWidth: 1 },
  page: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, padding: space.l, gap: space.l },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingHorizontal: space.l, paddingVertical: space.m },
});
