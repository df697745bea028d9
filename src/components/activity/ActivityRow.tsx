import { useNavigation } from '@react-navigation/native';
import { computed } from 'mobx';
import { observer } from 'mobx-react';
import { View } from 'react-native';
import type { ActivityEntry } from '../../../domain/wire/activity';
import { clock } from '../../utils/api/clock';
import { activity } from '../../utils/stores/activity';
import { EDGE, LIP, makeStyles, radius, space, useLargeText } from '../../utils/theme';
import { Photo } from '../ui/Photo';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { EntryMark } from './EntryMark';
import { formatAge, wordingOf } from './wording';

/** The photo that won or was chosen, or else both of the poll's. */
function photosOf({ type, poll }: ActivityEntry): string[] {
  const outcome = type === 'decision' ? poll?.decision : type === 'result' && poll?.winner;
  const options = outcome === 'A' || outcome === 'B' ? [poll?.[`option${outcome}`]] : [poll?.optionA, poll?.optionB];
  return options.flatMap(option => (option?.kind === 'photo' ? option.photoPath : []));
}

export const ActivityRow = observer(function ActivityRow({ entry }: { entry: ActivityEntry }) {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const isLargeText = useLargeText();
  const { headline, subject, note } = wordingOf(entry);
  // Renders when the words change, and not at every tick.
  const age = computed(() => formatAge(entry.createdAt, clock.now)).get();
  const footnote = note ? `${age} · ${note}` : age;
  const isNew = activity.isNew(entry);
  const photos = isLargeText ? [] : photosOf(entry);

  function open(): void {
    const { type, poll } = entry;
    if (!poll) navigate('Friends');
    else
      navigate('PollDetail', { id: poll.id, ...(type === 'nudge' && poll.status === 'open' && { prompt: 'nudge' }) });
  }

  return (
    <Tappable
      role="button"
      aria-label={`${isNew ? 'New: ' : ''}${headline}, ${subject}, ${footnote}`}
      onPress={open}
      style={({ pressed }) => [styles.row, isNew && styles.unread, pressed && styles.pressed]}
    >
      {!isLargeText && <EntryMark entry={entry} />}
      <View style={styles.words}>
        <Text variant="button" style={styles.line}>
          {headline}
        </Text>
        <Text variant="caption" numberOfLines={2} style={styles.line}>
          {subject}
        </Text>
        <View style={styles.footnote}>
          {isNew && <View style={styles.dot} />}
          <Text variant="caption" color="muted" style={styles.shrink}>
            {footnote}
          </Text>
        </View>
      </View>
      {photos.length > 0 && (
        <View aria-hidden style={styles.photos}>
          {photos.map(photoPath => (
            <View key={photoPath} style={styles.photo}>
              <Photo photoPath={photoPath} size="avatar" cropped fallback={null} />
            </View>
          ))}
        </View>
      )}
    </Tappable>
  );
});

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.sm,
    padding: space.md,
    borderWidth: EDGE,
    borderBottomWidth: LIP,
    borderRadius: radius.md,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  unread: { borderColor: colors.accent },
  pressed: { marginTop: LIP - EDGE, borderBottomWidth: EDGE },
  words: { flex: 1, alignItems: 'flex-start', gap: 1 },
  line: { maxWidth: '100%' },
  footnote: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.accent },
  photos: { width: 56, height: 56, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radius.sm },
  photo: { flex: 1, backgroundColor: colors.sunken },
}));
