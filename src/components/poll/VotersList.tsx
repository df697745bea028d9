import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react';
import { useCallback, useState, type ReactElement } from 'react';
import type { Voter } from '../../../domain/wire/polls';
import { useVoters } from '../../utils/stores/useVoters';
import { PersonSafetyMenu } from '../safety/PersonSafetyMenu';
import { useBottomInset } from '../ui/useBottomInset';
import { VoterRow } from './VoterRow';
import { VotersStatus } from './VotersStatus';

/** It can run to many pages, so the poll scrolls with it as its header. */
export const VotersList = observer(function VotersList({ pollId, header }: { pollId: string; header: ReactElement }) {
  const voters = useVoters(pollId);
  const [inMenu, setInMenu] = useState<Voter | null>(null);
  const renderVoter = useCallback(({ item }: { item: Voter }) => <VoterRow voter={item} onMore={setInMenu} />, []);
  return (
    <>
      <FlashList
        data={voters.items}
        keyExtractor={voter => voter.id}
        renderItem={renderVoter}
        onEndReached={voters.loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: useBottomInset() }}
        ListHeaderComponent={header}
        ListFooterComponent={<VotersStatus voters={voters} />}
      />
      <PersonSafetyMenu person={inMenu} onClose={() => setInMenu(null)} />
    </>
  );
});
