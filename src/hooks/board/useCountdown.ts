import { useCallback, useEffect, useState } from 'react';
import { secondsToWait } from '@/lib/board';

/** Goes by the clock, since timers stop while the app is in the background. */
export function useCountdown(): [secondsLeft: number, start: (seconds: number) => void] {
  const [wait, setWait] = useState({ since: 0, seconds: 0, now: 0 });
  const secondsLeft = secondsToWait(wait.since, wait.seconds, wait.now);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(() => setWait((last) => ({ ...last, now: Date.now() })), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  const start = useCallback((seconds: number) => {
    const now = Date.now();
    setWait({ since: now, seconds, now });
  }, []);
  return [secondsLeft, start];
}
