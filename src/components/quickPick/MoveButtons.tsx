import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { observer } from 'mobx-react';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Choice } from '../../../domain/poll';
import type { Poll } from '../../../domain/wire/polls';
import { polls } from '../../utils/stores/polls';
import { quickPick } from '../../utils/stores/quickPick';
import { EDGE, LIP, radius, space, useColors, useLargeText } from '../../utils/theme';
import { optionName } from '../poll/optionView';
import { Button } from '../ui/Button';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import type { Move } from './moves';
import { useAfterFrame } from '../ui/afterFrame';
import type { Play } from './usePlay';

type PlayTop = (move: Move) => void;

/** The buttons that do what the swipes do. Their arrows teach the swipes. */
export const MoveButtons = observer(function MoveButtons({ play }: Pick<Play, 'play'>) {
  const playTop: PlayTop = useCallback(move => void (quickPick.cards[0] && play(quickPick.cards[0], move)), [play]);
  const poll = useAfterFrame(polls.confirmed(quickPick.cards[0] ?? ''));
  return poll ? <Keys poll={poll} playTop={playTop} /> : null;
});

const Keys = memo(function Keys({ poll, playTop }: { poll: Poll; playTop: PlayTop }) {
  const icon = useLargeText() ? undefined : ArrowUp;
  return (
    <View style={styles.row}>
      <VoteKey choice="A" name={optionName(poll.optionA)} onPress={() => playTop('A')} />
      <Button label="Skip" icon={icon} variant="secondary" onPress={() => playTop('skip')} />
      <VoteKey choice="B" name={optionName(poll.optionB)} onPress={() => playTop('B')} />
    </View>
  );
});

function VoteKey({ choice, name, onPress }: { choice: Choice; name: string; onPress: () => void }): ReactElement {
  const { solid, onSolid } = useColors()[choice];
  const Arrow = choice === 'A' ? ArrowLeft : ArrowRight;
  return (
    <Pressable
      role="button"
      aria-label={`Vote ${choice}: ${name}`}
      onPress={onPress}
      style={({ pressed }) => [styles.key, styles[choice], { backgroundColor: solid }, pressed && styles.sunk]}
    >
      <Arrow color={onSolid} size={22} strokeWidth={2.75} aria-hidden />
      <Text variant="heading" style={{ color: onSolid }}>
        {choice}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  key: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderColor: 'rgba(0, 0, 0, 0.22)',
    borderWidth: EDGE,
    borderBottomWidth: LIP,
  },
  A: { flexDirection: 'row', borderRadius: radius.pill },
  B: { flexDirection: 'row-reverse', borderRadius: radius.md },
  sunk: { transform: [{ translateY: 2 }], opacity: 0.9 },
});
