import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Returns the time in milliseconds, and re-renders the caller once a minute. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(
      () => setCurrentTime(Date.now()),
      millisecondsInMinute,
    );
    return () => clearInterval(timer);
  }, []);

  return currentTime;
}
