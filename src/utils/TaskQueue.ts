/** Runs asynchronous tasks one at a time, in submission order. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result> | Result): Promise<Result> {
    const result = this.tail.then(task);
    // The caller receives the rejection; later tasks still run.
    this.tail = result.catch(() => undefined);
    return result;
  }
}
