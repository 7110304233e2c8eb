import {LIMITS} from '@/engine/film/constants';
import type {Asset} from '@/engine/film/model';
import {createOpenError} from '@/engine/film/readDocument';
import {IMAGE_TOO_LARGE} from '@/engine/film/validation';
import {hasErrorCode} from '@/services/ports/PortError';
import type {PackageDependencies} from './packageEntries';

/** Checks the unpacked file at `path` against its record, and fills the fields that the record leaves out. */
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
  if (asset.hash !== '' && asset.hash.toLowerCase() !== hash) {
    throw createOpenError(
      `${asset.localPath} is damaged: it does not match its hash.`,
    );
  }
  return {
    ...asset,
    hash,
    width: asset.width || (info?.width ?? 0),
    height: asset.height || (info?.height ?? 0),
    durationMs:
      asset.durationMs ??
      (info?.durationUs ? Math.round(info.durationUs / 1000) : null),
  };
}
