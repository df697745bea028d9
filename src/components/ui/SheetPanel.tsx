import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, EDGE, makeStyles, space } from '../../utils/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Takes the screen's height, for content that scrolls by itself. */
  tall?: boolean;
  children: ReactNode;
}

const RISE: CSSAnimationProperties = {
  animationName: { from: { transform: [{ translateY: 160 }] }, to: { transform: [{ translateY: 0 }] } },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
};

/** What `Sheet` and `SheetScreen` both draw: a scrim, and a panel that keeps clear of the keyboard. */
export function SheetPanel({ title, onClose, tall, children }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const still = useReducedMotion();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + space.xl }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, tall && styles.tall, { paddingBottom: bottom }, !still && RISE]}
      >
        <View style={styles.header}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label="Close" onPress={onClose} plain color="muted" />
        </View>
        {tall ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(colors => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    maxWidth: COLUMN,
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.ground,
    borderColor: colors.line,
    borderTopWidth: EDGE,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
  },
  tall: { flexGrow: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingTop: space.md, paddingLeft: 20 },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
}));
