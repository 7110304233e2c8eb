import type {Asset} from '@/engine/film/model';
import {hasErrorCode} from '@/services/ports/PortError';
import {UNUSABLE_FILE} from '@/services/toUserError';
import {UserError} from '@/utils/UserError';

/** Stored media that this device cannot decode, or whose file is gone. */
export class UnusableMediaError extends UserError {
  readonly hash: string;

  constructor(asset: Asset, cause = 'It is missing.') {
    super(
      UNUSABLE_FILE,
      `${asset.name || asset.localPath}: ${cause} Replace or delete its clip.`,
    );
    this.hash = asset.hash;
  }
}

/** Returns a rejection handler that attributes a decoding failure to `asset`. */
export function attributeFailureTo(asset: Asset): (error: unknown) => never {
  return error => {
    if (hasErrorCode(error, 'unsupportedMedia')) {
      throw new UnusableMediaError(asset, error.message);
    }
    throw hasErrorCode(error, 'notFound')
      ? new UnusableMediaError(asset)
      : error;
  };
}
