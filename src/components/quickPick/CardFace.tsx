import { observer } from 'mobx-react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Choice } from '../../../domain/poll';
import type { Option } from '../../../domain/wire/polls';
import { polls } from '../../utils/stores/polls';
import { COLUMN, EDGE, LIP, radius, space, useColors, useLargeText } from '../../utils/theme';
import { optionName } from '../poll/optionView';
import { OrCoin } from '../poll/OrCoin';
import { PollByline } from '../poll/PollByline';
import { Card } from '../ui/Card';
import { ChoiceMark } from '../ui/ChoiceMark';
import { Photo } from '../ui/Photo';
import { Text } from '../ui/Text';

/** What the page, the card and the two halves take from the window's width. */
const MARGINS = 104;
/** A wide letter of the display face, as a share of its size. */
const LETTER = 0.56;

/** The largest size at which both options keep their words whole, in a few lines. */
function sizeFor(options: Option[], windowWidth: number): number {
  const room = (Math.min(windowWidth, COLUMN) - MARGINS) / 2;
  const texts = options.flatMap(option => (option.kind === 'text' ? option.text : []));
  const longestWord = Math.max(1, ...texts.flatMap(text => text.split(' ').map(word => word.length)));
  const perLine = Math.max(longestWord, ...texts.map(text => text.length / 5));
  return Math.round(Math.max(16, Math.min(32, room / (perLine * LETTER))));
}

/** A on the left and B on the right, the way that each is swiped. */
export const CardFace = observer(function CardFace({ pollId }: { pollId: string }) {
  const { width } = useWindowDimensions();
  const isLargeText = useLargeText();
  const poll = polls.confirmed(pollId);
  if (!poll?.optionA || !poll.optionB) return null;
  const options = [poll.optionA, poll.optionB];
  const isStacked = isLargeText && options.some(option => option.kind === 'text');
  const fontSize = isStacked ? undefined : sizeFor(options, width);
  return (
    <Card style={styles.card}>
      <PollByline poll={poll} />
      {!!poll.question && (
        <Text variant={poll.question.length > 60 ? 'button' : 'heading'} center>
          {poll.question}
        </Text>
      )}
      <View style={[styles.halves, !isStacked && styles.sideBySide]}>
        <Half choice="A" option={poll.optionA} fontSize={fontSize} />
        <OrCoin />
        <Half choice="B" option={poll.optionB} fontSize={fontSize} />
      </View>
    </Card>
  );
});

interface HalfProps {
  choice: Choice;
  option: Option;
  /** Left out when the halves are stacked, where text takes the user's own size. */
  fontSize?: number;
}

function Half({ choice, option, fontSize }: HalfProps): ReactElement {
  const { soft, edge } = useColors()[choice];
  return (
    <View
      accessible
      role="img"
      aria-label={`${choice}: ${optionName(option)}`}
      style={[styles.half, !!fontSize && styles.beside, { backgroundColor: soft, borderColor: edge }]}
    >
      {option.kind === 'photo' && <Photo photoPath={option.photoPath} />}
      <ChoiceMark choice={choice} size={32} />
      <View style={[styles.words, option.kind === 'photo' && styles.photoRoom]}>
        {option.kind === 'text' && (
          <Text
            variant="option"
            center
            allowFontScaling={!fontSize}
            style={!!fontSize && { fontSize, lineHeight: fontSize * 1.22 }}
          >
            {option.text}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, overflow: 'hidden', padding: space.md, borderBottomWidth: LIP },
  halves: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  half: {
    flexGrow: 1,
    overflow: 'hidden',
    padding: space.sm,
    borderWidth: EDGE,
    borderRadius: radius.md,
    pointerEvents: 'none',
  },
  beside: { flexBasis: 0, paddingBottom: space.xxl },
  words: { flexGrow: 1, justifyContent: 'center' },
  photoRoom: { minHeight: 100 },
});
