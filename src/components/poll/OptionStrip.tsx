import Check from 'lucide-react-native/icons/circle-check';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../utils/format/count';
import { space, useLargeText } from '../../utils/theme';
import { ChoiceMark } from '../ui/ChoiceMark';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { OptionView } from './optionView';
import { ResultBar } from './ResultBar';

interface Props {
  view: OptionView;
  /** Left out under a tile, which shows the option above the strip. */
  text?: string;
  showVotes?: boolean;
}

/** Longer text than this drops a size, so that 80 characters stay a few lines. */
const SHORT_TEXT = 36;

/** An option's letter and result, over its bar. */
export function OptionStrip({ view, text, showVotes }: Props): ReactElement {
  const { choice, percent, votes, isMyPick, isWinner } = view;
  const isStacked = useLargeText();
  const words = text !== undefined && (
    <Text variant={text.length > SHORT_TEXT ? 'button' : 'option'} style={isStacked ? styles.below : styles.beside}>
      {text}
    </Text>
  );
  return (
    <View>
      <ResultBar choice={choice} percent={percent ?? 0} />
      <View style={[styles.strip, words ? styles.tall : styles.short]}>
        <ChoiceMark choice={choice} />
        {!isStacked && words}
        <View style={styles.result}>
          {isWinner && <Icon icon={Crown} size={18} />}
          {isMyPick && <Icon icon={Check} size={18} />}
          {percent !== null && (
            <View style={styles.numbers}>
              <Text variant={words ? 'option' : 'button'}>{`${percent}%`}</Text>
              {showVotes && <Text variant="badge">{formatCount(votes, 'vote')}</Text>}
            </View>
          )}
        </View>
        {isStacked && words}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center' },
  tall: { minHeight: 64, columnGap: 10, padding: space.md },
  short: { minHeight: 48, paddingHorizontal: space.sm, paddingVertical: space.xs },
  beside: { flex: 1 },
  below: { width: '100%', paddingTop: space.xs },
  result: { flexDirection: 'row', alignItems: 'center', gap: 3, marginLeft: 'auto' },
  numbers: { alignItems: 'flex-end' },
});
