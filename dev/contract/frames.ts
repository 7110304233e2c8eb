import type {SkCanvas} from '@shopify/react-native-skia';
import {AlphaType, ColorType} from '@/engine/render/skiaEnums';
import type {SourceFrame} from '@/engine/render/types';
import type {GpuPort} from '@/services/ports/graphics';
import type {FrameSource} from '@/services/ports/media';
import type {ContractContext} from './types';

export const RED = [255, 0, 0, 255];
export const GREEN = [0, 255, 0, 255];
export const BLUE = [0, 0, 255, 255];
export const YELLOW = [255, 255, 0, 255];
/** The quadrants of the quad fixtures as stored, row by row. */
export const QUADRANTS = [RED, GREEN, BLUE, YELLOW].flat();

/** A frame counter is this many vertical bars, lowest bit first, white for 1. */
const COUNTER_BIT_COUNT = 10;

/** The premultiplied RGBA values at the centres of a grid's cells, row by row. Releases `frame`. */
export function sampleGrid(
  gpu: GpuPort,
  frame: SourceFrame,
  columnCount: number,
  rowCount: number,
): number[] {
  const size = {width: columnCount, height: rowCount};
  const surface = gpu.createSurface(size);
  const paint = gpu.skia.Paint();
  try {
    const canvas = surface.getCanvas();
    canvas.clear(new Float32Array(4));
    canvas.scale(columnCount / frame.width, rowCount / frame.height);
    paint.setShader(frame.getShader());
    canvas.drawPaint(paint);
    surface.flush();
    const info = {
      ...size,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
    };
    return Array.from(canvas.readPixels(0, 0, info) ?? []);
  } finally {
    paint.dispose();
    frame.release();
    surface.dispose();
  }
}

export function readCounter(gpu: GpuPort, frame: SourceFrame): number {
  return sampleGrid(gpu, frame, COUNTER_BIT_COUNT, 1)
    .filter((_value, index) => index % 4 === 0)
    .reduce((count, red, bit) => count + (red > 127 ? 1 << bit : 0), 0);
}

/** Draws `rgba` as the cells of a grid that covers the unit square. */
export function drawGrid(
  gpu: GpuPort,
  canvas: SkCanvas,
  rgba: number[],
  columnCount: number,
): void {
  const cellCount = rgba.length / 4;
  const paint = gpu.skia.Paint();
  paint.setAntiAlias(false);
  canvas.scale(1 / columnCount, columnCount / cellCount);
  for (let cell = 0; cell < cellCount; cell++) {
    paint.setColor(
      Float32Array.from(
        rgba.slice(cell * 4, cell * 4 + 4),
        value => value / 255,
      ),
    );
    canvas.drawRect(
      {
        x: cell % columnCount,
        y: Math.floor(cell / columnCount),
        width: 1,
        height: 1,
      },
      paint,
    );
  }
  paint.dispose();
}

export function drawCounter(
  gpu: GpuPort,
  canvas: SkCanvas,
  count: number,
): void {
  const rgba = Array.from({length: COUNTER_BIT_COUNT}, (_value, bit) => {
    const level = ((count >> bit) & 1) * 255;
    return [level, level, level, 255];
  });
  drawGrid(gpu, canvas, rgba.flat(), COUNTER_BIT_COUNT);
}

export async function withFrameSource<Result>(
  {decoder}: ContractContext,
  path: string,
  task: (source: FrameSource) => Promise<Result>,
  maxSide = 640,
): Promise<Result> {
  const source = await decoder.openFrameSource(path, maxSide);
  return task(source).finally(() => source.close());
}

/** The counters that one frame source shows at `timesMs`, requested in that order. */
export function readCounters(
  context: ContractContext,
  path: string,
  timesMs: number[],
): Promise<number[]> {
  return withFrameSource(context, path, async source => {
    const counts: number[] = [];
    for (const timeMs of timesMs) {
      counts.push(
        readCounter(
          context.gpu,
          await source.getFrameAt(Math.round(timeMs * 1000)),
        ),
      );
    }
    return counts;
  });
}

export function sampleFirstFrame(
  context: ContractContext,
  path: string,
  gridSide: number,
): Promise<number[]> {
  return withFrameSource(context, path, async source =>
    sampleGrid(context.gpu, await source.getFrameAt(0), gridSide, gridSide),
  );
}

export function createRange(length: number): number[] {
  return Array.from({length}, (_value, index) => index);
}
