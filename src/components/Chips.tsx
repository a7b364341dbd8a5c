import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { corners, sizes, space, useColors } from '@/theme';
import { onSpaceBar } from '@/utils/keyboard';
import { Line } from './Flex';
import { Icon, type IconName } from './Icon';
import { Label } from './Type';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  grow?: boolean;
}

export function Chip({ label, onPress, icon, selected = false, role = 'button', grow }: ChipProps) {
  const colors = useColors();
  const shown = selected && role === 'checkbox' ? 'check' : icon;
  const look = selected
    ? { backgroundColor: colors.secondaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.outlineVariant };
  return (
    <TouchableRipple
      {...(role !== 'button' && onSpaceBar(onPress))}
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      borderless
      style={[styles.chip, grow && styles.grow, look]}
    >
      <Line style={styles.content}>
        {shown && <Icon name={shown} size={18} />}
        <Label>{label}</Label>
      </Line>
    </TouchableRipple>
  );
}

interface OptionsProps<Value> {
  label: string;
  options: readonly Value[];
  labelOf(value: Value): string;
  iconOf?(value: Value): IconName;
}

type ChoiceProps<Value> = OptionsProps<Value> & {
  value: NoInfer<Value> | null;
  onChange(value: NoInfer<Value>): void;
  fill?: boolean;
};

export function Choice<const Value>({
  label,
  options,
  labelOf,
  iconOf,
  value,
  onChange,
  fill,
}: ChoiceProps<Value>) {
  return (
    <Line wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option)}
          role="radio"
          grow={fill}
          label={labelOf(option)}
          icon={iconOf?.(option)}
          selected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </Line>
  );
}

export function MultiChoice<Value>({
  label,
  options,
  labelOf,
  iconOf,
  value,
  onChange,
}: OptionsProps<Value> & { value: readonly Value[]; onChange(value: Value[]): void }) {
  const toggle = (option: Value) =>
    onChange(value.includes(option) ? value.filter((other) => other !== option) : [...value, option]);
  return (
    <Line wrap role="group" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option)}
          role="checkbox"
          label={labelOf(option)}
          icon={iconOf?.(option)}
          selected={value.includes(option)}
          onPress={() => toggle(option)}
        />
      ))}
    </Line>
  );
}

/** One row that scrolls sideways. */
export function Strip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: corners.control,
    borderWidth: 1,
  },
  content: { justifyContent: 'center' },
  grow: { flexGrow: 1, paddingHorizontal: space.s },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s },
});
