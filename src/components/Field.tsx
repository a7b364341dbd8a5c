import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { corners, LARGEST_TEXT_SCALE, space, useColors } from '@/theme';
import { Column } from './Flex';
import { Small } from './Type';

export interface FieldProps extends Omit<TextInputProps, 'error' | 'label' | 'theme' | 'ref'> {
  ref?(input: { focus(): void } | null): void;
  label: string;
  error?: string;
  hint?: string;
  /** Shows how far over a text is, where `maxLength` would cut a pasted one without a word. */
  limit?: number;
  grow?: boolean;
}

export function Field({ label, error, hint, limit = Infinity, grow, ...props }: FieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const length = props.value?.length ?? 0;
  const fault = length > limit ? t('form.tooLong', { length, limit }) : error;
  return (
    <Column gap="xs" grow={grow}>
      <TextInput
        {...props}
        mode="outlined"
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        // iOS lifts a field clear of the keyboard only if the field does not scroll by itself.
        scrollEnabled={false}
        label={label}
        aria-label={label}
        error={Boolean(fault)}
        outlineStyle={styles.outline}
        contentStyle={props.multiline && styles.tall}
        style={{ backgroundColor: colors.card }}
      />
      {fault ? (
        <Small role="alert" tone="bad" style={styles.below}>
          {fault}
        </Small>
      ) : null}
      {!fault && hint ? <Small style={styles.below}>{hint}</Small> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: corners.control },
  tall: { minHeight: 104 },
  below: { paddingHorizontal: space.m },
});
