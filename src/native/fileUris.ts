const FILE_SCHEME = 'file://';

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

/** The last path segment of a file or content URI. */
export function getUriFileName(uri: string): string {
  const segment = uri.replace(/[?#].*/, '').replace(/.*\//, '');
  try {
    // Android's document URIs encode a whole path in their last segment.
    return decodeURIComponent(segment).replace(/.*\//, '');
  } catch {
    // Another app can send a URI with a bare percent sign.
    return segment;
  }
}
