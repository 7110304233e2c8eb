import {PortError, type PortErrorCode} from '@/services/ports/PortError';

const CODES_BY_ERROR_NAME = new Map<string, PortErrorCode>([
  ['NotFoundError', 'notFound'],
  ['QuotaExceededError', 'noSpace'],
  ['AbortError', 'cancelled'],
]);

export function toPortError(error: unknown): PortError {
  if (error instanceof PortError) {
    return error;
  }
  const {name, message} = error as Error;
  return new PortError(CODES_BY_ERROR_NAME.get(name) ?? 'failed', message);
}

/** Makes each asynchronous method of `port` reject with a `PortError`. */
export function withPortErrors<Port extends object>(port: Port): Port {
  const wrapMethod =
    (method: (...args: unknown[]) => unknown) =>
    (...args: unknown[]): unknown => {
      const result = method(...args);
      return result instanceof Promise
        ? result.catch(error => Promise.reject(toPortError(error)))
        : result;
    };
  const entries = Object.entries(port).map(([key, value]) => [
    key,
    typeof value === 'function' ? wrapMethod(value) : value,
  ]);
  return Object.fromEntries(entries);
}
