import type {SkColor} from '@shopify/react-native-skia';
import type {Matrix3} from '@/engine/geometry/matrix3';
import {outsetRect, type Point, type Rect} from '@/engine/geometry/rect';
import type {GlyphSet} from '@/engine/text/layout/GlyphStore';
import type {Pose} from '@/engine/text/motion/pose';
import type {ShapeTemplate} from '@/engine/text/template';

const BLUR_EXTENT_SIGMAS = 3;
export const MIN_VISIBLE_OPACITY = 1 / 255;
export const OPAQUE_WHITE = Float32Array.of(1, 1, 1, 1);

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

/** Every pass of letters that do not move among themselves. */
export interface RestingLetters {
  ops: DrawOp[];
}

/** One draw call of a text's frame. */
export interface DrawOp {
  content: GlyphSet | Figure | RestingLetters;
  /** The ink of the glyphs or the figure's rectangle, before stroke and blur. */
  rect: Rect;
  matrix: Matrix3;
  clips: readonly ClipRegion[];
  color: SkColor;
  gradient: GradientFill | null;
  opacity: number;
  strokeWidth: number;
  blurSigma: number;
  /** Whether the same glyphs recur from frame to frame with this blur, stroke and colour. */
  hasSteadyBlur: boolean;
  /** Colour emoji keep their own colours, so only the face draws them. */
  isFace: boolean;
}

function getMargin({strokeWidth, blurSigma}: DrawOp): number {
  return strokeWidth + blurSigma * BLUR_EXTENT_SIGMAS;
}

export function getLocalBounds(op: DrawOp): Rect {
  return outsetRect(op.rect, getMargin(op));
}

/** What `ops` touch, in the layer's plane. It runs per letter per frame, and so allocates nothing in its loops. */
export function getOpsBounds(ops: readonly DrawOp[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < ops.length; index++) {
    const {rect, matrix: m} = ops[index];
    const margin = getMargin(ops[index]);
    for (let corner = 0; corner < 4; corner++) {
      const localX = rect.x + (corner & 1 ? rect.width + margin : -margin);
      const localY = rect.y + (corner & 2 ? rect.height + margin : -margin);
      const w = m[6] * localX + m[7] * localY + m[8];
      const x = (m[0] * localX + m[1] * localY + m[2]) / w;
      const y = (m[3] * localX + m[4] * localY + m[5]) / w;
      left = x < left ? x : left;
      right = x > right ? x : right;
      top = y < top ? y : top;
      bottom = y > bottom ? y : bottom;
    }
  }
  return ops.length === 0
    ? {x: 0, y: 0, width: 0, height: 0}
    : {x: left, y: top, width: right - left, height: bottom - top};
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
