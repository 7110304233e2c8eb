import {fillWithShader} from '@/engine/render/effects/blend';
import type {RenderResources} from '@/engine/render/RenderResources';
import {createImageFrame} from '@/engine/render/shaders';
import type {SourceFrame} from '@/engine/render/types';

/** Returns a copy on a pooled surface, which outlives the frame's decoder. */
export function copyFrame(
  frame: SourceFrame,
  resources: RenderResources,
): SourceFrame {
  const surface = resources.surfaces.leaseSurface(frame);
  resources.runInScope(() =>
    fillWithShader(surface.getCanvas(), frame.getShader(), resources),
  );
  surface.flush();
  const copy = createImageFrame(surface.makeImageSnapshot());
  return {
    ...copy,
    rotation: frame.rotation,
    mirrored: frame.mirrored,
    release() {
      copy.release();
      resources.surfaces.returnSurface(surface);
    },
  };
}
