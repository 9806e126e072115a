import { Image } from 'expo-image';
import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampZoomOffset, clampZoomScale, TOGGLED_ZOOM_SCALE } from '@/domain/photos/zoom';

const MIN_SWIPE_DISTANCE = 60;

export interface ZoomHandle {
  toggleZoom: () => void;
}

interface Props {
  ref: Ref<ZoomHandle>;
  uri: string;
  label: string;
  /** Receives 1 for the next photo and -1 for the previous one. */
  onSwipe: (indexOffset: number) => void;
}

/** Zooms with a pinch or a double tap. A drag pans a zoomed photo, and is otherwise a swipe. */
export function ZoomablePhoto({ ref, uri, label, onSwipe }: Props): ReactNode {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const toggleZoom = (): void => {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : TOGGLED_ZOOM_SCALE));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  };
  const panBy = (changeX: number, changeY: number): void => {
    'worklet';
    offsetX.set(clampZoomOffset(offsetX.get() + changeX, width, scale.get()));
    offsetY.set(clampZoomOffset(offsetY.get() + changeY, height, scale.get()));
  };
  useImperativeHandle(ref, () => ({ toggleZoom }));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onStart(toggleZoom);
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clampZoomScale(scale.get() * scaleChange));
    panBy(0, 0);
  });
  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) {
        panBy(changeX, changeY);
      } else {
        offsetX.set(offsetX.get() + changeX);
      }
    })
    .onEnd(() => {
      if (scale.get() > 1) {
        return;
      }
      if (Math.abs(offsetX.get()) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(offsetX.get()));
      }
      offsetX.set(withTiming(0));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(doubleTap, pinch, pan)}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={(event) => setFrame(event.nativeEvent.layout)}
      >
        <Animated.View style={[styles.content, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={uri}
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="none"
            style={styles.content}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
