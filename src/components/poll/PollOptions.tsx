import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { Choice } from '../../../domain/poll';
import type { Poll } from '../../../domain/wire/polls';
import { polls } from '../../utils/stores/polls';
import { castVote } from '../../utils/stores/vote';
import { useLargeText } from '../../utils/theme';
import { OptionKey } from './OptionKey';
import { canVoteOn, speakOption, viewOption, type OptionView } from './optionView';
import { OrCoin } from './OrCoin';

interface Props {
  poll: Poll;
  /** Poll Detail shows bars and counts to everyone. A card waits until the viewer can no longer vote. */
  detailed?: boolean;
  /** What a tap does when it cannot be a vote. */
  onOpen?: () => void;
}

/** A screen reader hears the result once, here, and never as the counts move. */
async function vote(pollId: string, choice: Choice): Promise<void> {
  const poll = (await castVote(pollId, choice)) && polls.get(pollId);
  const view = poll && viewOption(poll, choice, true);
  if (view) AccessibilityInfo.announceForAccessibility(speakOption(view, false));
}

export function PollOptions({ poll, detailed = false, onOpen }: Props): ReactElement | null {
  const isLargeText = useLargeText();
  const canVote = canVoteOn(poll);
  const a = viewOption(poll, 'A', detailed || !canVote);
  const b = viewOption(poll, 'B', detailed || !canVote);
  if (!a || !b) return null;
  const photoCount = [a, b].filter(({ option }) => option.kind === 'photo').length;
  // Large text needs the card's whole width, even beside a photo.
  const sideBySide = photoCount === 2 || (photoCount === 1 && !isLargeText);

  const draw = (view: OptionView): ReactElement => (
    <OptionKey
      view={view}
      isHalf={sideBySide}
      canVote={canVote}
      detailed={detailed}
      onPress={canVote ? () => void vote(poll.id, view.choice) : onOpen}
    />
  );

  return (
    // The key stops a recycled card's bars from sliding over from the last poll's.
    <View key={poll.id} style={sideBySide && styles.row}>
      {draw(a)}
      <OrCoin />
      {draw(b)}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
