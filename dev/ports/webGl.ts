import type {SkSurface} from '@shopify/react-native-skia';
import type {GrDirectContext} from 'canvaskit-wasm';
import {PortError} from '@/services/ports/PortError';
import {yieldToEventLoop} from './yieldToEventLoop';

const FENCE_POLL_MS = 1;

const webGlCanvas = new OffscreenCanvas(1, 1);

/** Has the GPU draw `surface`, and resolves once it has. Meanwhile other tasks can run. */
export async function submitToGpu(surface: SkSurface): Promise<void> {
  const gl = webGlCanvas.getContext('webgl2')!;
  surface.flush();
  const fence = gl.fenceSync(gl.SYNC_GPU_COMMANDS_COMPLETE, 0)!;
  gl.flush();
  while (gl.getSyncParameter(fence, gl.SYNC_STATUS) === gl.UNSIGNALED) {
    await yieldToEventLoop(FENCE_POLL_MS);
  }
  gl.deleteSync(fence);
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
  keepAtlasPageExact(webGlCanvas.getContext('webgl2')!);
  return context;
}
