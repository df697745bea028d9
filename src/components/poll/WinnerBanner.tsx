import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Poll } from '../../../domain/wire/polls';
import { formatCount } from '../../utils/format/count';
import { makeStyles, radius, space, useLargeText } from '../../utils/theme';
import { Pickle } from '../ui/Pickle';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { verdictOf } from './optionView';

function detailOf(poll: Poll): string {
  if (poll.winner === 'A' || poll.winner === 'B') {
    const option = poll[`option${poll.winner}`];
    return option?.kind === 'text' ? option.text : `By ${formatCount(Math.abs(poll.votesA - poll.votesB), 'vote')}`;
  }
  return poll.votesA === 0 ? 'Nobody voted in time.' : 'Split right down the middle.';
}

export function WinnerBanner({ poll }: { poll: Poll }): ReactElement {
  const styles = useStyles();
  const isLargeText = useLargeText();
  const [verdict, detail] = [verdictOf(poll), detailOf(poll)];
  useAnnouncement(`${verdict}. ${detail}`);
  return (
    <View role="alert" style={styles.banner}>
      <Pickle mood={poll.winner === 'tie' ? 'curious' : 'cheering'} size={isLargeText ? 56 : 84} />
      <View style={styles.words}>
        <Text variant="title" color="onBrine" role="heading" aria-level={2}>
          {verdict}
        </Text>
        <Text variant="strong" color="onBrineMuted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.brine,
  },
  words: { flex: 1 },
}));
