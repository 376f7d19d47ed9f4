export interface AnimationSupport {
  /** Whether `Animated` can run an animation on the UI thread. Pass it as `useNativeDriver`. */
  hasNativeDriver: boolean;
}
