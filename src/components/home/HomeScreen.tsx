import { observer } from 'mobx-react';
import { StyleSheet, View } from 'react-native';
import { feeds } from '../../utils/stores/feeds';
import { space, useLargeText } from '../../utils/theme';
import { FriendsButton } from '../friends/FriendsButton';
import { AUDIENCE_SEGMENTS } from '../poll/icons';
import { OfflineBanner } from '../ui/OfflineBanner';
import { Pickle } from '../ui/Pickle';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { CategoryChips } from './CategoryChips';
import { EmptyFeed } from './EmptyFeed';
import { FirstVoteNotice } from './FirstVoteNotice';
import { PollList } from './PollList';

export const HomeScreen = observer(function HomeScreen() {
  const { scope, openOnly, current, dailyId } = feeds;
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
      <PollList
        key={feeds.key}
        list={current}
        pinnedId={dailyId}
        header={<FirstVoteNotice />}
        empty={<EmptyFeed scope={scope} openOnly={openOnly} />}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({ mascot: { marginHorizontal: -space.sm + 2 }, scopes: { flex: 1 } });
