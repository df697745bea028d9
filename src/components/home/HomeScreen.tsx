import { observer } from 'mobx-react';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Audience } from '../../../domain/poll';
import { feeds } from '../../utils/stores/feeds';
import type { PollList as Polls } from '../../utils/stores/PollList';
import { space, useLargeText } from '../../utils/theme';
import { FriendsButton } from '../friends/FriendsButton';
import { AUDIENCE_SEGMENTS } from '../poll/audiences';
import { useAfterFrame } from '../ui/afterFrame';
import { OfflineBanner } from '../ui/OfflineBanner';
import { Pickle } from '../ui/Pickle';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { CategoryChips } from './CategoryChips';
import { EmptyFeed } from './EmptyFeed';
import { FirstVoteNotice } from './FirstVoteNotice';
import { PollList } from './PollList';

export const HomeScreen = observer(function HomeScreen() {
  const { scope, category, current, dailyId } = feeds;
  // The control that was tapped paints first, and the cards follow.
  const shown = useAfterFrame(useMemo(() => ({ scope, category, list: current }), [scope, category, current]));
  const hasRoomForMascot = !useLargeText();
  const heading = (
    <>
      {hasRoomForMascot && (
        <View accessible role="heading" aria-label="Home" style={styles.mascot}>
          <Pickle size={46} />
        </View>
      )}
      <View style={styles.scopes}>
        <Segmented label="Feed" segments={AUDIENCE_SEGMENTS} value={scope} onChange={feeds.setScope} />
      </View>
    </>
  );
  return (
    <Screen title="Home" heading={heading} actions={<FriendsButton />} banner={<OfflineBanner />}>
      <CategoryChips />
      {/* Another feed or order starts from its top. */}
      <Feed key={`${shown.scope} ${shown.category}`} scope={shown.scope} list={shown.list} dailyId={dailyId} />
    </Screen>
  );
});

const Feed = memo(function Feed({ scope, list, dailyId }: { scope: Audience; list: Polls; dailyId: string | null }) {
  return <PollList list={list} pinnedId={dailyId} header={<FirstVoteNotice />} empty={<EmptyFeed scope={scope} />} />;
});

const styles = StyleSheet.create({ mascot: { marginHorizontal: -space.sm + 2 }, scopes: { flex: 1 } });
