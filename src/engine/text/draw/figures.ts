import {getCorners, type Point, type Rect} from '@/engine/geometry/rect';
import type {Figure} from '@/engine/text/animate/drawOps';
import {getPointInRect} from '@/engine/text/boxes';
import {FULL_TURN, WAVES, getSignedRandom} from '@/engine/text/motion/curves';
import type {ShapeTemplate} from '@/engine/text/template';
import {lerp} from '@/utils/math';

export type Polyline = Point[];

type TraceFigure = (rect: Rect, figure: Figure) => Polyline[];

const CURVE_SEGMENT_COUNT = 72;
const CORNER_SEGMENT_COUNT = 10;
const RAY_COUNT = 14;

/** Calls `getValue` for `segmentCount + 1` evenly spaced fractions from 0 to 1. */
function sampleRange<Value>(
  segmentCount: number,
  getValue: (fraction: number, index: number) => Value,
): Value[] {
  return Array.from({length: segmentCount + 1}, (_, index) =>
    getValue(index / segmentCount, index),
  );
}

/** `turns` runs clockwise from the top, and `radius` is 1 on the inscribed ellipse. */
function getPolarPoint(rect: Rect, turns: number, radius = 1): Point {
  return getPointInRect(
    rect,
    0.5 + (radius * Math.sin(turns * FULL_TURN)) / 2,
    0.5 - (radius * Math.cos(turns * FULL_TURN)) / 2,
  );
}

/** `fractions` alternates x and y. */
function placePolyline(rect: Rect, fractions: number[]): Polyline {
  return sampleRange(fractions.length / 2 - 1, (_, index) =>
    getPointInRect(rect, fractions[2 * index], fractions[2 * index + 1]),
  );
}

function countRepeats(length: number, period: number): number {
  return Math.max(2, Math.round(length / period));
}

export function getCornerRadius(
  {width, height}: Rect,
  {template, em}: Figure,
): number {
  return Math.min(template.radius * em, width / 2, height / 2);
}

const traceEllipse: TraceFigure = rect => [
  sampleRange(CURVE_SEGMENT_COUNT, turns => getPolarPoint(rect, turns)),
];

