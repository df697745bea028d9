import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { EDGE, makeStyles, space, useLargeText } from '../../utils/theme';
import { Screen, type ScreenFrameProps } from './Screen';
import { useBottomInset } from './useBottomInset';

interface Props extends ScreenFrameProps {
  /** The form's main button. It stays in view, and rides on top of the keyboard. */
  footer: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Leaves a focused field's error line in view too. */
const ROOM_UNDER_FIELD = 48;

export function FormScreen({ footer, scrollRef, children, ...frame }: Props): ReactElement {
  const styles = useStyles();
  const inset = useBottomInset();
  const tabBar = use(BottomTabBarHeightContext) ?? 0;
  const [footerHeight, setFooterHeight] = useState(0);
  // With large text a pinned footer and the keyboard would leave no room for the field.
  const isPinned = !useLargeText();
  return (
    <Screen {...frame}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(isPinned ? footerHeight : 0) + ROOM_UNDER_FIELD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
        {!isPinned && <View style={{ gap: space.sm, paddingBottom: inset }}>{footer}</View>}
      </KeyboardAwareScrollView>
      {isPinned && (
        <KeyboardStickyView offset={{ opened: inset + tabBar }}>
          <View
            style={[styles.footer, { paddingBottom: inset + space.md }]}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height - inset)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(colors => ({
  content: { gap: 20, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: colors.ground,
    borderTopColor: colors.line,
    borderTopWidth: EDGE,
  },
}));
