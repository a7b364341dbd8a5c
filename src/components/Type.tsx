import { StyleSheet, type TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import { LARGEST_TEXT_SCALE, useColors, type Tone } from '@/theme';
import { Spoken } from './Spoken';

interface TypeProps extends TextProps {
  quiet?: boolean;
  tone?: Tone | 'primary';
  centred?: boolean;
  /** Keeps its width in a row, as a figure beside a long label should. */
  firm?: boolean;
}

type Variant =
  | 'headlineLarge'
  | 'headlineMedium'
  | 'headlineSmall'
  | 'titleLarge'
  | 'titleMedium'
  | 'labelLarge'
  | 'bodyLarge'
  | 'bodyMedium'
  | 'bodySmall';

const typeOf = (variant: Variant, preset: TypeProps = {}) =>
  function Type(given: TypeProps) {
    const { quiet, tone, centred, firm, style, children, ...props } = { ...preset, ...given };
    const colors = useColors();
    const color = colors[tone ?? (quiet ? 'onSurfaceVariant' : 'onSurface')];
    const isAlert = props.role === 'alert';
    return (
      <Text
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        {...props}
        variant={variant}
        style={[{ color, flexShrink: firm ? 0 : 1, minWidth: 0 }, centred && styles.centred, style]}
      >
        {children}
        {(isAlert || props['aria-live']) && <Spoken text={String(children)} atOnce={isAlert} />}
      </Text>
    );
  };

export const Figure = typeOf('headlineLarge');
export const Greeting = typeOf('headlineMedium', { role: 'heading' });
export const Headline = typeOf('headlineSmall', { role: 'heading' });
export const Title = typeOf('titleLarge', { role: 'heading' });
export const Bold = typeOf('titleLarge');
export const Strong = typeOf('titleMedium');
export const Label = typeOf('labelLarge');
export const Body = typeOf('bodyLarge');
export const Note = typeOf('bodyMedium', { quiet: true });
export const Small = typeOf('bodySmall', { quiet: true });

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});
