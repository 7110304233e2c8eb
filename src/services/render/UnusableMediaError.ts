import {hasErrorCode} from '@/services/ports/PortError';
import {UNUSABLE_FILE} from '@/services/toUserError';
import {UserError} from '@/utils/UserError';
import type {FrameRequest} from './DecoderLease';

/** Stored media that this device cannot decode, or whose file is gone. */
export class UnusableMediaError extends UserError {
  readonly path: string;

  constructor({path, asset}: FrameRequest, cause: string) {
    super(
      UNUSABLE_FILE,
      `${asset.name || asset.localPath}: ${cause} Replace or delete its clip.`,
    );
    this.path = path;
  }
}

/** Returns a rejection handler that attributes a decoding failure to the file of `request`. */
export function attributeFailureTo(
  request: FrameRequest,
): (error: unknown) => never {
  return error => {
    if (hasErrorCode(error, 'unsupportedMedia')) {
      throw new UnusableMediaError(request, error.message);
    }
    throw hasErrorCode(error, 'notFound')
      ? new UnusableMediaError(request, 'It is missing.')
      : error;
  };
}
