import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useServices } from '../../hooks/useServices';
import { radii, useTheme } from '../../themes';
import { IconDisc } from '../badges/IconDisc';

/** Springs in and plays the success haptic when it mounts. */
export function SuccessMark({ size = 96 }: { size?: number }) {
  const { tones } = useTheme();
  const { haptics } = useServices();
  const scale = useSharedValue(0.3);
  const springStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    haptics.triggerFeedback('success');
    scale.set(withSpring(1, { duration: 450, dampingRatio: 0.55 }));
  }, [haptics, scale]);

  return (
    <View
      style={[
        styles.halo,
        { width: size, height: size, backgroundColor: tones.success.fill },
      ]}
    >
      <Animated.View style={springStyle}>
        <IconDisc icon={Check} tone="accent" size={Math.round(size * 0.72)} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
