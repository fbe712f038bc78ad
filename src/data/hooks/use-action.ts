import { useRef, useState } from 'react';
import { logError } from '../error-log';
import { getFailureMessage } from '../failure-message';
import { useDeviceStore } from './app-context';

export interface Action<Arguments extends unknown[]> {
  /** Ignored while a run is in progress, so that a double tap acts once. */
  run: (...parameters: Arguments) => void;
  isRunning: boolean;
  /** Why the last run failed, in the collector's words. */
  error: string | null;
}

/** Wraps something that a tap starts and that can fail. A failure is logged under `source`. */
export function useAction<Arguments extends unknown[]>(
  source: string,
  perform: (...parameters: Arguments) => unknown,
): Action<Arguments> {
  const deviceStore = useDeviceStore();
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function runOnce(parameters: Arguments): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await perform(...parameters);
    } catch (caught) {
      logError(deviceStore, source, caught);
      setError(getFailureMessage(caught));
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run: (...parameters) => void runOnce(parameters), isRunning, error };
}
