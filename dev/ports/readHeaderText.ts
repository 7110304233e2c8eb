const HEADER_BYTE_COUNT = 64 * 1024;

/** The start of a picture file, where its type and colour profile lie, one character per byte. */
export async function readHeaderText(file: File): Promise<string> {
  return new TextDecoder('latin1').decode(
    await file.slice(0, HEADER_BYTE_COUNT).arrayBuffer(),
  );
}
