import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useTransitionValue } from '../../hooks/useTransitionValue';
import { radii, useTheme } from '../../themes';
import { IconDisc } from '../badges/IconDisc';

const overshoot = Easing.out(Easing.back(2.5));

/** Springs in and plays the success haptic when it mounts. */
export function SuccessMark({ size = 96 }: { size?: number }) {
  const { tones } = useTheme();
  const { haptics } = useServices();
  const scale = useTransitionValue(1, { initialValue: 0.3, easing: overshoot });

  useEffect(() => {
    haptics.triggerFeedback('success');
  }, [haptics]);

  return (
    <View
      style={[
        styles.halo,
        { width: size, height: size, backgroundColor: tones.success.fill },
      ]}
    >
      <Animated.View style={{ transform: [{ scale }] }}>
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
