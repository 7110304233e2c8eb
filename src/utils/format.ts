/** Formats 75,400 ms as "1:15". */
export function formatDuration(durationMs: number): string {
  'worklet';
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Formats 2,100 ms as "0:02.10". */
export function formatTimecode(timeMs: number): string {
  'worklet';
  const centiseconds = Math.round(timeMs / 10);
  const fraction = String(centiseconds % 100).padStart(2, '0');
  return `${formatDuration(Math.floor(centiseconds / 100) * 1000)}.${fraction}`;
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatBytes(byteCount: number): string {
  return byteCount >= 1e9
    ? `${(byteCount / 1e9).toFixed(1)} GB`
    : `${Math.max(1, Math.round(byteCount / 1e6))} MB`;
}

/** Formats 0.5 as "50%". */
export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

export function formatDegrees(degrees: number): string {
  return `${Math.round(degrees)}°`;
}

export function formatPixels(pixels: number): string {
  return `${Math.round(pixels)} px`;
}
