import {expect, test} from '@jest/globals';
import {FilterMode} from '@/engine/render/skiaEnums';
import {createYuvFrame} from '../../dev/ports/yuvFrame';
import {PlaneReader} from '../../dev/ports/yuvPlanes';
import {createImage, getMaxError} from '../helpers/pixels';
import {createCpuSurface, loadSkia, readSurface} from '../helpers/skia';

const SIZE = {width: 19, height: 5};
/** Luma, blue chroma and red chroma, each by its own plane's coordinates. */
const PLANES = [
  (x, y) => 90 + 40 * (x % 2) + x + 5 * y,
  (x, y) => 100 + 5 * x + y,
  (x, y) => 150 - x - 15 * y,
];

const sample = {
  visibleRect: SIZE,
  async copyTo(buffer, {layout}) {
    const bytes = new Uint8Array(buffer);
    layout.forEach(({offset, stride}, planeIndex) => {
      const rowCount = Math.ceil(SIZE.height / (planeIndex === 0 ? 1 : 2));
      for (let index = 0; index < stride * rowCount; index++) {
        bytes[offset + index] = PLANES[planeIndex](
          index % stride,
          Math.floor(index / stride),
        );
      }
    });
  },
};

test('an unfiltered YUV frame of odd size has the BT.709 colour of each pixel', async () => {
  const skia = await loadSkia();
  const planes = await new PlaneReader().readPlanes(sample, SIZE.width);
  const frame = createYuvFrame(skia, planes, {
    matrix: 'bt709',
    fullRange: true,
  });
  const surface = createCpuSurface(SIZE);
  const paint = skia.Paint();
  paint.setShader(frame.getShader(FilterMode.Nearest));
  surface.getCanvas().drawPaint(paint);

  const expected = createImage(SIZE.width, SIZE.height, (x, y) => {
    const luma = PLANES[0](x, y);
    const [blue, red] = PLANES.slice(1).map(
      getValue => getValue(x >> 1, y >> 1) - 128,
    );
    return [
      luma + 1.5748 * red,
      luma - 0.1873 * blue - 0.4681 * red,
      luma + 1.8556 * blue,
    ].map(Math.round);
  });
  expect(getMaxError(readSurface(surface), expected)).toBeLessThanOrEqual(1);
});
