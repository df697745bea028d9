import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { observer } from 'mobx-react';
import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { connection } from '../../utils/stores/connection';
import type { PollList as Polls } from '../../utils/stores/PollList';
import { useCurrent } from '../../utils/stores/useCurrent';
import { space } from '../../utils/theme';
import { PollCard } from '../poll/PollCard';
import { PollSkeleton } from '../poll/PollSkeleton';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { ListFooter } from '../ui/ListFooter';
import { RecycledList, usePullToRefresh } from '../ui/RecycledList';
import { NewPollsPill } from './NewPollsPill';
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

/** Poll cards that page, refresh and stay current, around a reader who keeps their place. */
export const PollList = observer(function PollList({ list, header, pinnedId, empty }: Props) {
  const pullToRefresh = usePullToRefresh(list);
  const { ids } = list;
  const scroller = useRef<FlashListRef<string>>(null);
  // FlashList hears of a jump only with the scroll event that follows it.
  const isJumping = useRef(false);
  const isAtTop = useCallback(
    () => isJumping.current || (scroller.current?.getAbsoluteLastScrollOffset() ?? 0) <= 0,
    [],
  );
  const data = useMemo(() => {
    // FlashList keeps the reader's place, which at the top would hide new polls. This skips that for one render.
    if (isAtTop()) scroller.current?.prepareForLayoutAnimationRender();
    return pinnedId ? [pinnedId, ...ids] : ids;
  }, [pinnedId, ids, isAtTop]);

  useFocusEffect(useCallback(() => void (isAtTop() && list.reveal()), [list, isAtTop]));
  useCurrent(list);
  const setRowsInView = useWatchesOnScreen(list, data);

  // A jump, because rows that arrived during an animation would stop it short.
  const showLatest = useCallback(() => {
    if (!isAtTop()) {
      isJumping.current = true;
      setRowsInView({ viewableItems: [{ index: 0 }] });
      scroller.current?.scrollToOffset({ offset: 0, animated: false });
    }
    list.reveal();
    void list.readAgain();
  }, [list, isAtTop, setRowsInView]);
  useScrollToTop(useMemo(() => ({ current: { scrollToTop: showLatest } }), [showLatest]));

  return (
    <View style={styles.fill}>
      <RecycledList
        ref={scroller}
        testID="poll-list"
        data={data}
        keyExtractor={id => id}
        renderItem={renderCard}
        viewabilityConfig={IN_VIEW}
        onViewableItemsChanged={setRowsInView}
        onScroll={() => (isJumping.current = false)}
        onEndReached={list.loadMore}
        onEndReachedThreshold={2}
        refreshControl={pullToRefresh}
        ListHeaderComponent={header}
        ListFooterComponent={ids.length > 0 ? <ListFooter list={list} /> : <NoPolls list={list} empty={empty} />}
      />
      {list.hasNew && <NewPollsPill onPress={showLatest} />}
    </View>
  );
});

const NoPolls = observer(function NoPolls({ list, empty }: Pick<Props, 'list' | 'empty'>) {
  if (!list.isKnown && connection.offline) {
    return (
      <EmptyState mood="sleepy" title="Waiting for a connection" message="Polls appear here once you're back online." />
    );
  }
  if (list.error && !connection.offline) return <ErrorState message={list.error} onRetry={list.refresh} />;
  if (!list.isLoading) return empty;
  return (
    <View style={styles.card}>
      <PollSkeleton cards={2} />
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 }, card: { paddingHorizontal: space.lg, paddingBottom: space.md } });
