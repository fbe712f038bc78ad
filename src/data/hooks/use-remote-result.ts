import { useEffect, useReducer, useState } from 'react';
import { subscribeToResume } from '../resume-events';
import { useServices } from './app-context';

export interface RemoteResult<T> {
  /** Null while the first request or a retry is in flight. */
  result: T | null;
  retry: () => void;
}

/** Requests on mount and on each resume. `fetchResult` must be memoized and must never reject. */
export function useRemoteResult<T>(fetchResult: () => Promise<T>): RemoteResult<T> {
  const { device } = useServices();
  const [reply, setReply] = useState<{ source: typeof fetchResult; result: T } | null>(null);
  const [requestCount, requestAgain] = useReducer((count: number) => count + 1, 1);

  useEffect(() => subscribeToResume(device, () => requestAgain()), [device]);

  useEffect(() => {
    let isCurrent = true;
    void fetchResult().then((result) => isCurrent && setReply({ source: fetchResult, result }));
    return () => {
      isCurrent = false;
    };
  }, [fetchResult, requestCount]);

  function retry(): void {
    setReply(null);
    requestAgain();
  }

  return { result: reply?.source === fetchResult ? reply.result : null, retry };
}
