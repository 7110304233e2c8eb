/** Chromium's task scheduler, which TypeScript's DOM library lacks. */
declare const scheduler: {
  postTask(task: () => void): Promise<void>;
};

/** Lets input, painting and codec callbacks run, as a call into native code does on the phone. A timer would wait 4 ms. */
export function yieldToEventLoop(): Promise<void> {
  return scheduler.postTask(() => undefined);
}
