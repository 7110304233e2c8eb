import {wrap} from 'comlink';
import {registerAbortSignalTransfer} from './worker/abortSignals';
import type {WorkerFunctions} from './worker/main';

registerAbortSignalTransfer();

/** Keeps encoding and muxing off the thread that draws, as the native module does on a phone. */
export const mediaWorker = wrap<WorkerFunctions>(
  new Worker(new URL('./worker/main.ts', import.meta.url), {type: 'module'}),
);
