import type {SkCanvas, SkShader} from '@shopify/react-native-skia';
import {getFrameSize} from '@/engine/film/frameSize';
import {createPlacementMatrix} from '@/engine/geometry/matrix3';
import type {Size} from '@/engine/geometry/rect';
import {drawAdjustment} from './drawAdjustment';
import {drawLayer} from './drawLayer';
import {drawMixedBlendTransition, drawTransition} from './drawTransition';
import {drawFused} from './fusion/drawFused';
import {planFusion} from './fusion/planFusion';
import type {RenderResources} from './RenderResources';
import {captureOffscreen, type OffscreenCapture} from './shaders';
import type {DrawContext, FramePlan, PlannedItem, SourceFrame} from './types';

const RGB_HEX_LENGTH = '#RRGGBB'.length;

/** Whether `item` is a function of the picture below it, beyond what a blend mode can do. */
function readsBackdrop(item: PlannedItem): boolean {
  return item.type === 'layer'
    ? item.clip.kind === 'adjustment'
    : item.from.clip.blendMode !== item.to.clip.blendMode;
}

/** Splits `items` before each one that reads its backdrop. The first stage may be empty. */
function splitIntoStages(items: readonly PlannedItem[]): PlannedItem[][] {
  const stages: PlannedItem[][] = [[]];
  for (const item of items) {
    if (readsBackdrop(item)) {
      stages.push([]);
    }
    stages[stages.length - 1].push(item);
  }
  return stages;
}

function drawItem(
  canvas: SkCanvas,
  item: PlannedItem,
  backdrop: SkShader | undefined,
  context: DrawContext,
): void {
  if (item.type === 'layer') {
    return backdrop
      ? drawAdjustment(canvas, item, backdrop, context)
      : drawLayer(canvas, item, context);
  }
  return backdrop
    ? drawMixedBlendTransition(canvas, item, backdrop, context)
    : drawTransition(canvas, item, context);
}

/** Draws `plan` synchronously over an `outputSize` canvas. The result is opaque. */
export function drawFrame(
  canvas: SkCanvas,
  outputSize: Size,
  {project, items}: FramePlan,
  sourceFrames: ReadonlyMap<string, SourceFrame>,
  resources: RenderResources,
): void {
  const frameSize = getFrameSize(project.aspect);
  const {width, height} = outputSize;
  const outputScale = width / frameSize.width;
  const context: DrawContext = {
    resources,
    frameSize,
    outputSize,
    outputBounds: {x: 0, y: 0, width, height},
    outputScale,
    outputMatrix: createPlacementMatrix(
      width / 2,
      height / 2,
      outputScale,
      height / frameSize.height,
      0,
    ),
    sourceFrames,
  };
  const background = resources.skia.Color(
    project.background.slice(0, RGB_HEX_LENGTH),
  );
  const fusionSteps = planFusion(items, context);
  /** The picture of the previous stage, which the first item of the next one replaces. */
  let backdrop: OffscreenCapture | undefined;

  function drawStage(target: SkCanvas, stage: PlannedItem[]): void {
    target.clear(background);
    if (!backdrop && fusionSteps.length > 0) {
      resources.runInScope(() =>
        drawFused(target, fusionSteps, background, context),
      );
    }
    stage.forEach((item, index) =>
      resources.runInScope(() =>
        drawItem(
          target,
          item,
          index === 0 ? backdrop?.shader : undefined,
          context,
        ),
      ),
    );
  }

  const stages = splitIntoStages(items.slice(fusionSteps.length));
  const saveCount = canvas.save();
  try {
    for (const stage of stages.slice(0, -1)) {
      const capture = captureOffscreen(outputSize, resources, offscreen =>
        drawStage(offscreen, stage),
      );
      backdrop?.dispose();
      backdrop = capture;
    }
    drawStage(canvas, stages[stages.length - 1]);
  } finally {
    backdrop?.dispose();
    canvas.restoreToCount(saveCount);
  }
}
