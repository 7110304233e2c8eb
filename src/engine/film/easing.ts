import createBezierEasing from 'bezier-easing';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';
import type {Keyframe} from './model';

export type BezierCurve = NonNullable<Keyframe['curve']>;

/** The control points of the CSS timing functions of the same names. */
const NAMED_CURVES = new Map<string, BezierCurve>([
  ['easeIn', [0.42, 0, 1, 1]],
  ['easeOut', [0, 0, 0.58, 1]],
  ['easeInOut', [0.42, 0, 0.58, 1]],
]);

const getCurveFunction = memoizeByIdentity((curve: BezierCurve) =>
  createBezierEasing(...curve),
);

/** Returns undefined for linear, hold and unknown easings. */
export function getEasingCurve({
  easing,
  curve,
}: Pick<Keyframe, 'easing' | 'curve'>): BezierCurve | undefined {
  return easing === 'custom' ? curve : NAMED_CURVES.get(easing);
}

export function applyEasing(
  keyframe: Pick<Keyframe, 'easing' | 'curve'>,
  progress: number,
): number {
  if (keyframe.easing === 'hold') {
    return 0;
  }
  const curve = getEasingCurve(keyframe);
  return curve ? getCurveFunction(curve)(progress) : progress;
}
