import type {FormatOptions} from '@/services/export/exportFormat';
import type {VideoFormat} from '@/services/ports/media';
import type {RunningExport} from '@/store/exportStore';

export const CODEC_LABELS = {h264: 'H.264', hevc: 'HEVC'};

export function describeFormat({
  width,
  height,
  fps,
  codec,
}: VideoFormat): string {
  return `${width}×${height} · ${fps} fps · ${CODEC_LABELS[codec]}`;
}

/** Says how `format` falls short of what the user chose; empty when it does not. */
export function describeFallback(
  options: FormatOptions,
  format: VideoFormat | null | undefined,
): string {
  if (!format) {
    return '';
  }
  return [
    format.codec !== options.codec &&
      "This device can't encode HEVC, so the film is exported in H.264.",
    Math.min(format.width, format.height) < options.resolution &&
      `This device can encode it at ${format.width}×${format.height} at most.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeProgress({
  percent,
  remainingMs,
  lastPauseEvent,
}: RunningExport): string {
  if (lastPauseEvent === 'paused') {
    return 'Paused';
  }
  if (percent === 100) {
    return 'Finishing…';
  }
  if (remainingMs === null) {
    return 'Starting…';
  }
  const seconds = Math.max(1, Math.ceil(remainingMs / 1000));
  return seconds < 90
    ? `About ${seconds} s left`
    : `About ${Math.round(seconds / 60)} min left`;
}
