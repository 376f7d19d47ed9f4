import { useEffect, useState } from 'react';
import { requestJson } from '../dev-api';

const pollIntervalMs = 2000;

/** Returns the latest response of `GET path`, which is `undefined` while the server is unreachable. */
export function usePolledJson<Result>(path: string) {
  const [result, setResult] = useState<Result>();

  useEffect(() => {
    const loadResult = () =>
      requestJson<Result>('GET', path).then(setResult, () =>
        setResult(undefined),
      );
    loadResult();
    const timer = setInterval(loadResult, pollIntervalMs);
    return () => clearInterval(timer);
  }, [path]);

  return [result, setResult] as const;
}
