import type {SkSurface} from '@shopify/react-native-skia';
import type {GrDirectContext} from 'canvaskit-wasm';
import {AlphaType, ColorType} from '@/engine/render/skiaEnums';
import {PortError} from '@/services/ports/PortError';

const webGlCanvas = new OffscreenCanvas(1, 1);

function getGl(): WebGL2RenderingContext {
  return webGlCanvas.getContext('webgl2')!;
}

/** Has the GPU start drawing `surface`. */
export function submitToGpu(surface: SkSurface): void {
  surface.flush();
  getGl().flush();
}

/** Returns once `surface` has been drawn, with its framebuffer bound. */
export function waitForGpu(surface: SkSurface): void {
  surface.getCanvas().readPixels(0, 0, {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  });
}

/** Reads RGBA with the bottom row first. Skia's own readback clears and flips a second copy. */
export function readBottomUp(surface: SkSurface, pixels: Uint8Array): void {
  const gl = getGl();
  waitForGpu(surface);
  gl.readPixels(
    0,
    0,
    surface.width(),
    surface.height(),
    gl.RGBA,
    gl.UNSIGNED_BYTE,
    pixels,
  );
  if (gl.isContextLost()) {
    throw new PortError('failed', 'the WebGL context was lost');
  }
}

/**
 * Skia compares a glyph's atlas page for equality, and on WebGL it interpolates that number. In perspective
 * a software rasteriser gets it slightly wrong, and letters show speckles from another page.
 */
function keepAtlasPageExact(gl: WebGL2RenderingContext): void {
  const setSource = gl.shaderSource.bind(gl);
  gl.shaderSource = (shader, source) =>
    setSource(
      shader,
      source.replace(/^(in|out) highp float vTexIndex/m, 'flat $&'),
    );
}

/** Call once, after CanvasKit has loaded. */
export function createSkiaContext(): GrDirectContext {
  const context = CanvasKit.MakeWebGLContext(
    CanvasKit.GetWebGLContext(webGlCanvas),
  );
  if (!context) {
    throw new PortError('failed', 'WebGL 2 is unavailable');
  }
  keepAtlasPageExact(getGl());
  return context;
}
