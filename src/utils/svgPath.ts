interface Coordinates {
  x: number;
  y: number;
}

export const EMPTY_PATH = '';

export function createLinePath(points: readonly Coordinates[]): string {
  return points
    .map(
      ({x, y}, index) =>
        `${index === 0 ? 'M' : 'L'}${x.toFixed(2)} ${y.toFixed(2)}`,
    )
    .join('');
}

export function createCirclesPath(
  centers: readonly Coordinates[],
  radius: number,
): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return centers
    .map(
      ({x, y}) =>
        `${createLinePath([{x: x - radius, y}])}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`,
    )
    .join('');
}
