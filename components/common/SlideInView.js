// A view that slides up a short distance when it mounts.

import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { SPACING } from '@constants/theme';

const TIMING = {
  toValue: 0,
  duration: 140,
  easing: Easing.out(Easing.quad),
  useNativeDriver: Platform.OS !== 'web',
};

export default function SlideInView({ style, ...viewProps }) {
  const [translateY] = useState(() => new Animated.Value(SPACING.xl));

  useEffect(() => {
    const animation = Animated.timing(translateY, TIMING);
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...viewProps} />;
}
