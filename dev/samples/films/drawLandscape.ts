import {clamp, lerp} from '@/utils/math';
import type {Landscape} from './landscapes';

const WIDTH = 1080;
const HEIGHT = 1920;
const HORIZON_Y = 1330;
const SUNLIGHT = '#FFF6DE';

type Vertex = [number, number];

interface Drawing extends Landscape {
  context: OffscreenCanvasRenderingContext2D;
  /** Seeded, from 0 to 1. */
  random(): number;
}

function mixColors(from: string, to: string, progress: number): string {
  return `color-mix(in oklab, ${from}, ${to} ${Math.round(progress * 100)}%)`;
}

function setVerticalGradient(
  {context}: Drawing,
  top: number,
  bottom: number,
  colors: string[],
): void {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) =>
    gradient.addColorStop(index / (colors.length - 1), color),
  );
  context.fillStyle = gradient;
}

function fillPolygon({context}: Drawing, vertices: Vertex[]): void {
  context.fill(new Path2D(`M${vertices.join('L')}Z`));
}

/** A jagged line by midpoint displacement, with a roughness for each axis. It excludes `to`. */
function roughenLine(
  drawing: Drawing,
  from: Vertex,
  to: Vertex,
  roughness: Vertex,
): Vertex[] {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  if (length < 22) {
    return [from];
  }
  const displace = (axis: number): number =>
    (from[axis] + to[axis]) / 2 +
    (drawing.random() - 0.5) * length * roughness[axis];
  const middle: Vertex = [displace(0), displace(1)];
  return [
    ...roughenLine(drawing, from, middle, roughness),
    ...roughenLine(drawing, middle, to, roughness),
  ];
}

function drawPine(drawing: Drawing, [x, baseY]: Vertex, height: number): void {
  const tierCount = Math.round(5 + height / 45);
  const traceSide = (direction: number): Vertex[] =>
    Array.from({length: tierCount}, (_, tier): Vertex[] => {
      const progress = (tier + 1) / tierCount;
      const reach =
        direction * height * progress * (0.15 + 0.07 * drawing.random());
      const y = baseY - height * (1 - progress);
      return [
        [x + reach, y],
        [x + reach * 0.5, y - (0.2 * height) / tierCount],
      ];
    }).flat();
  fillPolygon(drawing, [
    [x, baseY - height],
    ...traceSide(1),
    [x, baseY + height / 2],
    ...traceSide(-1).reverse(),
  ]);
}

/** `distance` is 0 for the nearest ridge and 1 at the horizon. */
function drawRidge(drawing: Drawing, y: number, distance: number): void {
  const {random, ground, sky, terrain} = drawing;
  const color = mixColors(...ground, distance);
  const phase = random() * 20;
  const getY = (x: number): number =>
    y + 52 * Math.sin(x / 240 + phase) + 20 * Math.sin(x / 110 + 3 * phase);
  setVerticalGradient(drawing, y - 70, y + 220, [
    color,
    mixColors(color, sky[2], 0.55 * distance),
  ]);
  const crest = Array.from({length: WIDTH / 8 + 1}, (_, index): Vertex => [
    index * 8,
    getY(index * 8),
  ]);
  fillPolygon(drawing, [...crest, [WIDTH, HEIGHT], [0, HEIGHT]]);
  if (terrain === 'forest') {
    const pineHeight = lerp(190, 10, distance);
    for (let x = 0; x < WIDTH; x += pineHeight * (0.1 + 0.3 * random())) {
      drawPine(drawing, [x, getY(x) + 12], pineHeight * (0.5 + 0.6 * random()));
    }
  }
}

function drawSky(drawing: Drawing): void {
  const {context, random, sun} = drawing;
  function fillDisc(
    x: number,
    y: number,
    radius: number,
    opacity: number,
  ): void {
    context.fillStyle = mixColors('transparent', SUNLIGHT, opacity);
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }

  setVerticalGradient(drawing, 100, HORIZON_Y - 150, drawing.sky);
  context.fillRect(0, 0, WIDTH, HEIGHT);
  for (let star = 0; star < drawing.starCount; star++) {
    const altitude = random();
    fillDisc(
      random() * WIDTH,
      900 * (1 - altitude),
      1 + 2 * random() ** 3,
      altitude,
    );
  }
  for (const haloScale of [2.6, 1.9, 1.35]) {
    fillDisc(sun.x, sun.y, sun.radius * haloScale, 0.09);
  }
  fillDisc(sun.x, sun.y, sun.radius, 1);
}

function drawPeaks(drawing: Drawing): void {
  const {random, ground, sky, terrain} = drawing;
  const isDesert = terrain === 'desert';
  const roughness = isDesert ? 0 : 0.3;
  const baseY = HORIZON_Y + 160;
  const peaks = isDesert
    ? [
        [930, 310],
        [660, 450],
      ]
    : [
        [70, 420],
        [1010, 420],
        [470, 590],
      ];
  for (const [x, height] of peaks) {
    const summit: Vertex = [x, baseY - height];
    const traceSlope = (footX: number, slopeRoughness: Vertex): Vertex[] => [
      ...roughenLine(drawing, summit, [footX, baseY], slopeRoughness),
      [footX, baseY],
      [footX, HEIGHT],
    ];
    const left = traceSlope(x - height, [0, roughness]);
    const right = traceSlope(x + height, [0, roughness]).reverse();
    const spine = traceSlope(x + height * 0.3 * random(), [
      2.2 * roughness,
      0,
    ]).map(([spineX, y]): Vertex => {
      // Keeps the spine inside the outline near the summit.
      const maxOffset = 0.4 * (y - summit[1]);
      return [clamp(spineX, x - maxOffset, x + maxOffset), y];
    });
    const haze = mixColors(ground[1], sky[2], 0.7);
    setVerticalGradient(drawing, summit[1], baseY - 100, [
      mixColors(...ground, 0.55),
      haze,
    ]);
    fillPolygon(drawing, [...left, ...right]);
    setVerticalGradient(drawing, summit[1], baseY - 100, [
      mixColors(sky[2], sky[1], 0.3),
      haze,
    ]);
    fillPolygon(drawing, [...spine, ...right]);
  }
}

function drawHills(drawing: Drawing): void {
  drawRidge(drawing, HORIZON_Y + 10, 0.85);
  drawRidge(drawing, HORIZON_Y + 130, 0.62);
  drawRidge(drawing, HORIZON_Y + 280, 0.36);
}

function drawForeground(drawing: Drawing): void {
  drawRidge(drawing, HEIGHT - 120, 0);
  if (drawing.terrain === 'forest') {
    for (const [x, height] of [
      [50, 760],
      [200, 470],
      [900, 430],
      [1040, 680],
    ]) {
      drawPine(drawing, [x, HEIGHT - 70], height);
    }
  }
}

const PLANE_PAINTERS = {
  Sky: drawSky,
  Peaks: drawPeaks,
  Hills: drawHills,
  Foreground: drawForeground,
};

export type PlaneName = keyof typeof PLANE_PAINTERS;

/** Farthest first. */
export const PLANE_NAMES = Object.keys(PLANE_PAINTERS) as PlaneName[];

/** A 9:16 PNG file of the given planes. It is transparent where they draw nothing. */
export function drawLandscape(
  landscape: Landscape,
  planeNames = PLANE_NAMES,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  let state = landscape.seed;
  const drawing: Drawing = {
    ...landscape,
    context: canvas.getContext('2d', {willReadFrequently: true})!,
    random: () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647,
  };
  planeNames.forEach(name => PLANE_PAINTERS[name](drawing));
  return canvas.convertToBlob();
}
