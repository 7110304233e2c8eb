import {PortError, type PortErrorCode} from '@/services/ports/PortError';

// The suite also runs in Hermes, where no test framework is available.

export function assertTrue(condition: boolean, message: string): void {
  if (!condition) {
    throw new Error(message);
  }
}

/** Compares JSON values. Key order counts. */
export function assertEqual<Value>(actual: Value, expected: Value): void {
  const [actualJson, expectedJson] = [actual, expected].map(value =>
    JSON.stringify(value),
  );
  assertTrue(
    actualJson === expectedJson,
    `expected ${expectedJson}, received ${actualJson}`,
  );
}

export function assertNear(
  actual: number[],
  expected: number[],
  tolerance: number,
): void {
  assertTrue(
    actual.length === expected.length &&
      actual.every(
        (value, index) => Math.abs(value - expected[index]) <= tolerance,
      ),
    `expected [${expected}] within ${tolerance}, received [${actual}]`,
  );
}

/** With no `expectedCode`, any `PortError` passes. */
export async function assertRejects(
  task: Promise<unknown>,
  expectedCode?: PortErrorCode,
): Promise<void> {
  const error = await task.then(
    () => 'no error',
    (reason: unknown) => reason,
  );
  if (!(error instanceof PortError)) {
    throw new Error(`expected a PortError, received ${error}`);
  }
  assertEqual(error.code, expectedCode ?? error.code);
}

export function createAbortedSignal(): AbortSignal {
  const controller = new AbortController();
  controller.abort();
  return controller.signal;
}
