import type {SkCanvas, SkShader, Skia} from '@shopify/react-native-skia';
import type {
  Asset,
  Clip,
  Lane,
  Mask,
  Project,
  Transition,
} from '@/engine/film/model';
import type {Matrix3} from '@/engine/geometry/matrix3';
import type {Matrix4} from '@/engine/geometry/matrix4';
import type {Rect, Size} from '@/engine/geometry/rect';
import type {RenderResources} from './RenderResources';
import type {FilterMode} from './skiaEnums';

export type SkiaApi = typeof Skia;

export interface Disposable {
  dispose(): void;
}

/** A decoded still or video frame. */
export interface SourceFrame extends Size {
  /**
   * Premultiplied sRGB over [0, width] × [0, height], clamped at the edges. The frame owns it.
   * `Nearest` is cheaper than the default, `Linear`, where its pixels map one to one.
   */
  getShader(filterMode?: FilterMode): SkShader;
  /** The clockwise rotation that makes the frame upright. */
  rotation: 0 | 90 | 180 | 270;
  /** Whether the frame is flipped horizontally after the rotation. */
  mirrored: boolean;
  release(): void;
}

export interface PlacedFrame {
  frame: SourceFrame;
  /** From the frame's pixels to the layer's plane. */
  matrix: Matrix3;
}

/** One clip, evaluated at one time. */
export interface PlannedLayer {
  type: 'layer';
  clip: Clip;
  lane: Lane;
  asset: Asset | undefined;
  /** Frames since the clip's start. It lies outside the clip during a transition. */
  clipFrame: number;
  contentTimeMs: number;
  /** The film's frame rate. */
  fps: number;
  opacity: number;
  /** From the layer's plane to the frame, both in project pixels from the centre. */
  matrix: Matrix3;
  /** From the layer's 3D space to the frame when the camera sees it; null when it is flat. */
  projection: Matrix4 | null;
  /** The share of its distance by which it nears the camera, per frame. */
  approachRate: number;
  /** The clip's blur combined with the depth of field, in project pixels. */
  blur: number;
  mask: PlannedMask | null;
}

export interface PlannedMask {
  settings: Mask;
  /** Null outside the source's span, where the mask is empty. */
  source: PlannedLayer | null;
}

export interface PlannedTransition {
  type: 'transition';
  transition: Transition;
  /** Linear, from 0 to 1. */
  progress: number;
  from: PlannedLayer;
  to: PlannedLayer;
}

export type PlannedItem = PlannedLayer | PlannedTransition;

export interface FramePlan {
  project: Project;
  /** In drawing order. */
  items: PlannedItem[];
}

export interface MeasureContext {
  resources: RenderResources;
  /** In project pixels. */
  frameSize: Size;
}

export interface DrawContext extends MeasureContext {
  outputSize: Size;
  /** The whole output, from the origin. */
  outputBounds: Rect;
  /** Output pixels per project pixel. */
  outputScale: number;
  /** From project pixels (origin at the centre) to output pixels (origin at the top left). */
  outputMatrix: Matrix3;
  /** By clip id. A media clip with no entry has lost its file. */
  sourceFrames: ReadonlyMap<string, SourceFrame>;
}

interface BasePainter {
  /** The content box in the layer's plane, as the selection box shows it. */
  getContentBounds(layer: PlannedLayer, context: MeasureContext): Rect;
  /** Everything the layer may touch at this time, where that exceeds the content box. */
  getInkBounds?(layer: PlannedLayer, context: DrawContext): Rect;
}

/** A layer that is one shader over its bounds, so grade, opacity and blend need no offscreen pass. */
export interface ShaderPainter extends BasePainter {
  createShader(layer: PlannedLayer, context: DrawContext): SkShader;
  /** The decoded frame that is the layer's whole picture, which can then be drawn with no shader around it. */
  findPlacedFrame?(
    layer: PlannedLayer,
    context: DrawContext,
  ): PlacedFrame | undefined;
}

/** A layer made of canvas calls. It draws in its own plane, in normal blend, at `opacity`. */
export interface CanvasPainter extends BasePainter {
  drawContent(
    canvas: SkCanvas,
    layer: PlannedLayer,
    opacity: number,
    context: DrawContext,
  ): void;
}

export type LayerPainter = ShaderPainter | CanvasPainter;
