import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Choice } from '../../../domain/poll';
import type { Option } from '../../../domain/wire/polls';
import { EDGE, radius, space, useColors } from '../../utils/theme';
import { optionName } from '../poll/optionView';
import { ChoiceMark } from '../ui/ChoiceMark';
import { Text } from '../ui/Text';
import { LINE } from './fitText';
import { WholePhoto } from './WholePhoto';

interface Props {
  choice: Choice;
  option: Option;
  isSideBySide: boolean;
  /** Left out when text takes the user's own large size. */
  fontSize?: number;
}

/** Its letter sits on the side that the card is swiped to. */
export function CardOption({ choice, option, isSideBySide, fontSize }: Props): ReactElement {
  const { soft, edge } = useColors()[choice];
  return (
    <View
      accessible
      role="img"
      aria-label={`${choice}: ${optionName(option)}`}
      style={[styles.option, isSideBySide && styles.half, { backgroundColor: soft, borderColor: edge }]}
    >
      {option.kind === 'photo' ? (
        <View style={styles.photo}>
          <WholePhoto photoPath={option.photoPath} />
        </View>
      ) : (
        <Text
          variant="option"
          center
          allowFontScaling={!fontSize}
          style={[
            isSideBySide || !fontSize ? styles.belowMark : styles.besideMark,
            !!fontSize && { fontSize, lineHeight: fontSize * LINE },
          ]}
        >
          {option.text}
        </Text>
      )}
      <View style={[styles.mark, styles[choice]]}>
        <ChoiceMark choice={choice} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: EDGE,
    borderRadius: radius.md,
    pointerEvents: 'none',
  },
  half: { flexBasis: 0 },
  photo: { flexGrow: 1, minHeight: 140 },
  belowMark: { paddingHorizontal: 14, paddingTop: 40, paddingBottom: space.xxl },
  besideMark: { paddingHorizontal: 40, paddingVertical: space.lg },
  mark: { position: 'absolute', top: space.sm },
  A: { left: space.sm },
  B: { right: space.sm },
});
