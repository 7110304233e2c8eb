import type {SkCanvas, SkImage, SkShader} from '@shopify/react-native-skia';
import type {Matrix3} from '@/engine/geometry/matrix3';
import type {Size} from '@/engine/geometry/rect';
import type {RenderResources} from './RenderResources';
import {FilterMode, MipmapMode, TileMode} from './skiaEnums';
import type {Disposable, SourceFrame} from './types';

export const TRANSPARENT = new Float32Array(4);

const PASS_THROUGH_SKSL = `
uniform shader source;
half4 main(float2 point) { return source.eval(point); }`;

/** Wraps an upright `image` as a frame. Releasing the frame disposes the image. */
export function createImageFrame(image: SkImage): SourceFrame {
  const shadersByFilterMode: SkShader[] = [];
  return {
    getShader: (filterMode = FilterMode.Linear) =>
      (shadersByFilterMode[filterMode] ??= image.makeShaderOptions(
        TileMode.Clamp,
        TileMode.Clamp,
        filterMode,
        MipmapMode.None,
      )),
    width: image.width(),
    height: image.height(),
    rotation: 0,
    mirrored: false,
    release() {
      shadersByFilterMode.forEach(shader => shader.dispose());
      image.dispose();
    },
  };
}

/** The same frame for a user that does not own it: releasing it does nothing. */
export function borrowFrame(frame: SourceFrame): SourceFrame {
  return {...frame, release: () => undefined};
}

/** Returns a scoped instance of the SkSL `source`, transformed by `matrix`. */
export function createEffectShader(
  source: string,
  uniforms: number[],
  children: SkShader[],
  resources: RenderResources,
  matrix?: Matrix3,
): SkShader {
  const localMatrix =
    matrix && resources.addToScope(resources.skia.Matrix(matrix));
  return resources.addToScope(
    resources
      .getEffect(source)
      .makeShaderWithChildren(uniforms, children, localMatrix),
  );
}

/** Returns a scoped shader that shows `source` transformed by `matrix`. */
export function transformShader(
  source: SkShader,
  matrix: Matrix3,
  resources: RenderResources,
): SkShader {
  return createEffectShader(PASS_THROUGH_SKSL, [], [source], resources, matrix);
}

export interface OffscreenCapture extends Disposable {
  shader: SkShader;
}

/** One offscreen pass: runs `draw` on a cleared scratch surface. The caller disposes the result. */
export function captureOffscreen(
  size: Size,
  resources: RenderResources,
  draw: (canvas: SkCanvas) => void,
): OffscreenCapture {
  const surface = resources.surfaces.leaseSurface(size);
  const canvas = surface.getCanvas();
  const saveCount = canvas.save();
  try {
    canvas.clear(TRANSPARENT);
    resources.runInScope(() => draw(canvas));
  } catch (error) {
    resources.surfaces.returnSurface(surface);
    throw error;
  } finally {
    canvas.restoreToCount(saveCount);
  }
  const snapshot = createImageFrame(surface.makeImageSnapshot());
  return {
    shader: snapshot.getShader(),
    dispose() {
      // Drawing on a surface that has a live snapshot would copy it.
      snapshot.release();
      resources.surfaces.returnSurface(surface);
    },
  };
}

/** As `captureOffscreen`, with a result that lives until the end of the scope. */
export function renderOffscreen(
  size: Size,
  resources: RenderResources,
  draw: (canvas: SkCanvas) => void,
): SkShader {
  return resources.addToScope(captureOffscreen(size, resources, draw)).shader;
}
