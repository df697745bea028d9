import Animated from 'react-native-reanimated';

/** A view whose style may hold CSS transitions. */
export const TransitionView = Animated.View;
