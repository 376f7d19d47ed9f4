import { useRef } from 'react';

/**
 * Returns a handler that ignores presses while `isLoading` is true or the
 * promise of an earlier press is pending. The ref covers a second tap that
 * arrives before React has rendered the loading state.
 */
export function useExclusivePress(
  onPress: () => unknown,
  isLoading: boolean,
): () => void {
  const isPending = useRef(false);

  return () => {
    if (isLoading || isPending.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPending.current = true;
      result.finally(() => {
        isPending.current = false;
      });
    }
  };
}
