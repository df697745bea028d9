import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Poll, Voter } from '../../../domain/wire/polls';
import { session } from '../../utils/stores/session';
import { useVoters } from '../../utils/stores/useVoters';
import { space } from '../../utils/theme';
import type { Routes } from '../navigation/routes';
import { PersonSafetyMenu } from '../safety/PersonSafetyMenu';
import { Section } from '../ui/Section';
import { useBottomInset } from '../ui/useBottomInset';
import { FollowButton } from './FollowButton';
import { LockedVoters } from './LockedVoters';
import { PollSummary } from './PollSummary';
import { SharePrompt } from './SharePrompt';
import { UnderReviewNotice } from './UnderReviewNotice';
import { VoterNotice } from './VoterNotice';
import { VoterRow } from './VoterRow';
import { VotersStatus } from './VotersStatus';
import { WinnerBanner } from './WinnerBanner';

interface Props {
  poll: Poll;
  prompt: Routes['PollDetail']['prompt'];
}

/** The poll is the header of its Voters list, which can run to many pages. */
export const PollDetail = observer(function PollDetail({ poll, prompt }: Props) {
  const showsVoters = poll.isMine && session.isPro;
  const voters = useVoters(poll.id, showsVoters);
  const [inMenu, setInMenu] = useState<Voter | null>(null);
  const renderVoter = useCallback(({ item }: { item: Voter }) => <VoterRow voter={item} onMore={setInMenu} />, []);
  const isOpen = poll.status === 'open';
  return (
    <>
      <FlashList
        data={showsVoters ? voters.items : []}
        keyExtractor={voter => voter.id}
        renderItem={renderVoter}
        onEndReached={voters.loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: useBottomInset() + space.lg }}
        ListHeaderComponent={
          <View style={styles.poll}>
            {poll.underReview && <UnderReviewNotice />}
            {poll.winner !== null && <WinnerBanner poll={poll} />}
            <PollSummary poll={poll} />
            {!poll.isMine && <VoterNotice />}
            {isOpen && poll.myVote !== null && <FollowButton poll={poll} />}
            {isOpen && poll.isMine && !poll.underReview && prompt && <SharePrompt poll={poll} reason={prompt} />}
            {poll.isMine && <Section title="Voters">{!showsVoters && <LockedVoters />}</Section>}
          </View>
        }
        ListFooterComponent={showsVoters ? <VotersStatus voters={voters} /> : null}
      />
      <PersonSafetyMenu person={inMenu} onClose={() => setInMenu(null)} />
    </>
  );
});

const styles = StyleSheet.create({ poll: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.xs } });
