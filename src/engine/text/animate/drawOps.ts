import type {SkColor} from '@shopify/react-native-skia';
import {transformPoint, type Matrix3} from '@/engine/geometry/matrix3';
import {
  getBoundingBox,
  getCorners,
  outsetRect,
  type Point,
  type Rect,
} from '@/engine/geometry/rect';
import {uniteRects} from '@/engine/text/boxes';
import type {GlyphSet} from '@/engine/text/layout/GlyphStore';
import type {Pose} from '@/engine/text/motion/pose';
import {IDENTITY_MATRIX} from '@/engine/text/motion/space';
import type {ShapeTemplate} from '@/engine/text/template';

const BLUR_EXTENT_SIGMAS = 3;
export const MIN_VISIBLE_OPACITY = 1 / 255;

export interface GradientFill {
  start: Point;
  end: Point;
  colors: SkColor[];
  stops: number[] | null;
  repeats: boolean;
}

export interface ClipRegion {
  rect: Rect;
  /** From the rectangle's coordinates to the layer's plane. */
  matrix: Matrix3;
  /** Bands are clipped without anti-aliasing, so that they tile with no seam. */
  isAntiAliased: boolean;
}

export interface Figure {
  template: ShapeTemplate;
  em: number;
  trim: number;
  seed: number;
}

/** One draw call of a text's frame. */
export interface DrawOp {
  content: GlyphSet | Figure;
  /** The ink of the glyphs or the figure's rectangle, before stroke and blur. */
  rect: Rect;
  matrix: Matrix3;
  clips: readonly ClipRegion[];
  color: SkColor;
  gradient: GradientFill | null;
  opacity: number;
  strokeWidth: number;
  blurSigma: number;
  /** Colour emoji keep their own colours, so only the face draws them. */
  isFace: boolean;
}

export function getLocalBounds({rect, strokeWidth, blurSigma}: DrawOp): Rect {
  return outsetRect(rect, strokeWidth + blurSigma * BLUR_EXTENT_SIGMAS);
}

/** What `ops` touch, in the layer's plane. */
export function getOpsBounds(ops: readonly DrawOp[]): Rect {
  return uniteRects(
    ops.map(op =>
      op.matrix === IDENTITY_MATRIX
        ? getLocalBounds(op)
        : getBoundingBox(
            getCorners(getLocalBounds(op)).map(corner =>
              transformPoint(op.matrix, corner),
            ),
          ),
    ),
  );
}

/** Adds the wipe of `pose` over `rect` to `clips`. An edge that is not wiped stays clear of any effect. */
export function addWipe(
  clips: readonly ClipRegion[],
  {clipStart, clipEnd, clipTop, clipBottom}: Readonly<Pose>,
  rect: Rect,
  matrix: Matrix3,
  isRtl: boolean,
): readonly ClipRegion[] {
  if (clipStart <= 0 && clipEnd <= 0 && clipTop <= 0 && clipBottom <= 0) {
    return clips;
  }
  const clearance = 2 * (rect.width + rect.height);
  const getInset = (fraction: number, length: number): number =>
    fraction > 0 ? fraction * length : -clearance;
  const left = getInset(isRtl ? clipEnd : clipStart, rect.width);
  const right = getInset(isRtl ? clipStart : clipEnd, rect.width);
  const top = getInset(clipTop, rect.height);
  const bottom = getInset(clipBottom, rect.height);
  const isHidden = Math.max(clipStart, clipEnd, clipTop, clipBottom) >= 1;
  const wipeRect = {
    x: rect.x + left,
    y: rect.y + top,
    width: isHidden ? 0 : Math.max(0, rect.width - left - right),
    height: Math.max(0, rect.height - top - bottom),
  };
  return [...clips, {rect: wipeRect, matrix, isAntiAliased: true}];
}
