import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react';
import { useDeferredValue, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { watchPoll } from '../../utils/stores/live';
import { quickPick } from '../../utils/stores/quickPick';
import { space } from '../../utils/theme';
import { NoCards } from './NoCards';
import { SwipeCard } from './SwipeCard';
import type { Play } from './usePlay';

const SHOWN = 3;

export const Deck = observer(function Deck({ flying, play }: Play) {
  const [heights, setHeights] = useState({ window: 0, content: 0 });
  const scrolls = heights.window > 0 && heights.content > heights.window + 1;
  const cards = quickPick.cards.filter(id => !flying.has(id)).slice(0, SHOWN);
  // Mounting the card at the back waits until the swipe has been drawn.
  const mounted = useDeferredValue(cards.join());
  const shown = cards.filter((id, depth) => depth === 0 || mounted.includes(id));

  // A watched card leaves the deck by itself when its poll closes or is removed.
  const watchedId = useIsFocused() ? cards[0] : undefined;
  useEffect(() => (watchedId ? watchPoll(watchedId) : undefined), [watchedId]);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      tabIndex={scrolls ? 0 : undefined}
      style={!scrolls && styles.unclipped}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent: { layout } }) => setHeights(known => ({ ...known, window: layout.height }))}
      onContentSizeChange={(_, content) => setHeights(known => ({ ...known, content }))}
    >
      <View style={styles.deck}>
        {cards.length === 0 && <NoCards />}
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
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  unclipped: { overflow: 'visible', zIndex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.xl },
  deck: { flexGrow: 1 },
});