const FIGURES: Record<ShapeTemplate['figure'], TraceFigure> = {
  rect(rect, figure) {
    const diameter = 2 * getCornerRadius(rect, figure);
    const points = getCorners({
      ...rect,
      width: rect.width - diameter,
      height: rect.height - diameter,
    }).flatMap((corner, index) =>
      diameter > 0
        ? sampleRange(CORNER_SEGMENT_COUNT, fraction =>
            getPolarPoint(
              {...corner, width: diameter, height: diameter},
              (index - 1 + fraction) / 4,
            ),
          )
        : corner,
    );
    return [[...points, points[0]]];
  },
  ellipse: traceEllipse,
  flare: traceEllipse,
  brackets(rect, figure) {
    const arm = getCornerRadius(rect, figure);
    const center = getPointInRect(rect);
    return getCorners(rect).map(({x, y}) => [
      {x, y: y + Math.sign(center.y - y) * arm},
      {x, y},
      {x: x + Math.sign(center.x - x) * arm, y},
    ]);
  },
  diamond: rect => [sampleRange(4, turns => getPolarPoint(rect, turns))],
  pointer: rect => [placePolyline(rect, [0, 0, 1, 0, 0.5, 1, 0, 0])],
  cross: rect => [
    placePolyline(rect, [0, 0.5, 1, 0.5]),
    placePolyline(rect, [0.5, 0, 0.5, 1]),
  ],
  ribbon(rect) {
    const notch = (0.32 * rect.height) / rect.width;
    return [
      placePolyline(rect, [
        0,
        0,
        1,
        0,
        1 - notch,
        0.5,
        1,
        1,
        0,
        1,
        notch,
        0.5,
        0,
        0,
      ]),
    ];
  },
  burst: (rect, {seed}) => [
    sampleRange(32, (turns, index) =>
      getPolarPoint(
        rect,
        turns,
        (index % 2 === 0 ? 0.95 : 0.74) +
          0.05 * getSignedRandom(seed, index % 32),
      ),
    ),
  ],
  sparkle: rect => [
    sampleRange(8, (turns, index) =>
      getPolarPoint(rect, turns, index % 2 === 0 ? 1 : 0.2),
    ),
  ],
  rays: (rect, {template, em}) =>
    sampleRange(RAY_COUNT, turns => {
      const outer = getPolarPoint(rect, turns);
      const center = getPointInRect(rect);
      const length =
        (template.radius * em) /
        Math.hypot(outer.x - center.x, outer.y - center.y);
      return [getPolarPoint(rect, turns, 1 - length), outer];
    }).slice(1),
  grid: (rect, {template, em}) => [
    ...sampleRange(countRepeats(rect.width, template.radius * em), x =>
      placePolyline(rect, [x, 0, x, 1]),
    ),
    ...sampleRange(countRepeats(rect.height, template.radius * em), y =>
      placePolyline(rect, [0, y, 1, y]),
    ),
  ],
  torn(rect, {em, seed}) {
    const toothCount = countRepeats(rect.height, 0.14 * em);
    const getDepth = (index: number): number =>
      ((1 + getSignedRandom(seed, index)) * 0.05 * em) / rect.width;
    return [
      [
        ...sampleRange(toothCount, (y, index) =>
          getPointInRect(rect, 1 - getDepth(index), y),
        ),
        ...sampleRange(toothCount, (y, index) =>
          getPointInRect(rect, getDepth(-index), 1 - y),
        ),
      ],
    ];
  },
  loop: (rect, {seed}) => [
    sampleRange(CURVE_SEGMENT_COUNT, fraction =>
      getPolarPoint(
        rect,
        0.1 - 1.22 * fraction,
        lerp(0.8, 0.98, fraction) + 0.02 * WAVES.noise(5 * fraction, seed),
      ),
    ),
  ],
  scribble: rect => [
    sampleRange(CURVE_SEGMENT_COUNT, fraction => {
      const x =
        0.5 -
        Math.cos(1.5 * FULL_TURN * fraction) * lerp(0.5, 0.26, fraction ** 2);
      return getPointInRect(rect, x, 0.7 * fraction + 0.7 * (x - 0.65) ** 2);
    }),
  ],
  swoosh(rect) {
    const traceEdge = (thickness: number): Polyline =>
      sampleRange(CURVE_SEGMENT_COUNT / 2, x =>
        getPointInRect(rect, x, 1.1 * (x - 0.7) ** 2 + thickness * (1 - x)),
      );
    return [[...traceEdge(0), ...traceEdge(0.46).reverse()]];
  },
  wave(rect, {em}) {
    const cycleCount = countRepeats(rect.width, 0.55 * em);
    return [
      sampleRange(12 * cycleCount, x =>
        getPointInRect(rect, x, 0.5 + WAVES.sine(x * cycleCount) / 2),
      ),
    ];
  },
};

/** The first `fraction` of the polyline's length. */
function trimPolyline(points: Polyline, fraction: number): Polyline {
  const lengths = points
    .slice(1)
    .map(({x, y}, index) =>
      Math.hypot(x - points[index].x, y - points[index].y),
    );
  let remaining = fraction * lengths.reduce((sum, length) => sum + length, 0);
  let index = 0;
  while (index < lengths.length - 1 && remaining >= lengths[index]) {
    remaining -= lengths[index++];
  }
  const [from, to] = points.slice(index);
  const progress = lengths[index] > 0 ? remaining / lengths[index] : 0;
  return [
    ...points.slice(0, index + 1),
    {x: lerp(from.x, to.x, progress), y: lerp(from.y, to.y, progress)},
  ];
}

/** The outlines of `figure`, which stay inside `rect`. */
export function traceFigure(rect: Rect, figure: Figure): Polyline[] {
  const polylines = FIGURES[figure.template.figure](rect, figure);
  return figure.trim < 1
    ? polylines.map(points => trimPolyline(points, figure.trim))
    : polylines;
}
