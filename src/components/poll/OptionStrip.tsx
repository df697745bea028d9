import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../utils/format/count';
import { space, useLargeText } from '../../utils/theme';
import { Text } from '../ui/Text';
import { OptionMark } from './OptionMark';
import type { OptionView } from './optionView';
import { ResultBar } from './ResultBar';

interface Props {
  view: OptionView;
  /** Left out under a tile, which shows the option above the strip. */
  text?: string;
  canVote: boolean;
  showVotes?: boolean;
}

/** Longer text than this drops a size, so that 80 characters stay a few lines. */
const SHORT_TEXT = 36;

/** An option's letter and result, over a bar that fills the parent's height. */
export function OptionStrip({ view, text, canVote, showVotes }: Props): ReactElement {
  const { choice, percent, votes, isMyPick, isWinner } = view;
  const isStacked = useLargeText();
  const words = text !== undefined && (
    <Text variant={text.length > SHORT_TEXT ? 'button' : 'option'} style={isStacked ? styles.below : styles.beside}>
      {text}
    </Text>
  );
  return (
    <>
      <ResultBar choice={choice} percent={percent ?? 0} />
      <View style={[styles.strip, words ? styles.tall : styles.short]}>
        <OptionMark choice={choice} isMyPick={isMyPick} isWinner={isWinner} />
        {!isStacked && words}
        <View style={styles.result}>
          {percent !== null && <Text variant="option">{`${percent}%`}</Text>}
          {percent !== null && showVotes && <Text variant="badge">{formatCount(votes, 'vote')}</Text>}
          {percent === null && canVote && !words && <Text variant="chip">Pick</Text>}
        </View>
        {isStacked && words}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center' },
  tall: { minHeight: 64, columnGap: 10, padding: space.md },
  short: { minHeight: 52, paddingHorizontal: 10, paddingVertical: space.xs },
  beside: { flex: 1 },
  below: { width: '100%', paddingTop: space.xs },
  // Room for "100%" is kept from the start, so that a vote rewraps nothing.
  result: { minWidth: 48, alignItems: 'flex-end', marginLeft: 'auto' },
});
