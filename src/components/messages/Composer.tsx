import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import { limits } from '@domain/limits';
import { useUnsentText } from '@/stores/history';
import { useOnline } from '@/stores/network';
import { corners, LARGEST_TEXT_SCALE, sizes, space, useColors } from '@/theme';
import { onEnterKey } from '@/utils/keyboard';
import { IconAction } from '../Action';
import { Line } from '../Flex';
import { Small } from '../Type';

interface ComposerProps {
  threadId: string;
  busy?: boolean;
  /** Call `clear` once the text is safe. */
  onSend(body: string, clear: () => void): void;
}

export function Composer({ threadId, busy, onSend }: ComposerProps) {
  const { t } = useTranslation();
  const [colors, { fonts }, online] = [useColors(), useTheme(), useOnline()];
  const text = useUnsentText((texts) => texts[threadId] ?? '');
  const setText = (typed: string) => useUnsentText.setState({ [threadId]: typed });
  const body = text.trim();
  const tooLong = body.length > limits.message;
  const ready = body !== '' && !tooLong && online && !busy;
  const send = () => ready && onSend(body, () => setText(''));
  return (
    <>
      {tooLong && (
        <Small role="alert" tone="bad">
          {t('form.tooLong', { length: body.length, limit: limits.message })}
        </Small>
      )}
      <Line>
        <TextInput
          multiline
          numberOfLines={Platform.select({ web: 1 })}
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          {...onEnterKey(send)}
          aria-label={t('inbox.message')}
          placeholder={t('inbox.message')}
          placeholderTextColor={colors.onSurfaceVariant}
          value={text}
          onChangeText={setText}
          style={[styles.input, fonts.bodyLarge, { color: colors.onSurface, borderColor: colors.outline }]}
        />
        <IconAction look="contained" icon="send" label={t('inbox.send')} disabled={!ready} onPress={send} />
      </Line>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touch,
    maxHeight: 140,
    borderWidth: 1,
    borderRadius: corners.card,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
});
