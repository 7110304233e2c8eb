// Limited-range BT.709 in 16.16 fixed point. Given RGBA, Chromium's encoder would write full range.

function getLuma(pixel: number): number {
  return (
    (11966 * (pixel & 0xff) +
      40254 * ((pixel >> 8) & 0xff) +
      4064 * ((pixel >> 16) & 0xff) +
      0x108000) >>
    16
  );
}

/** Converts the two rows that start at pixel `firstIndex`, one 2×2 block at a time. */
function convertRowPair(
  pixels: Int32Array,
  firstIndex: number,
  width: number,
  planes: Uint8Array,
): void {
  const redPlaneOffset = pixels.length >> 2;
  let chromaIndex = pixels.length + (firstIndex >> 2);
  for (
    let top = firstIndex, end = firstIndex + width;
    top < end;
    top += 2, chromaIndex++
  ) {
    const bottom = top + width;
    const topLeft = pixels[top];
    const topRight = pixels[top + 1];
    const bottomLeft = pixels[bottom];
    const bottomRight = pixels[bottom + 1];
    planes[top] = getLuma(topLeft);
    planes[top + 1] = getLuma(topRight);
    planes[bottom] = getLuma(bottomLeft);
    planes[bottom + 1] = getLuma(bottomRight);
    // Red and blue are summed side by side in one integer.
    const redAndBlue =
      (topLeft & 0xff00ff) +
      (topRight & 0xff00ff) +
      (bottomLeft & 0xff00ff) +
      (bottomRight & 0xff00ff);
    const green =
      ((topLeft & 0xff00) +
        (topRight & 0xff00) +
        (bottomLeft & 0xff00) +
        (bottomRight & 0xff00)) >>
      8;
    const red = redAndBlue & 0xffff;
    const blue = redAndBlue >> 16;
    planes[chromaIndex] =
      (0x2020000 - 6596 * red - 22188 * green + 28784 * blue) >> 18;
    planes[chromaIndex + redPlaneOffset] =
      (0x2020000 + 28784 * red - 26145 * green - 2639 * blue) >> 18;
  }
}

/** Converts opaque RGBA of even size into the I420 `planes`. */
export function convertToI420(
  rgba: Uint8Array,
  width: number,
  height: number,
  planes: Uint8Array,
): void {
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, width * height);
  for (let y = 0; y < height; y += 2) {
    convertRowPair(pixels, y * width, width, planes);
  }
}
