import { observer } from 'mobx-react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { polls } from '../../utils/stores/polls';
import { COLUMN, LIP, space, useLargeText } from '../../utils/theme';
import { OrCoin } from '../poll/OrCoin';
import { PollByline } from '../poll/PollByline';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CardOption } from './CardOption';
import { fitText } from './fitText';

/** What the page and the card take from the window's width. */
const MARGINS = 60;
/** About what the header, the buttons, the tab bar and the card's byline take from its height. */
export const CHROME = 440;

export const CardFace = observer(function CardFace({ pollId }: { pollId: string }) {
  const window = useWindowDimensions();
  const isLargeText = useLargeText();
  const poll = polls.confirmed(pollId);
  if (!poll?.optionA || !poll.optionB) return null;

  const texts = [poll.optionA, poll.optionB].flatMap(option => (option.kind === 'text' ? option.text : []));
  const isSideBySide = texts.length === 0 || (texts.length === 1 && !isLargeText);
  const width = (Math.min(window.width, COLUMN) - MARGINS) / (isSideBySide ? 2 : 1);
  const height = (window.height - CHROME) / (isSideBySide ? 1 : 2);
  // Less the padding that CardOption gives its text.
  const fontSize = isSideBySide ? fitText(texts, width - 32, height - 72) : fitText(texts, width - 84, height - 32);
  const shape = { isSideBySide, fontSize: isLargeText ? undefined : fontSize };
  const isTight = height < 100 || (poll.question?.length ?? 0) > 60;

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <PollByline poll={poll} />
        {!!poll.question && (
          <Text variant={isTight ? 'button' : 'heading'} center>
            {poll.question}
          </Text>
        )}
        <View style={[styles.options, isSideBySide && styles.sideBySide]}>
          <CardOption choice="A" option={poll.optionA} {...shape} />
          <OrCoin />
          <CardOption choice="B" option={poll.optionB} {...shape} />
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, padding: space.md, borderBottomWidth: LIP },
  // A longer card further down the deck must not show its words under the top one.
  content: { flexGrow: 1, flexShrink: 1, gap: space.md, overflow: 'hidden' },
  options: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
});
