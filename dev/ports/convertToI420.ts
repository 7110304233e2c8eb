/**
 * Converts opaque RGBA of even size to limited-range BT.709 I420, in 16.16 fixed
 * point. Given RGBA, Chromium's encoder would write full range.
 */
export function convertToI420({data, width, height}: ImageData): Uint8Array {
  const lumaCount = width * height;
  const output = new Uint8Array(lumaCount * 1.5);
  for (let index = 0, offset = 0; index < lumaCount; index++, offset += 4) {
    output[index] =
      (11966 * data[offset] +
        40254 * data[offset + 1] +
        4064 * data[offset + 2] +
        0x108000) >>
      16;
  }
  let blueIndex = lumaCount;
  let redIndex = lumaCount * 1.25;
  for (let y = 0; y < height; y += 2) {
    let top = y * width * 4;
    let bottom = top + width * 4;
    for (let x = 0; x < width; x += 2, top += 8, bottom += 8) {
      const red = data[top] + data[top + 4] + data[bottom] + data[bottom + 4];
      const green =
        data[top + 1] + data[top + 5] + data[bottom + 1] + data[bottom + 5];
      const blue =
        data[top + 2] + data[top + 6] + data[bottom + 2] + data[bottom + 6];
      output[blueIndex++] =
        (-6596 * red - 22188 * green + 28784 * blue + 0x2020000) >> 18;
      output[redIndex++] =
        (28784 * red - 26145 * green - 2639 * blue + 0x2020000) >> 18;
    }
  }
  return output;
}
