import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { observer } from 'mobx-react';
import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import type { PollList as Polls } from '../../utils/stores/PollList';
import { space, useColors } from '../../utils/theme';
import { PollCard } from '../poll/PollCard';
import { PollSkeleton } from '../poll/PollSkeleton';
import { ErrorState } from '../ui/ErrorState';
import { ListFooter } from '../ui/ListFooter';
import { ListCell } from './ListCell';
import { useWatchesOnScreen } from './useWatchesOnScreen';

interface Props {
  list: Polls;
  header?: ReactElement;
  /** A poll that stays above the list's own. */
  pinnedId?: string | null;
  empty: ReactElement;
}

/** A card that only flies past is not worth a watch. */
const IN_VIEW = { itemVisiblePercentThreshold: 1, minimumViewTime: 100 };

function renderCard({ item }: { item: string }): ReactElement {
  return (
    <View style={styles.card}>
      <PollCard pollId={item} />
    </View>
  );
}

/** Poll cards that page, refresh and stay live. It reloads whenever its screen gets the focus. */
export const PollList = observer(function PollList({ list, header, pinnedId, empty }: Props) {
  const { accent, surface } = useColors();
  const { ids } = list;
  const scroller = useRef<FlashListRef<string>>(null);
  const data = useMemo(() => {
    // FlashList keeps the reader's place, which at the top would hide new polls. This skips that for one render.
    const shown = scroller.current;
    if (shown && shown.getAbsoluteLastScrollOffset() <= 0) shown.prepareForLayoutAnimationRender();
    return pinnedId ? [pinnedId, ...ids] : ids;
  }, [pinnedId, ids]);

  useFocusEffect(useCallback(() => void list.load(), [list]));
  // Tapping the current tab again refreshes without a gesture.
  const toTop = useCallback(() => {
    scroller.current?.scrollToOffset({ offset: 0, animated: true });
    void list.load();
  }, [list]);
  useScrollToTop(useMemo(() => ({ current: { scrollToTop: toTop } }), [toTop]));

  return (
    <FlashList
      ref={scroller}
      testID="poll-list"
      data={data}
      keyExtractor={id => id}
      renderItem={renderCard}
      CellRendererComponent={ListCell}
      viewabilityConfig={IN_VIEW}
      onViewableItemsChanged={useWatchesOnScreen(data)}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          onRefresh={list.refresh}
          tintColor={accent}
          colors={[accent]}
          progressBackgroundColor={surface}
        />
      }
      ListHeaderComponent={header}
      ListFooterComponent={ids.length > 0 ? <ListFooter list={list} /> : <NoPolls list={list} empty={empty} />}
    />
  );
});

const NoPolls = observer(function NoPolls({ list, empty }: Pick<Props, 'list' | 'empty'>) {
  if (list.error) return <ErrorState message={list.error} onRetry={list.refresh} />;
  if (!list.isLoading) return empty;
  return (
    <View style={styles.card}>
      <PollSkeleton cards={2} />
    </View>
  );
});

const styles = StyleSheet.create({ card: { paddingHorizontal: space.lg, paddingBottom: space.md } });
