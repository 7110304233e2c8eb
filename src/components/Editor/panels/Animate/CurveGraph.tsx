import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {SharedPath} from '@/components/ui/SharedPath';
import type {BezierCurve} from '@/engine/film/easing';
import {getDistance} from '@/engine/geometry/point';
import {
  getCorners,
  type Point,
  type Rect,
  type Size,
} from '@/engine/geometry/rect';
import {usePointerDrag} from '@/hooks/editor/usePointerDrag';
import {useAppTheme} from '@/hooks/useAppTheme';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {RADIUS, SPACING} from '@/theme/metrics';
import {clamp} from '@/utils/math';
import {createCirclesPath, createLinePath} from '@/utils/svgPath';

/** How far a handle can go below 0 and above 1. */
const MAX_OVERSHOOT = 0.6;
const HANDLE_RADIUS_PT = 8;

/** The part of the graph in which both time and progress run from 0 to 1. */
function getUnitRect({width, height}: Size): Rect {
  const unitHeight =
    Math.max(0, height - 2 * SPACING.md) / (1 + 2 * MAX_OVERSHOOT);
  return {
    x: SPACING.xl,
    y: (height - unitHeight) / 2,
    width: width - 2 * SPACING.xl,
    height: unitHeight,
  };
}

/** The start, both handles and the end. */
function getControlPoints([x1, y1, x2, y2]: BezierCurve, size: Size): Point[] {
  const {x, y, width, height} = getUnitRect(size);
  const toPoint = (time: number, progress: number): Point => ({
    x: x + width * time,
    y: y + height * (1 - progress),
  });
  return [toPoint(0, 0), toPoint(x1, y1), toPoint(x2, y2), toPoint(1, 1)];
}

function getCurvePaths(
  curve: BezierCurve,
  size: Size,
): Record<'curve' | 'stems' | 'firstHandle' | 'secondHandle', string> {
  const [start, first, second, end] = getControlPoints(curve, size);
  return {
    curve: `${createLinePath([start])}C${[first, second, end].map(({x, y}) => `${x} ${y}`).join(' ')}`,
    stems: createLinePath([start, first]) + createLinePath([end, second]),
    firstHandle: createCirclesPath([first], HANDLE_RADIUS_PT),
    secondHandle: createCirclesPath([second], HANDLE_RADIUS_PT),
  };
}

function roundCoordinate(value: number, min: number, max: number): number {
  return Number(clamp(value, min, max).toFixed(2));
}

export interface CurveGraphProps {
  curve: BezierCurve;
  onChange: (curve: BezierCurve) => void;
  onCommit: () => void;
}

/** Progress over time. A drag anywhere moves the nearer handle, so the finger need not cover it. */
export function CurveGraph({
  curve,
  onChange,
  onCommit,
}: CurveGraphProps): ReactElement {
  const {colors} = useAppTheme();
  const [size, handleLayout] = useLayoutSize();
  const unitRect = getUnitRect(size);
  const paths = useSharedValue(getCurvePaths(curve, size));
  useEffect(() => paths.set(getCurvePaths(curve, size)), [paths, curve, size]);

  const gesture = usePointerDrag(origin => {
    const [, first, second] = getControlPoints(curve, size);
    const xIndex =
      getDistance(origin, first) <= getDistance(origin, second) ? 0 : 2;
    return {
      update({x, y}) {
        const dragged: BezierCurve = [...curve];
        dragged[xIndex] = roundCoordinate(
          curve[xIndex] + (x - origin.x) / unitRect.width,
          0,
          1,
        );
        dragged[xIndex + 1] = roundCoordinate(
          curve[xIndex + 1] - (y - origin.y) / unitRect.height,
          -MAX_OVERSHOOT,
          1 + MAX_OVERSHOOT,
        );
        paths.set(getCurvePaths(dragged, size));
        onChange(dragged);
      },
      finish: onCommit,
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`Easing curve ${curve.join(', ')}`}
        onLayout={handleLayout}
        style={[styles.graph, {backgroundColor: colors.raised}]}>
        <Svg {...size} style={styles.drawing}>
          <Path
            d={`${createLinePath(getCorners(unitRect))}Z`}
            fill="none"
            stroke={colors.track}
            strokeDasharray="3 3"
          />
          <SharedPath
            paths={paths}
            name="stems"
            stroke={colors.muted}
            strokeWidth={1.5}
          />
          <SharedPath
            paths={paths}
            name="curve"
            stroke={colors.accent}
            strokeWidth={3}
            strokeLinecap="round"
          />
          <SharedPath
            testID="curve-handle"
            paths={paths}
            name="firstHandle"
            fill={colors.text}
          />
          <SharedPath
            testID="curve-handle"
            paths={paths}
            name="secondHandle"
            fill={colors.text}
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  graph: {flex: 1, borderRadius: RADIUS.control},
  drawing: {position: 'absolute'},
});
