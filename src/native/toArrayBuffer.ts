/** Nitro passes whole buffers, so a view of part of one is copied. */
export function toArrayBuffer({
  buffer,
  byteOffset,
  byteLength,
}: ArrayBufferView): ArrayBuffer {
  const isWhole = byteLength === buffer.byteLength;
  return (
    isWhole ? buffer : buffer.slice(byteOffset, byteOffset + byteLength)
  ) as ArrayBuffer;
}
