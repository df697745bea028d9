import type { ViewProps, ViewStyle } from 'react-native';

const MARKED = { dataSet: { listCell: '' } };

/** Recycled cells lie in the page in any order, so each says where Tab and screen readers should meet it. */
export function readingOrder(index: number, style: ViewProps['style']): ViewProps {
  return { ...MARKED, style: [style, { readingOrder: String(index) } as ViewStyle] };
}
