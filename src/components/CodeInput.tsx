import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { corners, space, useColors } from '@/theme';
import { Bold } from './Type';

interface CodeInputProps {
  label: string;
  length: number;
  value: string;
  onChange(value: string): void;
  onComplete(value: string): void;
  secret?: boolean;
}

/** One real input lies over the boxes, so that pasting, autofill and screen readers work as usual. */
export function CodeInput({ label, length, value, onChange, onComplete, secret }: CodeInputProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const change = (typed: string) => {
    const digits = typed.normalize('NFKC').replace(/\D/g, '').slice(0, length);
    onChange(digits);
    if (digits.length === length && digits !== value) onComplete(digits);
  };
  return (
    <View style={styles.boxes}>
      {Array.from({ length }, (_, index) => {
        const isNext = focused && index === Math.min(value.length, length - 1);
        return (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              isNext && styles.next,
              { backgroundColor: colors.card, borderColor: isNext ? colors.primary : colors.outline },
            ]}
          >
            <Bold>{secret && value[index] ? '•' : value[index]}</Bold>
          </View>
        );
      })}
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={change}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus
        caretHidden
        inputMode="numeric"
        secureTextEntry={secret}
        autoComplete={secret ? 'off' : 'one-time-code'}
        style={[styles.input, { color: colors.clear }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', justifyContent: 'center', gap: space.s },
  box: {
    flex: 1,
    maxWidth: 45,
    minHeight: 48,
    borderWidth: 1,
    borderRadius: corners.part,
    alignItems: 'center',
    justifyContent: 'center',
  },
  next: { borderWidth: 2 },
  // iOS ignores touches on a view that is wholly transparent.
  input: { position: 'absolute', inset: 0, width: '100%', opacity: 0.02, fontSize: 16 },
});
