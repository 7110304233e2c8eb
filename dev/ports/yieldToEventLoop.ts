/** Lets input, painting and codec callbacks run, as a call into native code does on the phone. A timer would wait 4 ms. */
export function yieldToEventLoop(): Promise<void> {
  const {port1, port2} = new MessageChannel();
  return new Promise(resolve => {
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}
