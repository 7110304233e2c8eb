import type {Input, InputTrack} from 'mediabunny';
import type {SkiaApi} from '@/engine/render/types';
import type {DecoderPort, MediaInfo} from '@/services/ports/media';
import {PortError} from '@/services/ports/PortError';
import {createBitmapFrame, decodeBitmap, measureImage} from './bitmaps';
import {withPortErrors} from './errors';
import {getOriginSeconds, openInput, withInput} from './mediaInput';
import {openFile} from './opfs';
import {WebCodecsFrameSource} from './WebCodecsFrameSource';

function rejectAsUnsupported(error?: unknown): never {
  throw error instanceof PortError
    ? error
    : new PortError(
        'unsupportedMedia',
        'It is damaged, or it is not a picture, video or sound.',
      );
}

async function assertDecodable(track: InputTrack): Promise<void> {
  if (!(await track.canDecode())) {
    const codecName = (await track.getCodec())?.toUpperCase() ?? 'this kind of';
    throw new PortError(
      'unsupportedMedia',
      `This device can't decode ${codecName} ${track.type}.`,
    );
  }
}

async function probeTracks(input: Input): Promise<MediaInfo> {
  const video = await input.getPrimaryVideoTrack();
  const audio = await input.getPrimaryAudioTrack();
  const track = video ?? audio ?? rejectAsUnsupported();
  await assertDecodable(track);
  return {
    type: video ? 'video' : 'sound',
    width: (await video?.getDisplayWidth()) ?? 0,
    height: (await video?.getDisplayHeight()) ?? 0,
    durationUs: Math.round(
      ((await track.computeDuration()) - (await getOriginSeconds(input))) * 1e6,
    ),
    hasAudio: audio !== null,
  };
}

export function createDecoder(skia: SkiaApi): DecoderPort {
  return withPortErrors<DecoderPort>({
    async probeMedia(path) {
      const size = await measureImage(await openFile(path));
      return size
        ? {type: 'image', ...size, durationUs: null, hasAudio: false}
        : withInput(path, probeTracks).catch(rejectAsUnsupported);
    },

    async decodeImage(path, maxSide) {
      const bitmap =
        (await decodeBitmap(await openFile(path))) ?? rejectAsUnsupported();
      return createBitmapFrame(skia, bitmap, maxSide);
    },

    async openFrameSource(path, maxSide) {
      const input = await openInput(path);
      const track =
        (await input.getPrimaryVideoTrack().catch(rejectAsUnsupported)) ??
        rejectAsUnsupported();
      return new WebCodecsFrameSource(skia, input, track, maxSide);
    },
  });
}
