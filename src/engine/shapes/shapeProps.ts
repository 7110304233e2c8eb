import type {Payload} from '@/engine/film/model';
import type {ShapeProps} from '@/engine/film/payloads/shape';
import {memoizeByIdentity} from '@/utils/memoizeByIdentity';

const DEFAULT_SHAPE_PROPS: ShapeProps = {
  shape: 'rectangle',
  width: 500,
  height: 500,
  fill: '#FFFFFF',
  stroke: '#000000',
  strokeWidth: 0,
  cornerRadius: 0,
  points: 5,
  innerRatio: 0.45,
  gradient: 'none',
  gradientColor: '#2F6BFF',
  gradientAngle: 90,
};

/** A line is a bar: `width` is its length and `height` its thickness. */
const DEFAULT_LINE_PROPS: ShapeProps = {
  ...DEFAULT_SHAPE_PROPS,
  width: 700,
  height: 16,
};

export function getDefaultShapeProps(shape: unknown): ShapeProps {
  return shape === 'line' ? DEFAULT_LINE_PROPS : DEFAULT_SHAPE_PROPS;
}

export const resolveShapeProps = memoizeByIdentity(
  (payload: Payload): ShapeProps => ({
    ...getDefaultShapeProps(payload.shape),
    ...payload,
  }),
);
