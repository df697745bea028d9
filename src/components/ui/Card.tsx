import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { EDGE, makeStyles, radius, space } from '../../utils/theme';

interface Props extends ViewProps {
  /** No padding, for a group of rows that bring their own. */
  flush?: boolean;
}

export function Card({ flush, style, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, flush ? styles.flush : styles.padded, style]} />;
}

const useStyles = makeStyles(colors => ({
  card: { backgroundColor: colors.surface, borderColor: colors.line, borderWidth: EDGE, borderRadius: radius.lg },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden', paddingVertical: space.xs },
}));
