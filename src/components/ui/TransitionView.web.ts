import { View } from 'react-native';
import type Animated from 'react-native-reanimated';

/** A browser runs CSS transitions by itself. */
export const TransitionView = View as typeof Animated.View;
