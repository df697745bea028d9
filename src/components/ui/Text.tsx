import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TYPE, useColors, type ColorName, type TextVariant } from '../../utils/theme';
import { directionStyle } from './direction';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
}

export function Text({ variant = 'body', color = 'ink', center, style, ...rest }: Props): ReactElement {
  const colors = useColors();
  const face = TYPE[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={face.maxScale}
      {...rest}
      style={[faces[variant], { color: colors[color] }, directionStyle(rest.children), center && styles.center, style]}
    />
  );
}

const faces = StyleSheet.create(Object.fromEntries(Object.entries(TYPE).map(([name, face]) => [name, face.style])));
const styles = StyleSheet.create({ center: { textAlign: 'center' } });
