import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Choice } from '../../../domain/poll';
import { EDGE, LIP, makeStyles, radius, space, useColors, useLargeText } from '../../utils/theme';
import { ChoiceMark } from '../ui/ChoiceMark';
import { CrinkleCoin } from '../ui/CrinkleCoin';
import { Pickle } from '../ui/Pickle';
import { Text } from '../ui/Text';

export function SignInHero(): ReactElement {
  const styles = useStyles();
  const { accentSoft } = useColors();
  return (
    <View style={styles.hero}>
      {useLargeText() ? (
        <Pickle mood="curious" size={96} />
      ) : (
        <View aria-hidden style={styles.picture}>
          <CrinkleCoin size={236} fill={accentSoft} edge={accentSoft}>
            <Pickle mood="curious" size={176} />
          </CrinkleCoin>
          <Sticker choice="A" word="This" />
          <Sticker choice="B" word="That" />
        </View>
      )}
      <Text variant="hero" role="heading" center>
        Quick Poll
      </Text>
      <Text color="muted" center style={styles.pitch}>
        In a pickle? Post two options, and let your friends or the whole world decide.
      </Text>
    </View>
  );
}

function Sticker({ choice, word }: { choice: Choice; word: string }): ReactElement {
  const styles = useStyles();
  const { fill, edge } = useColors()[choice];
  return (
    <View style={[styles.sticker, styles[choice], { backgroundColor: fill, borderColor: edge }]}>
      <ChoiceMark choice={choice} size={26} />
      <Text variant="option">{word}</Text>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  picture: { width: 280, alignItems: 'center' },
  pitch: { maxWidth: 320 },
  sticker: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: space.sm,
    paddingRight: space.md,
    borderWidth: EDGE,
    borderBottomWidth: LIP,
    borderRadius: radius.md,
  },
  A: { left: -2, top: 42, transform: [{ rotate: '-10deg' }] },
  B: { right: -2, bottom: 36, transform: [{ rotate: '8deg' }] },
}));
