import {useEffect, useEffectEvent, useState} from 'react';
import type {TaskOptions} from '@/services/ports/storage';

export interface TaskStatus {
  percent: number;
  error: unknown;
}

/** Runs `task` once on mount, and aborts it on unmount. */
export function useCancellableTask(
  task: (options: Required<TaskOptions>) => Promise<void>,
): TaskStatus {
  const [percent, setPercent] = useState(0);
  const [error, setError] = useState<unknown>();
  const runTask = useEffectEvent(task);

  useEffect(() => {
    const controller = new AbortController();
    runTask({
      signal: controller.signal,
      onProgress: fraction => setPercent(Math.floor(fraction * 100)),
    }).catch(setError);
    return () => controller.abort();
  }, []);

  return {percent, error};
}
