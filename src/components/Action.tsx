import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator, IconButton, TouchableRipple } from 'react-native-paper';
import { useOnline } from '@/stores/network';
import { corners, sizes, space, useColors } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Label } from './Type';

interface ActionProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  look?: 'filled' | 'tonal' | 'outlined' | 'text';
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Disables it while offline. */
  online?: boolean;
  grow?: boolean;
}

/** Paper's own button cuts its label to one line, which long translations and large type do not survive. */
export function Action({
  label,
  onPress,
  icon,
  look = 'filled',
  danger,
  busy,
  disabled,
  online,
  grow,
}: ActionProps) {
  const colors = useColors();
  const off = (!useOnline() && online) || disabled;
  const accent = danger ? colors.error : colors.primary;
  const [fill, ink] = {
    filled: [accent, danger ? colors.onError : colors.onPrimary],
    tonal: [colors.secondaryContainer, colors.onSecondaryContainer],
    outlined: [undefined, accent],
    text: [undefined, accent],
  }[look];
  const color = off ? colors.onSurfaceDisabled : ink;
  const border = look === 'outlined' && {
    borderWidth: 1,
    borderColor: off ? colors.surfaceDisabled : colors.outline,
  };

  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={off || busy}
      onPress={() => onPress()}
      borderless
      style={[
        styles.button,
        grow && styles.grow,
        border,
        { backgroundColor: fill && off ? colors.surfaceDisabled : fill },
      ]}
    >
      <View style={[styles.content, look === 'text' && styles.tight]}>
        {busy ? (
          <View aria-hidden>
            <ActivityIndicator size={18} color={color} />
          </View>
        ) : (
          icon && <Icon name={icon} size={18} color={color} />
        )}
        <Label centred style={{ color }}>
          {label}
        </Label>
      </View>
    </TouchableRipple>
  );
}

interface IconActionProps extends Pick<ActionProps, 'label' | 'onPress' | 'disabled'> {
  icon: IconName;
  look?: 'outlined' | 'contained';
  color?: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconAction({ label, icon, onPress, disabled, look, color, size, style }: IconActionProps) {
  const colors = useColors();
  return (
    <IconButton
      accessibilityLabel={label}
      icon={icon}
      mode={look}
      size={size}
      iconColor={color ?? colors.primary}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.round, look === 'outlined' && styles.outlined, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: corners.control, flexShrink: 1, justifyContent: 'center' },
  grow: { flexGrow: 1 },
  content: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  tight: { minHeight: sizes.touch, paddingHorizontal: space.m },
  round: { width: sizes.touch, height: sizes.touch, borderRadius: sizes.touch, margin: 0 },
  outlined: { width: sizes.touch + 2, height: sizes.touch + 2 },
});
