import {JsiSkApi} from '@shopify/react-native-skia/lib/module/skia/web';
import {JsiSkSurface} from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import type {CSSProperties} from 'react';
import type {GpuPort, Viewport} from '@/services/ports/graphics';
import {PortError} from '@/services/ports/PortError';
import {PixelReader, createImageInfo} from './PixelReader';
import {createSkiaContext} from './webGl';
import {yieldToEventLoop} from './yieldToEventLoop';

const CANVAS_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
};

/** Each viewport is an sRGB 2D canvas, so the page needs one WebGL context however many there are. */
function createViewport(): Viewport {
  let canvas: HTMLCanvasElement | null = null;
  let pixels: ImageData | null = null;
  const reader = new PixelReader();

  function paintCanvas(): void {
    if (canvas && pixels) {
      if (canvas.width !== pixels.width || canvas.height !== pixels.height) {
        canvas.width = pixels.width;
        canvas.height = pixels.height;
      }
      canvas
        .getContext('2d', {willReadFrequently: true})
        ?.putImageData(pixels, 0, 0);
    }
  }

  function attachCanvas(element: HTMLCanvasElement | null): void {
    canvas = element;
    paintCanvas();
  }

  return {
    View: () => <canvas ref={attachCanvas} style={CANVAS_STYLE} />,
    async presentSurface(surface) {
      if (
        pixels?.width !== surface.width() ||
        pixels.height !== surface.height()
      ) {
        pixels = new ImageData(surface.width(), surface.height());
      }
      reader.readSurface(surface);
      pixels.data.set(reader.getBytes());
      paintCanvas();
      await yieldToEventLoop();
    },
    async dispose() {
      reader.dispose();
      pixels = null;
    },
  };
}

export async function createGpu(): Promise<GpuPort> {
  await LoadSkiaWeb({locateFile: () => canvasKitWasmUrl});
  // A render target regenerates its mipmaps on every flush. A surface derived from one has none.
  const template = CanvasKit.MakeRenderTarget(createSkiaContext(), 1, 1);
  return {
    skia: JsiSkApi(CanvasKit),
    createViewport,
    createSurface({width, height}) {
      const surface = template?.makeSurface(createImageInfo(width, height));
      if (!surface) {
        throw new PortError(
          'failed',
          `makeSurface failed for ${width}×${height}`,
        );
      }
      return new JsiSkSurface(CanvasKit, surface);
    },
  };
}
