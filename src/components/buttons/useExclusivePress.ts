import { useRef, useState } from 'react';

/**
 * Returns a handler that ignores presses while the promise of an earlier press is
 * pending. The ref covers a second tap that arrives before `isPending` is rendered.
 */
export function useExclusivePress(onPress: () => unknown) {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(value: boolean) {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress() {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      updatePending(true);
      result.finally(() => updatePending(false));
    }
  }

  return { handlePress, isPending };
}
