import {LIMITS} from '@/engine/film/constants';
import {createOpenError} from '@/engine/film/readDocument';
import type {MediaStore} from '@/services/MediaStore';
import type {Ports} from '@/services/ports/Ports';
import type {ArchiveEntry} from '@/services/ports/storage';
import type {ProjectStore} from '@/services/ProjectStore';

export const DOCUMENT_NAME = 'project.json';

export interface PackageDependencies {
  ports: Pick<Ports, 'files' | 'archive' | 'decoder'>;
  projectStore: ProjectStore;
  mediaStore: MediaStore;
}

export interface PackageLayout {
  /** The directory that holds project.json, with its trailing slash; empty for the archive's root. */
  rootPrefix: string;
  /** Every file of the film, relative to `rootPrefix`. */
  relativePaths: string[];
  unpackedBytes: number;
}

/** Equal for spellings of one path. Archivers add a leading `./`, and macOS decomposes accents. */
export function toCanonicalPath(path: string): string {
  return path.replace(/^\.\//, '').normalize('NFC');
}

/** Whether `path` stays inside the directory that it is appended to. */
export function isSafeRelativePath(path: string): boolean {
  return (
    !/^[a-z]:|[\\\0]/i.test(path) &&
    path.split('/').every(segment => !['', '.', '..'].includes(segment))
  );
}

export function checkDocumentSize(byteCount: number): void {
  if (byteCount > LIMITS.documentBytes) {
    throw createOpenError('Its project.json is larger than 32 MB.');
  }
}

function isDesktopMetadata({path}: ArchiveEntry): boolean {
  return /(^|\/)(__MACOSX\/|\._[^/]*$|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/.test(
    path,
  );
}

/** Finds the film in an archive's listing, and refuses the archive before anything is unpacked. */
export function inspectPackageEntries(
  allEntries: readonly ArchiveEntry[],
): PackageLayout {
  if (allEntries.length > LIMITS.packageEntryCount) {
    throw createOpenError('The package holds more than 5,000 files.');
  }
  const unsafeEntry = allEntries.find(
    entry => !isSafeRelativePath(toCanonicalPath(entry.path)),
  );
  if (unsafeEntry) {
    throw createOpenError(
      `The package holds an unsafe path: ${unsafeEntry.path}`,
    );
  }
  const entries = allEntries.filter(entry => !isDesktopMetadata(entry));
  const findDocumentAtDepth = (depth: number): ArchiveEntry | undefined =>
    entries.find(
      ({path}) =>
        toCanonicalPath(path).split('/').slice(depth).join('/') ===
        DOCUMENT_NAME,
    );
  const documentEntry = findDocumentAtDepth(0) ?? findDocumentAtDepth(1);
  if (!documentEntry) {
    throw createOpenError('The package has no project.json.');
  }
  checkDocumentSize(documentEntry.byteCount);
  const rootPrefix = documentEntry.path.slice(0, -DOCUMENT_NAME.length);
  const filmEntries = entries.filter(entry =>
    entry.path.startsWith(rootPrefix),
  );
  return {
    rootPrefix,
    relativePaths: [
      ...new Set(filmEntries.map(entry => entry.path.slice(rootPrefix.length))),
    ],
    unpackedBytes: filmEntries.reduce((sum, entry) => sum + entry.byteCount, 0),
  };
}
