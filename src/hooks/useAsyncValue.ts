import {useEffect, useState} from 'react';

export interface AsyncValue<Value> {
  /** Undefined while the load is pending. */
  value?: Value;
  error?: unknown;
  /** While the load is pending, the result of the one before it. */
  latestValue?: Value;
}

/** Runs the memoized `loadValue` whenever it changes. */
export function useAsyncValue<Value>(
  loadValue: (signal: AbortSignal) => Promise<Value>,
): AsyncValue<Value> {
  const [settled, setSettled] = useState<
    AsyncValue<Value> & {loadValue?: unknown}
  >({});
  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    loadValue(signal).then(
      value =>
        !signal.aborted && setSettled({value, latestValue: value, loadValue}),
      error => !signal.aborted && setSettled({error, loadValue}),
    );
    return () => controller.abort();
  }, [loadValue]);
  return settled.loadValue === loadValue
    ? settled
    : {latestValue: settled.value};
}
