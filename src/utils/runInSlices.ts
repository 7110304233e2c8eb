const SLICE_MS = 6;

/** Runs a computation that yields often, and hands the JS thread back after each slice of a few milliseconds. */
export async function runInSlices<Result>(
  steps: Iterator<unknown, Result>,
): Promise<Result> {
  for (;;) {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    const deadlineMs = Date.now() + SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) {
        return step.value;
      }
    } while (Date.now() < deadlineMs);
  }
}
