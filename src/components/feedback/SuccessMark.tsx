import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { Animated, Easing } from 'react-native';
import { useServices, useTransitionValue } from '../../hooks';
import { useTheme } from '../../themes';
import { Disc, IconDisc } from '../badges/IconDisc';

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
    <Disc size={size} color={tones.success.fill}>
      <Animated.View style={{ transform: [{ scale }] }}>
        <IconDisc icon={Check} tone="accent" size={Math.round(size * 0.72)} />
      </Animated.View>
    </Disc>
  );
}
