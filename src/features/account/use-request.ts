import { useState } from 'react';
import { useAction, type Action } from '../../data/hooks/use-action';
import type { RequestFailure, RequestResult } from '../../ports/request-result';

type FailureMessages = Partial<Record<RequestFailure['kind'], string>>;

const UNREACHABLE_MESSAGE =
  'The server cannot be reached. Check your connection and try again. Your journal works without it.';
const SERVER_ERROR_MESSAGE = 'The server could not do that just now. Try again in a few minutes.';

const DEFAULT_MESSAGES: FailureMessages = {
  unreachable: UNREACHABLE_MESSAGE,
  timeout: UNREACHABLE_MESSAGE,
  invalidCode: 'Code invalid or expired',
  rateLimited: 'There have been too many tries. Wait a while, then try again.',
  tokenStoreError: 'This device could not store your sign-in. Check that it has free space, then try again.',
};

/** A `useAction` for a request, whose `error` also covers a failed result. `messages` overrides the wording. */
export function useRequest<Arguments extends unknown[]>(
  source: string,
  send: (...parameters: Arguments) => Promise<RequestResult<unknown>>,
  messages: FailureMessages = {},
): Action<Arguments> {
  const [failure, setFailure] = useState<RequestFailure['kind'] | null>(null);
  const action = useAction(source, async (...parameters: Arguments) => {
    setFailure(null);
    const { kind } = await send(...parameters);
    if (kind !== 'ok') setFailure(kind);
  });
  if (!failure) return action;
  return { ...action, error: messages[failure] ?? DEFAULT_MESSAGES[failure] ?? SERVER_ERROR_MESSAGE };
}
