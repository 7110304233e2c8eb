import {clamp, lerp} from '@/utils/math';

export interface SliderRange {
  min: number;
  max: number;
  /** Defaults to 1. */
  step?: number;
  /** Spaces ratios evenly, as for a zoom or a tempo. `min` must be positive. */
  isLogarithmic?: boolean;
}

export function toFraction(
  value: number,
  {min, max, isLogarithmic}: SliderRange,
): number {
  const bounded = clamp(value, min, max);
  return isLogarithmic
    ? Math.log(bounded / min) / Math.log(max / min)
    : (bounded - min) / (max - min);
}

export function fromFraction(
  fraction: number,
  {min, max, step = 1, isLogarithmic}: SliderRange,
): number {
  const value = isLogarithmic
    ? min * (max / min) ** fraction
    : lerp(min, max, fraction);
  return clamp(Number((Math.round(value / step) * step).toFixed(6)), min, max);
}
