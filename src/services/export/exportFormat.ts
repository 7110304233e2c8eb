import {MAX_FPS, type Aspect} from '@/engine/film/constants';
import {getOutputSize} from '@/engine/film/frameSize';
import type {Project} from '@/engine/film/model';
import {FRAME_EPSILON, getFilmEndFrame} from '@/engine/film/time';
import type {Size} from '@/engine/geometry/rect';
import {BYTES_PER_PCM_FRAME, SAMPLE_RATE} from '@/engine/sound/pcmFormat';
import type {
  EncoderPort,
  VideoCodec,
  VideoFormat,
} from '@/services/ports/media';
import {UserError} from '@/utils/UserError';
import type {ExportDestination} from './Exporter';

/** The frame's short side, in pixels. */
export const RESOLUTIONS = [720, 1080, 2160] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

const MIN_EXPORT_FPS = 24;
const MACROBLOCK_SIZE = 16;
const H264_BITRATE_1080P30 = 12_000_000;
const HEVC_BITRATE_FACTOR = 0.65;

export interface FormatOptions {
  resolution: Resolution;
  fps: number;
  codec: VideoCodec;
  /** In bits per second. By default it follows from the size, rate and codec. */
  bitrate?: number;
}

function getDefaultBitrate(
  {width, height}: Size,
  fps: number,
  codec: VideoCodec,
): number {
  // Larger and more frequent frames are more redundant, so the bitrate grows sublinearly.
  const pixelRateRatio = (width * height * fps) / (1080 * 1920 * 30);
  return Math.round(
    H264_BITRATE_1080P30 *
      pixelRateRatio ** 0.8 *
      (codec === 'hevc' ? HEVC_BITRATE_FACTOR : 1),
  );
}

function alignToMacroblocks({width, height}: Size): Size {
  const align = (length: number): number =>
    Math.ceil(length / MACROBLOCK_SIZE) * MACROBLOCK_SIZE;
  return {width: align(width), height: align(height)};
}

/** The formats to try, best first: as requested, then H.264, then a multiple of 16, then a lower resolution. */
export function listCandidateFormats(
  aspect: Aspect,
  {resolution, fps, codec, bitrate}: FormatOptions,
): VideoFormat[] {
  if (!Number.isInteger(fps) || fps < MIN_EXPORT_FPS || fps > MAX_FPS) {
    throw new UserError(
      `The frame rate must be a whole number from ${MIN_EXPORT_FPS} to ${MAX_FPS}.`,
    );
  }
  const codecs: VideoCodec[] = codec === 'hevc' ? ['hevc', 'h264'] : ['h264'];
  return RESOLUTIONS.filter(shortSide => shortSide <= resolution)
    .reverse()
    .map(shortSide => getOutputSize(aspect, shortSide))
    .flatMap(size => [size, alignToMacroblocks(size)])
    .flatMap(size =>
      codecs.map(candidate => ({
        ...size,
        fps,
        codec: candidate,
        bitrate: bitrate ?? getDefaultBitrate(size, fps, candidate),
      })),
    );
}

export async function findSupportedFormat(
  encoder: EncoderPort,
  aspect: Aspect,
  options: FormatOptions,
): Promise<VideoFormat | undefined> {
  for (const format of listCandidateFormats(aspect, options)) {
    if (await encoder.supportsFormat(format)) {
      return format;
    }
  }
  return undefined;
}

export function getExportFrameCount(project: Project, fps: number): number {
  return Math.ceil(
    (getFilmEndFrame(project) * fps) / project.fps - FRAME_EPSILON,
  );
}

export function estimateExportBytes(
  format: VideoFormat,
  durationMs: number,
): number {
  return Math.ceil((format.bitrate * durationMs) / 8000);
}

/** The parts, the mixed sound, the joined file and any copy in Photos exist at the same time. */
export function estimateRequiredBytes(
  format: VideoFormat,
  durationMs: number,
  destination: ExportDestination,
): number {
  const pcmBytes = (durationMs / 1000) * SAMPLE_RATE * BYTES_PER_PCM_FRAME;
  return (
    estimateExportBytes(format, durationMs) *
      (destination === 'photos' ? 3 : 2) +
    pcmBytes
  );
}
