import { type ReactNode, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 180;

interface Props extends ViewProps {
  offsetX?: number;
  offsetY?: number;
}

/** A view that fades in when it mounts, sliding from the given offset. */
export function EnterTransition({ offsetX = 0, offsetY = 0, style, ...props }: Props): ReactNode {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: offsetX * (1 - progress.get()) },
      { translateY: offsetY * (1 - progress.get()) },
    ],
  }));

  return <Animated.View {...props} style={[style, animatedStyle]} />;
}
