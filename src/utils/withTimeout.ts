/** Rejects with `createError()` after `timeoutMs`. A result that arrives later goes to `disposeLateResult`. */
export function withTimeout<Result>(
  task: Promise<Result>,
  timeoutMs: number,
  createError: () => Error,
  disposeLateResult: (result: Result) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(createError());
      task.then(disposeLateResult, reject);
    }, timeoutMs);
    task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
