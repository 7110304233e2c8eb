import {expose} from 'comlink';
import {registerAbortSignalTransfer} from './abortSignals';
import {assembleParts} from './assembleParts';
import {encodeSound} from './encodeSound';
import {extractPcm} from './extractPcm';
import {appendBytes} from './fileAccess';
import {openPartEncoder, supportsFormat} from './partEncoder';

const functions = {
  appendBytes,
  assembleParts,
  encodeSound,
  extractPcm,
  openPartEncoder,
  supportsFormat,
};

export type WorkerFunctions = typeof functions;

registerAbortSignalTransfer();
expose(functions);
