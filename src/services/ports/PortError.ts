export const PORT_ERROR_CODES = [
  'unsupportedMedia',
  'unsupportedFormat',
  'notFound',
  'noSpace',
  'permissionDenied',
  'interrupted',
  'cancelled',
  'failed',
] as const;

/**
 * - `unsupportedMedia`: the device cannot decode a file; `message` is the cause, worded for the user.
 * - `unsupportedFormat`: the device cannot encode the requested `VideoFormat`.
 * - `interrupted`: the system took a codec or the GPU away, as in the background.
 */
export type PortErrorCode = (typeof PORT_ERROR_CODES)[number];

export class PortError extends Error {
  readonly code: PortErrorCode;

  constructor(code: PortErrorCode, message: string) {
    super(message);
    this.name = 'PortError';
    this.code = code;
  }
}

export function hasErrorCode(
  error: unknown,
  code: PortErrorCode,
): error is PortError {
  return error instanceof PortError && error.code === code;
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new PortError('cancelled', 'signal was aborted');
  }
}
