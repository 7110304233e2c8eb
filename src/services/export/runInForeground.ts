import {hasErrorCode, throwIfCancelled} from '@/services/ports/PortError';
import type {AppStatePort} from '@/services/ports/system';

/** Another app can take a codec away while this one is in the foreground. */
const MAX_FOREGROUND_RETRY_COUNT = 2;

function waitUntilActive(
  appState: AppStatePort,
  signal: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    function resolveIfDue(): void {
      if (appState.isActive() || signal.aborted) {
        unsubscribe();
        signal.removeEventListener('abort', resolveIfDue);
        resolve();
      }
    }
    const unsubscribe = appState.subscribe(resolveIfDue);
    signal.addEventListener('abort', resolveIfDue);
    resolveIfDue();
  });
}

/** Starts `task` while the app is active, and repeats it when the background or an interruption made it fail. */
export async function runInForeground<Result>(
  appState: AppStatePort,
  signal: AbortSignal,
  task: () => Promise<Result>,
): Promise<Result> {
  let retryCount = 0;
  for (;;) {
    await waitUntilActive(appState, signal);
    throwIfCancelled(signal);
    let hasLeftForeground = false;
    const unsubscribe = appState.subscribe(() => (hasLeftForeground = true));
    try {
      return await task();
    } catch (error) {
      const canRetry =
        hasLeftForeground ||
        (hasErrorCode(error, 'interrupted') &&
          retryCount++ < MAX_FOREGROUND_RETRY_COUNT);
      if (!canRetry) {
        throw error;
      }
    } finally {
      unsubscribe();
    }
  }
}
