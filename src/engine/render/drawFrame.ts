import type {SkCanvas} from '@shopify/react-native-skia';
import {getFrameSize} from '@/engine/film/frameSize';
import {createPlacementMatrix} from '@/engine/geometry/matrix3';
import type {Size} from '@/engine/geometry/rect';
import {drawLayer} from './drawLayer';
import {drawTransition} from './drawTransition';
import type {RenderResources} from './RenderResources';
import type {DrawContext, FramePlan, SourceFrame} from './types';

const RGB_HEX_LENGTH = '#RRGGBB'.length;

/** Draws `plan` synchronously over an `outputSize` canvas. The result is opaque. */
export function drawFrame(
  canvas: SkCanvas,
  outputSize: Size,
  plan: FramePlan,
  sourceFrames: ReadonlyMap<string, SourceFrame>,
  resources: RenderResources,
): void {
  const frameSize = getFrameSize(plan.project.aspect);
  const {width, height} = outputSize;
  const outputScale = width / frameSize.width;
  const outputMatrix = createPlacementMatrix(
    width / 2,
    height / 2,
    outputScale,
    height / frameSize.height,
    0,
  );
  const context: DrawContext = {
    resources,
    frameSize,
    outputSize,
    outputScale,
    outputMatrix,
    sourceFrames,
  };

  const saveCount = canvas.save();
  try {
    canvas.clear(
      resources.skia.Color(plan.project.background.slice(0, RGB_HEX_LENGTH)),
    );
    for (const item of plan.items) {
      resources.runInScope(() =>
        item.type === 'layer'
          ? drawLayer(canvas, item, context)
          : drawTransition(canvas, item, context),
      );
    }
  } finally {
    canvas.restoreToCount(saveCount);
  }
}
