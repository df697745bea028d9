import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { RefreshControl, View, type LayoutChangeEvent, type RefreshControlProps, type ViewProps } from 'react-native';
import { useColors } from '../../utils/theme';
import { readingOrder } from './readingOrder';

/**
 * A layout event comes a moment after the layout. If the list has shrunk by then, FlashList's handler for the
 * cell's former row throws "index out of bounds, not enough layouts", so the event goes to its present row or nowhere.
 */
function Cell({ index, style, onLayout, ...cell }: ViewProps & { index: number }): ReactElement {
  const handler = useRef(onLayout);
  useLayoutEffect(() => {
    handler.current = onLayout;
    return () => (handler.current = undefined);
  }, [onLayout]);
  const tellPresentRow = useCallback((event: LayoutChangeEvent) => handler.current?.(event), []);
  return <View {...cell} {...readingOrder(index, style)} onLayout={tellPresentRow} />;
}

/** FlashList, as every long list uses it. */
export function RecycledList<T>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }): ReactElement {
  return <FlashList {...props} CellRendererComponent={Cell} />;
}

/** For a list's `refreshControl`, which must be this very element and no wrapper around it. */
export function usePullToRefresh(list: {
  isRefreshing: boolean;
  refresh: () => void;
}): ReactElement<RefreshControlProps> {
  const { accent, surface } = useColors();
  return (
    <RefreshControl
      refreshing={list.isRefreshing}
      onRefresh={list.refresh}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={surface}
    />
  );
}
