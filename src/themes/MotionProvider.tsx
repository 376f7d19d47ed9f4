import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(true);

/** Follows the system's reduce-motion setting. Nothing animates until the setting is known. */
export function MotionProvider({ children }: PropsWithChildren) {
  const [isReduced, setIsReduced] = useState(true);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>
  );
}

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
