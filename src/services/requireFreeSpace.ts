import {formatBytes} from '@/utils/format';
import {UserError} from '@/utils/UserError';
import type {FilesPort} from './ports/storage';
import {NOT_ENOUGH_STORAGE} from './toUserError';

/** Android counts reserved blocks as free, and autosaves need room too. */
const SAFETY_MARGIN_BYTES = 50_000_000;

/** Rejects with "Not enough storage." unless `byteCount` more bytes fit on the device. */
export async function requireFreeSpace(
  files: FilesPort,
  byteCount: number,
): Promise<void> {
  const missingBytes =
    byteCount + SAFETY_MARGIN_BYTES - (await files.getFreeBytes());
  if (missingBytes > 0) {
    throw new UserError(
      NOT_ENOUGH_STORAGE,
      `Free up about ${formatBytes(missingBytes)} and try again.`,
    );
  }
}
