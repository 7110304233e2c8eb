import type {SkColor} from '@shopify/react-native-skia';
import type {Rect} from '@/engine/geometry/rect';
import {getPointInRect} from '@/engine/text/boxes';
import {EASINGS} from '@/engine/text/motion/curves';
import {multiplyAlpha, type Palette} from '@/engine/text/scene/Palette';
import type {GradientTemplate, SweepTemplate} from '@/engine/text/template';
import {toRadians} from '@/utils/math';
import type {GradientFill} from './drawOps';

function getExtent({width, height}: Rect, degrees: number): number {
  const angle = toRadians(degrees);
  return Math.abs(width * Math.cos(angle)) + Math.abs(height * Math.sin(angle));
}

/** A segment of `length` at `degrees`, centred `offset` from the centre of `box`. */
function createAxis(
  box: Rect,
  degrees: number,
  offset: number,
  length: number,
): Pick<GradientFill, 'start' | 'end'> {
  const center = getPointInRect(box);
  const angle = toRadians(degrees);
  const [start, end] = [offset - length / 2, offset + length / 2].map(
    distance => ({
      x: center.x + distance * Math.cos(angle),
      y: center.y + distance * Math.sin(angle),
    }),
  );
  return {start, end};
}

export function createGradientFill(
  {colors, stops, angle, period, scrollMs}: GradientTemplate,
  box: Rect,
  em: number,
  timeMs: number,
  palette: Palette,
): GradientFill {
  const length = period ? period * em : getExtent(box, angle);
  return {
    ...createAxis(
      box,
      angle,
      scrollMs ? ((timeMs / scrollMs) % 1) * length : 0,
      length,
    ),
    colors: colors.map(reference => palette.getColor(reference)),
    stops: stops ?? null,
    repeats: period !== undefined || scrollMs !== undefined,
  };
}

/** A band of `color` that crosses `box`. Returns null between two sweeps. */
export function createSweepFill(
  sweep: SweepTemplate,
  color: SkColor,
  box: Rect,
  em: number,
  timeMs: number,
): GradientFill | null {
  const progress = ((timeMs - sweep.delayMs) % sweep.everyMs) / sweep.ms;
  if (progress <= 0 || progress >= 1) {
    return null;
  }
  const width = 2 * sweep.width * em;
  const offset =
    (EASINGS.smooth(progress) - 0.5) * (getExtent(box, sweep.angle) + width);
  const transparent = multiplyAlpha(color, 0);
  return {
    ...createAxis(box, sweep.angle, offset, width),
    colors: [transparent, color, transparent],
    stops: null,
    repeats: false,
  };
}
