import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SWIPE_DISTANCE, type SwipeAreaProps } from './swipe';

/** Later than a scroll view's own threshold, so that a wide formula keeps its drag. */
const CLAIM_AFTER = 24;

/** The page follows the finger, and turns when it is let go far enough. */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactElement {
  const drag = useSharedValue(0);
  const pan = Gesture.Pan()
    .activeOffsetX([-CLAIM_AFTER, CLAIM_AFTER])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => drag.set(translationX / 2))
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) >= SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    })
    .onFinalize(() => drag.set(withTiming(0, { duration: 160 })));
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: drag.get() }] }));
  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={pan}>
        <Animated.View style={[styles.fill, following]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
