import type {VideoSample} from 'mediabunny';
import type {Size} from '@/engine/geometry/rect';

/** Rows start on this boundary, so that the loops below can take eight samples at a time. */
const ROW_ALIGNMENT_BYTES = 8;
const EVEN_BYTES = 0x00ff00ff;
const OPAQUE_ALPHA = 0xff << 24;

export interface Plane extends Size {
  words: Int32Array<ArrayBuffer>;
  bytesPerRow: number;
}

/** The packed planes share one buffer, so each is valid until the next is packed. */
export interface YuvPlanes {
  luma: Plane;
  /** RGBA at half the size: blue chroma in the first channel, red chroma in the second. */
  packChroma(): Plane;
  /** RGBA at half the width: the same two channels, then the luma of the left and the right pixel. */
  packPixelPairs(): Plane;
}

function alignRow(byteCount: number): number {
  return Math.ceil(byteCount / ROW_ALIGNMENT_BYTES) * ROW_ALIGNMENT_BYTES;
}

/** Averages the two 2×2 blocks that a word and the word below it hold, into the two low bytes. */
function averageBlocks(top: number, bottom: number): number {
  const means =
    ((top & EVEN_BYTES) +
      ((top >> 8) & EVEN_BYTES) +
      (bottom & EVEN_BYTES) +
      ((bottom >> 8) & EVEN_BYTES) +
      0x00020002) >>
    2;
  return (means & 0xff) | ((means >> 8) & 0xff00);
}

function halvePlaneInPlace(plane: Plane): Plane {
  const {words} = plane;
  const [width, height] = [plane.width >> 1, plane.height >> 1];
  const sourceStride = plane.bytesPerRow >> 2;
  const stride = alignRow(width) >> 2;
  for (let y = 0; y < height; y++) {
    let top = 2 * y * sourceStride;
    const end = y * stride + Math.ceil(width / 4);
    for (let index = y * stride; index < end; index++, top += 2) {
      const bottom = top + sourceStride;
      words[index] =
        averageBlocks(words[top], words[bottom]) |
        (averageBlocks(words[top + 1], words[bottom + 1]) << 16);
    }
  }
  return {
    words: words.subarray(0, stride * height),
    width,
    height,
    bytesPerRow: 4 * stride,
  };
}

/** One image for both chroma planes saves a texture sample per pixel. */
function interleaveChroma(
  blue: Plane,
  red: Plane,
  target: Plane['words'],
): Plane {
  const [blueWords, redWords] = [blue.words, red.words];
  for (let index = 0; index < blueWords.length; index++) {
    const blues = blueWords[index];
    const reds = redWords[index];
    const evenPairs = (blues & EVEN_BYTES) | ((reds & EVEN_BYTES) << 8);
    const oddPairs = ((blues >> 8) & EVEN_BYTES) | (reds & ~EVEN_BYTES);
    target[4 * index] = evenPairs | OPAQUE_ALPHA;
    target[4 * index + 1] = oddPairs | OPAQUE_ALPHA;
    target[4 * index + 2] = (evenPairs >> 16) | OPAQUE_ALPHA;
    target[4 * index + 3] = (oddPairs >> 16) | OPAQUE_ALPHA;
  }
  return {
    ...blue,
    words: target.subarray(0, 4 * blueWords.length),
    bytesPerRow: 4 * blue.bytesPerRow,
  };
}

/** With no filtering, this leaves a single texture sample per pixel. */
function interleavePixelPairs(
  luma: Plane,
  blue: Plane,
  red: Plane,
  target: Plane['words'],
): Plane {
  const [lumaWords, blueWords, redWords] = [luma.words, blue.words, red.words];
  const wordCount = Math.ceil(luma.width / 8);
  let index = 0;
  for (let y = 0; y < luma.height; y++) {
    let lumaIndex = (y * luma.bytesPerRow) >> 2;
    const start = (Math.min(y >> 1, blue.height - 1) * blue.bytesPerRow) >> 2;
    for (let x = start; x < start + wordCount; x++) {
      const blues = blueWords[x];
      const reds = redWords[x];
      const evenPairs = (blues & EVEN_BYTES) | ((reds & EVEN_BYTES) << 8);
      const oddPairs = ((blues >> 8) & EVEN_BYTES) | (reds & ~EVEN_BYTES);
      const left = lumaWords[lumaIndex++];
      const right = lumaWords[lumaIndex++];
      target[index++] = (evenPairs & 0xffff) | (left << 16);
      target[index++] = (oddPairs & 0xffff) | (left & ~0xffff);
      target[index++] = (evenPairs >>> 16) | (right << 16);
      target[index++] = (oddPairs >>> 16) | (right & ~0xffff);
    }
  }
  return {
    words: target.subarray(0, index),
    width: Math.ceil(luma.width / 2),
    height: luma.height,
    bytesPerRow: 16 * wordCount,
  };
}

/** Reads the I420 samples of one video into one reused buffer. */
export class PlaneReader {
  private buffer = new ArrayBuffer(0);

  /** Halves the picture for as long as it covers `maxSide`. The planes are valid until the next call. */
  async readPlanes(sample: VideoSample, maxSide: number): Promise<YuvPlanes> {
    const {planes, spareWords} = this.layOutPlanes(sample.visibleRect);
    await sample.copyTo(this.buffer, {
      layout: planes.map(({words, bytesPerRow}) => ({
        offset: words.byteOffset,
        stride: bytesPerRow,
      })),
    });
    let [luma, blue, red] = planes;
    while (
      Math.max(blue.width, blue.height) >= maxSide &&
      Math.min(blue.width, blue.height) > 1
    ) {
      [luma, blue, red] = [luma, blue, red].map(halvePlaneInPlace);
    }
    return {
      luma,
      packChroma: () => interleaveChroma(blue, red, spareWords),
      packPixelPairs: () => interleavePixelPairs(luma, blue, red, spareWords),
    };
  }

  /** The three planes, followed by room for a packed one. */
  private layOutPlanes(size: Size): {
    planes: Plane[];
    spareWords: Plane['words'];
  } {
    const layouts = [1, 2, 2].map(divisor => {
      const width = Math.ceil(size.width / divisor);
      const height = Math.ceil(size.height / divisor);
      return {width, height, bytesPerRow: alignRow(width)};
    });
    const [lumaBytes, chromaBytes] = layouts.map(
      ({bytesPerRow, height}) => bytesPerRow * height,
    );
    if (this.buffer.byteLength < lumaBytes + 10 * chromaBytes) {
      this.buffer = new ArrayBuffer(lumaBytes + 10 * chromaBytes);
    }
    let spareWords = new Int32Array(this.buffer);
    const planes = layouts.map(layout => {
      const words = spareWords.subarray(
        0,
        (layout.bytesPerRow * layout.height) / 4,
      );
      spareWords = spareWords.subarray(words.length);
      return {...layout, words};
    });
    return {planes, spareWords};
  }
}
