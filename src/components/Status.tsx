import { StyleSheet, View } from 'react-native';
import { useErrorText } from '@/hooks/useErrorText';
import { corners, space, useColors, type Tone } from '@/theme';
import { Column, Line } from './Flex';
import { Icon, type IconName } from './Icon';
import { Spoken } from './Spoken';
import { Label, Note, Small } from './Type';

export function Pill({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  const colors = useColors();
  return (
    <Line gap="xs" style={[styles.pill, { backgroundColor: colors.tints[tone] }]}>
      {icon && <Icon name={icon} size={16} color={colors[tone]} />}
      <Label tone={tone}>{label}</Label>
    </Line>
  );
}

export function CountBadge({ count }: { count: number }) {
  const colors = useColors();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.error }]}>
      <Small centred style={{ color: colors.onError }}>
        {count > 9 ? '9+' : count}
      </Small>
    </View>
  );
}

interface CalloutProps {
  tone: Tone;
  icon: IconName;
  text: string;
  title?: string;
}

export function Callout({ tone, icon, text, title }: CalloutProps) {
  const colors = useColors();
  return (
    <Line
      top
      gap="m"
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: colors.tints[tone] }]}
    >
      <Icon name={icon} size={20} color={colors[tone]} />
      <Column gap="xs" grow>
        {title ? <Label>{title}</Label> : null}
        <Note quiet={false}>{text}</Note>
        {tone === 'bad' && <Spoken text={text} atOnce />}
      </Column>
    </Line>
  );
}

export function ErrorNote({ error }: { error: unknown }) {
  const errorText = useErrorText();
  return error ? <Callout tone="bad" icon="alert-circle-outline" text={errorText(error)} /> : null;
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: corners.control,
  },
  badge: {
    minWidth: 20,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: 10,
    pointerEvents: 'none',
  },
  callout: { padding: space.m, borderRadius: corners.control },
});
