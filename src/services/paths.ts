import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {createId} from '@/utils/createId';
import type {FilesPort} from './ports/storage';

/** At 3 UTF-8 bytes per UTF-16 code unit, this stays under the 255-byte limit of a file name. */
const MAX_SHARED_NAME_LENGTH = 80;

/** The lower-case extension of `path` with its dot; empty unless it is plain ASCII. */
export function getExtension(path: string): string {
  return /\.[a-z0-9]{1,8}$/i.exec(path)?.[0].toLowerCase() ?? '';
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** Turns a film's name into a file name, replacing only what a file system refuses. */
export function toSharedFileName(filmName: string, extension: string): string {
  let name = '';
  for (const grapheme of splitGraphemes(
    filmName.replace(/[\\/:*?"<>|\p{Cc}]/gu, '-'),
  )) {
    if (name.length + grapheme.length > MAX_SHARED_NAME_LENGTH) {
      break;
    }
    name += grapheme;
  }
  return `${name.replace(/^[.\s]+|[.\s]+$/g, '') || 'Film'}${extension}`;
}

export function getStagingRoot(files: FilesPort): string {
  return `${files.cacheDirectory}/staging`;
}

/** Holds one directory per project id. */
export function getAttachmentRoot(files: FilesPort): string {
  return `${files.documentsDirectory}/attachments`;
}

/** Holds one directory per project id. */
export function getThumbnailRoot(files: FilesPort): string {
  return `${files.cacheDirectory}/thumbnails`;
}

/** Holds one directory per media hash. */
export function getSoundCacheRoot(files: FilesPort): string {
  return `${files.cacheDirectory}/sound`;
}

/** The name of a sound's PCM at `speed`, in its directory of the sound cache. */
export function getPcmFileName(speed: number): string {
  return `${speed}.pcm`;
}

/** Creates an empty directory for temporary files. The next launch removes it. */
export async function createStagingDirectory(
  files: FilesPort,
): Promise<string> {
  const directory = `${getStagingRoot(files)}/${createId()}`;
  await files.makeDirectory(directory);
  return directory;
}

/** Removes a temporary path. A failure is ignored, because the next launch sweeps leftovers. */
export async function removeTemporaryPath(
  files: FilesPort,
  path: string,
): Promise<void> {
  await files.removePath(path).catch(() => undefined);
}
