import { observer } from 'mobx-react';
import { useEffect, useRef, useState, type ComponentRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { quickPick } from '../../utils/stores/quickPick';
import { space } from '../../utils/theme';
import { useWatch } from '../poll/useWatch';
import { BlankCard } from './BlankCard';
import { NoCards } from './NoCards';
import { SwipeCard } from './SwipeCard';
import type { Play } from './usePlay';

/** Lets a card fly over the header. In a style sheet, it would lose to ScrollView's own rule in a browser. */
const UNCLIPPED = { overflow: 'visible' } as const;

export const Deck = observer(function Deck({ flying, play, children }: PropsWithChildren<Play>) {
  const [heights, setHeights] = useState({ window: 0, content: 0 });
  const scrolls = heights.window > 0 && heights.content > heights.window + 1;
  const cards = quickPick.cards.filter(id => !flying.has(id));
  // The next card mounts once the last one has flown, which keeps that work out of the swipe.
  const shown = cards.slice(0, flying.size > 0 ? 1 : 2);

  // A watched card leaves the deck by itself when its poll closes or is removed.
  const [topId] = cards;
  useWatch(topId);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    if (scrolls) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [topId, scrolls]);

  return (
    <ScrollView
      ref={scroller}
      alwaysBounceVertical={false}
      tabIndex={scrolls ? 0 : undefined}
      style={[styles.window, !scrolls && UNCLIPPED]}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent: { layout } }) => setHeights(known => ({ ...known, window: layout.height }))}
      onContentSizeChange={(_, content) => setHeights(known => ({ ...known, content }))}
    >
      <View style={styles.deck}>
        {cards.length === 0 && <NoCards />}
        {cards.length > 2 && <BlankCard depth={2} />}
        {cards.length > 1 && <BlankCard depth={1} />}
        {[...flying.keys(), ...shown].map(id => (
          <SwipeCard
            key={id}
            pollId={id}
            depth={Math.max(0, shown.indexOf(id))}
            exit={flying.get(id)}
            canVote={quickPick.canVote}
            sidewaysOnly={scrolls}
            onMove={play}
          />
        ))}
      </View>
      {children}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  window: { zIndex: 1, marginBottom: space.xs },
  content: { flexGrow: 1 },
  deck: { flexGrow: 1, marginHorizontal: space.lg, marginBottom: 22 },
});
