import type {SkSurface} from '@shopify/react-native-skia';
import {PortError} from '@/services/ports/PortError';
import type {ConvertRequest, ConvertResponse} from './convertWorker';
import {PixelReader} from './PixelReader';

/** Turns surfaces of one size into I420 video frames in a worker, in order. */
export class FrameConverter {
  private readonly worker = new Worker(
    new URL('./convertWorker.ts', import.meta.url),
    {type: 'module'},
  );
  private readonly reader = new PixelReader();
  private readonly spareBuffers: Uint8Array<ArrayBuffer>[] = [];
  private readonly pendingResults: PromiseWithResolvers<VideoFrame>[] = [];

  constructor() {
    this.worker.onmessage = ({data}: MessageEvent<ConvertResponse>) => {
      this.spareBuffers.push(data.rgba);
      this.pendingResults.shift()?.resolve(data.frame);
    };
    this.worker.onerror = ({message}) =>
      this.pendingResults
        .splice(0)
        .forEach(result => result.reject(new PortError('failed', message)));
  }

  /** `surface` may be drawn on again as soon as this returns. */
  convertSurface(surface: SkSurface): Promise<VideoFrame> {
    this.reader.readSurface(surface);
    const rgba =
      this.spareBuffers.pop() ?? new Uint8Array(this.reader.getBytes().length);
    rgba.set(this.reader.getBytes());
    this.worker.postMessage(
      {
        rgba,
        width: surface.width(),
        height: surface.height(),
      } satisfies ConvertRequest,
      [rgba.buffer],
    );
    const result = Promise.withResolvers<VideoFrame>();
    this.pendingResults.push(result);
    return result.promise;
  }

  dispose(): void {
    this.worker.terminate();
    this.reader.dispose();
  }
}
