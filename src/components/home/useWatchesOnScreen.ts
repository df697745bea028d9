import { useFocusEffect } from '@react-navigation/native';
import { observable, reaction, runInAction } from 'mobx';
import { useCallback, useEffect, useState } from 'react';
import { watchPoll } from '../../utils/stores/live';
import type { PollList } from '../../utils/stores/PollList';

type OnViewableItemsChanged = (change: { viewableItems: { index: number | null }[] }) => void;

/**
 * Watches the polls in view while their screen has the focus, and tells their list which they are, without rendering.
 * It keeps rows and not ids, because FlashList says nothing when other polls move into the same rows.
 */
export function useWatchesOnScreen(source: PollList, ids: string[]): OnViewableItemsChanged {
  const [list] = useState(() => observable({ ids, rowsInView: [] as number[] }, {}, { deep: false }));
  useEffect(() => void runInAction(() => (list.ids = ids)), [list, ids]);

  useFocusEffect(
    useCallback(() => {
      let releases: (() => void)[] = [];
      // Watches are counted, so taking the new ones first leaves a poll that stays in view undisturbed.
      const watch = (inView: string[]): void => {
        const before = releases;
        releases = inView.map(id => watchPoll(id));
        for (const release of before) release();
      };
      const stop = reaction(
        () => list.rowsInView.flatMap(row => list.ids[row] ?? []),
        inView => {
          watch(inView);
          source.setInView(inView);
        },
        { fireImmediately: true },
      );
      return () => {
        stop();
        watch([]);
      };
    }, [list, source]),
  );

  return useCallback(
    ({ viewableItems }) => runInAction(() => (list.rowsInView = viewableItems.flatMap(({ index }) => index ?? []))),
    [list],
  );
}
