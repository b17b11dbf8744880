import {useEffect, useState} from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Platform,
  type ViewStyle,
} from 'react-native';

/** A style that fades and rises into place, unless motion is reduced. */
export function useEntrance(
  rise: number,
  delay = 0,
): Animated.WithAnimatedObject<ViewStyle> {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const entrance = Animated.timing(progress, {
      toValue: 1,
      delay,
      duration: 260,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    // The answer comes later, and animating a view that has gone throws.
    let mounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then(reduced => {
      if (!mounted) return;
      if (reduced) progress.setValue(1);
      else entrance.start();
    });
    return () => {
      mounted = false;
      entrance.stop();
    };
  }, [progress, delay]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [rise, 0],
  });
  return {opacity: progress, transform: [{translateY}]};
}
