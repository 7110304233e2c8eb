import {PortError} from './PortError';

type Method = (...args: unknown[]) => unknown;

/** Returns a function that makes each method of an adapter fail with a `PortError`. */
export function createErrorWrapper(
  toPortError: (error: unknown) => PortError,
): <Port extends object>(port: Port) => Port {
  function throwPortError(error: unknown): never {
    throw error instanceof PortError ? error : toPortError(error);
  }

  function wrapMethod(method: Method): Method {
    return (...args) => {
      try {
        const result = method(...args);
        return result instanceof Promise
          ? result.catch(throwPortError)
          : result;
      } catch (error) {
        throwPortError(error);
      }
    };
  }

  return <Port extends object>(port: Port) =>
    Object.fromEntries(
      Object.entries(port).map(([key, value]) => [
        key,
        typeof value === 'function' ? wrapMethod(value) : value,
      ]),
    ) as Port;
}
