import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { corners, sizes, space, useColors } from '@/theme';
import { onSpaceBar } from '@/utils/keyboard';
import { Column, Line } from './Flex';
import { Icon, type IconName } from './Icon';
import { Body, Note } from './Type';

interface PressableRowProps {
  role: 'button' | 'switch' | 'radio' | 'checkbox';
  checked?: boolean;
  disabled?: boolean;
  onPress(): void;
  children: ReactNode;
}

/** The whole row is the control, which makes it large enough for a thumb. */
export function PressableRow({ role, checked, disabled, onPress, children }: PressableRowProps) {
  return (
    <TouchableRipple
      {...(role !== 'button' && !disabled && onSpaceBar(onPress))}
      role={role}
      aria-checked={checked}
      disabled={disabled}
      borderless
      onPress={() => onPress()}
      style={styles.pressable}
    >
      {children}
    </TouchableRipple>
  );
}

export interface Labelled {
  title: string;
  detail?: string;
  icon?: IconName;
}

interface RowProps extends Labelled {
  end?: ReactNode;
  onPress?(): void;
  danger?: boolean;
}

export function Row({ title, detail, icon, end, onPress, danger }: RowProps) {
  const colors = useColors();
  const content = (
    <Line gap="m" style={styles.row}>
      {icon && <Icon name={icon} color={danger ? colors.bad : undefined} />}
      <Column gap="none" grow>
        <Body tone={danger ? 'bad' : undefined}>{title}</Body>
        {detail ? <Note>{detail}</Note> : null}
      </Column>
      {end ?? (onPress && <Icon name="chevron-right" color={colors.onSurfaceVariant} />)}
    </Line>
  );
  return onPress ? (
    <PressableRow role="button" onPress={onPress}>
      {content}
    </PressableRow>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch },
  pressable: { borderRadius: corners.part, marginHorizontal: -space.s, paddingHorizontal: space.s },
});
