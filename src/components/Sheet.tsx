import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '@/hooks/useWide';
import { useConcealed, useLocked } from '@/stores/lock';
import { corners, sizes, space, useColors } from '@/theme';
import { IconAction } from './Action';
import { Column, Line } from './Flex';
import { Title } from './Type';
import { Cover } from './layouts/Cover';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
}

const rise = {
  animationName: { from: { transform: [{ translateY: sizes.touch }] } },
  animationDuration: 160,
  animationTimingFunction: 'ease-out' as const,
};

/** Render it to open it. A modal is drawn above everything, so it has to mind the lock and the cover itself. */
export function Sheet({ title, onClose, children, footer }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [wide, locked, focused] = [useWide(), useLocked(), useIsFocused()];
  const concealed = useConcealed();
  const motion = !useReducedMotion() && rise;
  // The modal itself is not animated: iOS cannot present one while another is sliding away.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={focused && !locked}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, wide && styles.middle, { paddingTop: insets.top + space.xl }]}
        >
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.dim }]}
          />
          <Animated.View
            style={[
              styles.sheet,
              motion,
              wide && styles.dialog,
              { backgroundColor: colors.card, paddingBottom: insets.bottom },
            ]}
          >
            <Line spread style={styles.head}>
              <Title>{title}</Title>
              <IconAction icon="close" label={t('common.close')} onPress={onClose} />
            </Line>
            <ScrollView
              tabIndex={0}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer && (
              <Column gap="s" style={[styles.footer, { borderColor: colors.hairline }]}>
                {footer}
              </Column>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
      {concealed && <Cover />}
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  middle: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: sizes.sheet,
    flexShrink: 1,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
  },
  dialog: { borderRadius: corners.sheet, marginBottom: space.xl },
  head: { padding: space.s, paddingLeft: space.l },
  content: { padding: space.l, paddingTop: space.xs, gap: space.l },
  footer: { padding: space.l, borderTopWidth: 1 },
});
