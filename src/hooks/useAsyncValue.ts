import {useEffect, useState} from 'react';

export interface AsyncValue<Value> {
  value?: Value;
  error?: unknown;
}

/** Runs the memoized `loadValue` whenever it changes. The result is empty while it is pending. */
export function useAsyncValue<Value>(
  loadValue: () => Promise<Value>,
): AsyncValue<Value> {
  const [settled, setSettled] = useState<
    AsyncValue<Value> & {loadValue?: unknown}
  >({});
  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      value => isCurrent && setSettled({value, loadValue}),
      error => isCurrent && setSettled({error, loadValue}),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue]);
  return settled.loadValue === loadValue ? settled : {};
}
