import type { ViewProps } from 'react-native';

/** A phone's screen reader goes by where a cell is drawn, and needs no help. */
export function readingOrder(_index: number, style: ViewProps['style']): ViewProps {
  return { style };
}
