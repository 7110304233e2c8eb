import {readFileSync} from 'node:fs';
import {createImageFrame} from '@/engine/render/shaders';
import {PortError} from '@/services/ports/PortError';
import {createCpuSurface} from '../helpers/skia';

/** The content of a file that `FakeDecoder` plays as a video of one colour. With no colour, red counts its frames at 30 fps. */
export function createFakeVideo({
  color,
  width = 320,
  height = 180,
  durationMs = 3000,
}) {
  return JSON.stringify({color, width, height, durationMs});
}

/** Decodes real pictures with Skia, and `.video` files from `createFakeVideo`. Counts its resources. */
export class FakeDecoder {
  openCount = 0;
  peakOpenCount = 0;
  totalOpenCount = 0;
  liveFrameCount = 0;
  requestedTimesUs = [];

  constructor(skia) {
    this.skia = skia;
  }

  async probeMedia(path) {
    if (path.endsWith('.video')) {
      const {width, height, durationMs} = JSON.parse(
        readFileSync(path, 'utf8'),
      );
      return {
        type: 'video',
        width,
        height,
        durationUs: durationMs * 1000,
        hasAudio: false,
      };
    }
    const {width, height, release} = await this.decodeImage(path);
    release();
    return {type: 'image', width, height, durationUs: null, hasAudio: false};
  }

  async decodeImage(path) {
    const image = this.skia.Image.MakeImageFromEncoded(
      this.skia.Data.fromBytes(readFileSync(path)),
    );
    if (!image) {
      throw new PortError('unsupportedMedia', 'It is not a picture.');
    }
    // Drawing it once premultiplies it, as the port requires.
    const surface = createCpuSurface({
      width: image.width(),
      height: image.height(),
    });
    surface.getCanvas().drawImage(image, 0, 0);
    const frame = createImageFrame(surface.makeImageSnapshot());
    surface.dispose();
    image.dispose();
    return frame;
  }

  async openFrameSource(path) {
    const {color, width, height} = JSON.parse(readFileSync(path, 'utf8'));
    this.totalOpenCount++;
    this.peakOpenCount = Math.max(this.peakOpenCount, ++this.openCount);
    // Disposed on close, so drawing a frame of a closed decoder throws.
    const shaders = [];
    return {
      getFrameAt: async sourceUs => {
        this.requestedTimesUs.push(sourceUs);
        this.liveFrameCount++;
        const shader = this.skia.Shader.MakeColor(
          this.skia.Color(
            color ?? `rgb(${Math.floor((sourceUs * 30) / 1e6)},0,0)`,
          ),
        );
        shaders.push(shader);
        return {
          getShader: () => shader,
          width,
          height,
          rotation: 0,
          mirrored: false,
          release: () => this.liveFrameCount--,
        };
      },
      close: () => {
        this.openCount--;
        shaders.forEach(shader => shader.dispose());
      },
    };
  }
}
