import {LIMITS} from '@/engine/film/constants';
import type {Asset} from '@/engine/film/model';
import {createOpenError} from '@/engine/film/readDocument';
import {IMAGE_TOO_LARGE} from '@/engine/film/validation';
import {hasErrorCode} from '@/services/ports/PortError';
import type {PackageDependencies} from './packageEntries';

const SHA_256_PATTERN = /^[0-9a-f]{64}$/i;

/** Checks the unpacked file at `path` against its record, and completes the record from the file. */
export async function verifyAsset(
  {files, decoder}: PackageDependencies['ports'],
  asset: Asset,
  path: string,
): Promise<Asset> {
  // Media that this device cannot decode is kept for one that can.
  const info = await decoder
    .probeMedia(path)
    .catch(error =>
      hasErrorCode(error, 'unsupportedMedia') ? null : Promise.reject(error),
    );
  if (info && info.width * info.height > LIMITS.imagePixelCount) {
    throw createOpenError(IMAGE_TOO_LARGE);
  }
  const hash = await files.hashFile(path);
  if (SHA_256_PATTERN.test(asset.hash) && asset.hash.toLowerCase() !== hash) {
    throw createOpenError(
      `${asset.localPath} is damaged: it does not match its hash.`,
    );
  }
  return {
    ...asset,
    hash,
    // Another program may have recorded the size before rotation.
    width: info?.width || asset.width,
    height: info?.height || asset.height,
    durationMs:
      asset.durationMs ??
      (info?.durationUs ? Math.round(info.durationUs / 1000) : null),
  };
}
