import Sun from 'lucide-react-native/icons/sun';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Poll } from '../../../domain/wire/polls';
import { PICKLE, space, useColors, useLargeText } from '../../utils/theme';
import { Avatar } from '../ui/Avatar';
import { CrinkleCoin } from '../ui/CrinkleCoin';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Countdown } from './Countdown';
import { CATEGORY_ICONS } from './icons';

const MARK = 38;
const SHOWN = ['author', 'category', 'closesAt', 'isDaily', 'isMine', 'status'] as const;

interface Props {
  poll: Pick<Poll, (typeof SHOWN)[number]>;
  /** On the Daily Poll's dark green card. */
  onBrine?: boolean;
}

/** Who asked, about what, and how long is left. */
export const PollByline = memo(function PollByline({ poll, onBrine }: Props): ReactElement {
  const name = poll.isDaily ? 'Daily Poll' : (poll.author?.displayName ?? 'Anonymous');
  return (
    <View style={styles.byline}>
      <View style={[styles.asker, useLargeText() && styles.ownLine]}>
        <AskerMark poll={poll} />
        <View style={styles.words}>
          <Text variant="chip" color={onBrine ? 'onBrine' : 'ink'} numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" color={onBrine ? 'onBrineMuted' : 'muted'}>
            {poll.isMine ? `${poll.category} · Yours` : poll.category}
          </Text>
        </View>
      </View>
      <Countdown poll={poll} />
    </View>
  );
}, isUnchanged);

/** Votes change a poll many times a second, and never this part of it. */
function isUnchanged(before: Props, after: Props): boolean {
  return before.onBrine === after.onBrine && SHOWN.every(field => before.poll[field] === after.poll[field]);
}

function AskerMark({ poll: { author, isDaily, category } }: Pick<Props, 'poll'>): ReactElement {
  const colors = useColors();
  if (author) return <Avatar name={author.displayName} photoPath={author.photoPath} size={MARK} />;
  if (isDaily) {
    return (
      <CrinkleCoin size={MARK} fill={PICKLE.flesh} edge={PICKLE.skin}>
        <Icon icon={Sun} color="brine" size={19} />
      </CrinkleCoin>
    );
  }
  return (
    <CrinkleCoin size={MARK} fill={colors.sunken} edge={colors.sunken}>
      <Icon icon={CATEGORY_ICONS[category]} color="muted" size={18} />
    </CrinkleCoin>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  asker: { flexGrow: 1, flexBasis: 140, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  ownLine: { flexBasis: '100%' },
  words: { flex: 1, alignItems: 'flex-start' },
  name: { maxWidth: '100%' },
});
