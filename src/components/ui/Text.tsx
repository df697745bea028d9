import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { COLOR_NAMES, makeStyles, TYPE, type ColorName, type TextVariant } from '../../utils/theme';
import { directionStyle } from './direction';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
}

export const Text = memo(function Text({ variant = 'body', color = 'ink', center, style, ...rest }: Props) {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE[variant].maxScale}
      {...rest}
      style={[faces[variant], inks[color], directionStyle(rest.children), center && styles.center, style]}
    />
  );
});

const faces = StyleSheet.create(Object.fromEntries(Object.entries(TYPE).map(([name, face]) => [name, face.style])));
const useInks = makeStyles(colors => Object.fromEntries(COLOR_NAMES.map(name => [name, { color: colors[name] }])));
const styles = StyleSheet.create({ center: { textAlign: 'center' } });
