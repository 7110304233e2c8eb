import {transferHandlers, type TransferHandler} from 'comlink';

const handler: TransferHandler<AbortSignal, [MessagePort, boolean]> = {
  canHandle: value => value instanceof AbortSignal,
  serialize(signal) {
    const {port1, port2} = new MessageChannel();
    signal.addEventListener('abort', () => port1.postMessage(null));
    return [[port2, signal.aborted], [port2]];
  },
  deserialize([port, isAborted]) {
    const controller = new AbortController();
    port.onmessage = () => controller.abort();
    return isAborted ? AbortSignal.abort() : controller.signal;
  },
};

/** Lets a signal be an argument of a call into the worker. Both threads call it. */
export function registerAbortSignalTransfer(): void {
  transferHandlers.set('abortSignal', handler);
}
