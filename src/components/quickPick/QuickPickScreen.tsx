import { reaction } from 'mobx';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { quickPick } from '../../utils/stores/quickPick';
import { session } from '../../utils/stores/session';
import { useLargeText } from '../../utils/theme';
import { useAfterFocus } from '../ui/afterFrame';
import { OfflineBanner } from '../ui/OfflineBanner';
import { Screen } from '../ui/Screen';
import { Deck } from './Deck';
import { LastVote } from './LastVote';
import { MoveButtons } from './MoveButtons';
import { ReportButton } from './ReportButton';
import { usePlay } from './usePlay';
import { VotesLeft } from './VotesLeft';

function keepDealing(): () => void {
  quickPick.lookAgain();
  void session.refresh();
  return reaction(
    () => quickPick.needsCards,
    needsCards => needsCards && void quickPick.deal(),
    { fireImmediately: true },
  );
}

const ACTIONS = (
  <>
    <VotesLeft />
    <ReportButton />
  </>
);

export function QuickPickScreen(): ReactElement {
  const { flying, play } = usePlay();
  useAfterFocus(keepDealing);
  // Pinned under large text, the controls would leave no room for the card, so they scroll with it.
  const isLargeText = useLargeText();
  const controls = (
    <>
      <MoveButtons play={play} />
      <LastVote />
    </>
  );
  return (
    <View style={styles.clip}>
      <Screen title="Quick Pick" actions={ACTIONS} banner={<OfflineBanner />}>
        <Deck flying={flying} play={play}>
          {isLargeText && controls}
        </Deck>
        {!isLargeText && controls}
      </Screen>
    </View>
  );
}

// A card that flies off must not widen a browser's page.
const styles = StyleSheet.create({ clip: { flex: 1, overflow: 'hidden' } });
