export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return value < minimum ? minimum : value > maximum ? maximum : value;
}

export function lerp(from: number, to: number, progress: number): number {
  return from + (to - from) * progress;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function isNearlyInteger(value: number): boolean {
  return Math.abs(value - Math.round(value)) < 1e-5;
}
