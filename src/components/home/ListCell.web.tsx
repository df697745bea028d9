import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

/** Recycled cells lie in the page in any order, so each says where Tab and screen readers should meet it. */
export function ListCell({ index, style, ...cell }: ViewProps & { index: number }): ReactElement {
  return <View {...cell} {...MARKED} style={[style, { readingOrder: String(index) } as ViewStyle]} />;
}

const MARKED = { dataSet: { listCell: '' } };
