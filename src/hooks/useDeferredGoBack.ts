import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Closes the screen once `isFinished` is true. It runs after that render, so the same value can disable a
 * `DiscardGuard`. It also waits for the focus: `goBack` removes the top screen, which a tapped notification
 * may have opened during the screen's call.
 */
export function useDeferredGoBack(isFinished: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFinished && isFocused) {
      navigation.goBack();
    }
  }, [isFinished, isFocused, navigation]);
}
