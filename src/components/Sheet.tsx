import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from '@/hooks/useWide';
import { useConcealed, useLocked } from '@/stores/lock';
import { corners, sizes, space, useColors } from '@/theme';
import { IconAction } from './Action';
import { Column, Line } from './Flex';
import { Cover } from './layouts/Cover';
import { Title } from './Type';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
}

/** Render it to open it. A modal is drawn above everything, so it has to mind the lock and the cover itself. */
export function Sheet({ title, onClose, children, footer }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [wide, locked, focused] = [useWide(), useLocked(), useIsFocused()];
  const concealed = useConcealed();
  // Not animated: iOS cannot present one modal while another is sliding away.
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
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, wide && styles.middle, { paddingTop: insets.top + space.xl }]}
      >
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.dim }]}
        />
        <View
          style={[
            styles.sheet,
            wide && styles.dialog,
            { backgroundColor: colors.card, paddingBottom: insets.bottom },
          ]}
        >
          <Line spread style={styles.head}>
            <Title>{title}</Title>
            <IconAction icon="close" label={t('common.close')} onPress={onClose} />
          </Line>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <Column gap="s" style={[styles.footer, { borderColor: colors.hairline }]}>
              {footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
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
