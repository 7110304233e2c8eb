import {useState} from 'react';
import {toUserError} from '@/services/toUserError';
import type {UserError} from '@/utils/UserError';

export interface Action {
  isRunning: boolean;
  error: UserError | undefined;
  runAction(failureMessage: string, task: () => Promise<void>): Promise<void>;
}

/** The progress and the failure of what a sheet's buttons do. */
export function useAction(): Action {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<UserError>();

  async function runAction(
    failureMessage: string,
    task: () => Promise<void>,
  ): Promise<void> {
    setIsRunning(true);
    setError(undefined);
    await task().catch(cause => setError(toUserError(cause, failureMessage)));
    setIsRunning(false);
  }

  return {isRunning, error, runAction};
}
