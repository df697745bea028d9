import { useFocusEffect } from '@react-navigation/native';
import { observable, reaction, runInAction } from 'mobx';
import { useCallback, useState } from 'react';
import { watchPoll } from '../../utils/stores/live';

type OnViewableItemsChanged = (change: { viewableItems: { item: string }[] }) => void;

/** Watches the polls in view while their screen has the focus. Scrolling renders nothing through this. */
export function useWatchesOnScreen(): OnViewableItemsChanged {
  const [inView] = useState(() => observable.box<string[]>([], { deep: false }));

  useFocusEffect(
    useCallback(() => {
      let releases: (() => void)[] = [];
      // Watches are counted, so taking the new ones first leaves a poll that stays in view undisturbed.
      const watch = (ids: string[]): void => {
        const before = releases;
        releases = ids.map(id => watchPoll(id));
        for (const release of before) release();
      };
      const stop = reaction(() => inView.get(), watch, { fireImmediately: true });
      return () => {
        stop();
        watch([]);
      };
    }, [inView]),
  );

  return useCallback(
    ({ viewableItems }) => runInAction(() => inView.set(viewableItems.map(({ item }) => item))),
    [inView],
  );
}
