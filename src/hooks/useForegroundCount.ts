import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Increments each time that the app returns to the foreground, for use as an effect's dependency. */
export function useForegroundCount(): number {
  const [foregroundCount, setForegroundCount] = useState(0);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        setForegroundCount(count => count + 1);
      }
    });
    return () => subscription.remove();
  }, []);

  return foregroundCount;
}
