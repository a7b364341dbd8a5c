import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { corners, sizes, space, useColors } from '@/theme';
import { onSpaceBar } from '@/utils/keyboard';
import { IconAction } from './Action';
import { Column, Line } from './Flex';
import { Icon, type IconName } from './Icon';
import { Body, Note, Strong } from './Type';

interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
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
    <TouchableRipple role="button" borderless onPress={() => onPress()} style={styles.pressable}>
      {content}
    </TouchableRipple>
  ) : (
    content
  );
}

export type Labelled = Pick<RowProps, 'title' | 'detail' | 'icon'>;

/** The whole row is the switch, which makes it large enough for a thumb. */
export function Toggle({
  value,
  onChange,
  disabled,
  ...row
}: Labelled & { value: boolean; onChange(value: boolean): void; disabled?: boolean }) {
  const colors = useColors();
  const track = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  const end = (
    <View style={[styles.track, track, disabled && styles.disabled]}>
      <View
        style={[
          styles.thumb,
          value && styles.thumbOn,
          { backgroundColor: value ? colors.onPrimary : colors.outline },
        ]}
      />
    </View>
  );
  return (
    <TouchableRipple
      {...onSpaceBar(() => onChange(!value))}
      role="switch"
      aria-checked={value}
      disabled={disabled}
      borderless
      onPress={() => onChange(!value)}
      style={styles.pressable}
    >
      <Row {...row} end={end} />
    </TouchableRipple>
  );
}

interface StepperProps extends Labelled {
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({ value, min, max, onChange, ...row }: StepperProps) {
  const { t } = useTranslation();
  const end = (
    <Line gap="xs">
      <IconAction
        look="outlined"
        icon="minus"
        label={t('common.less', row)}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Strong centred aria-live="polite" style={styles.count}>
        {value}
      </Strong>
      <IconAction
        look="outlined"
        icon="plus"
        label={t('common.more', row)}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Line>
  );
  return <Row {...row} end={end} />;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch },
  pressable: { borderRadius: corners.part, marginHorizontal: -space.s, paddingHorizontal: space.s },
  track: { width: 52, height: 32, borderRadius: 16, borderWidth: 2, justifyContent: 'center' },
  thumb: { width: 16, height: 16, borderRadius: 12, marginLeft: 6 },
  thumbOn: { width: 24, height: 24, marginLeft: 22 },
  disabled: { opacity: 0.4 },
  count: { minWidth: 28 },
});
