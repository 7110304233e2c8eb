import {VideoSampleSink} from 'mediabunny';
import {getPercentile} from '../../bench/measurement';
import {withInput} from '../../ports/mediaInput';
import {openFile} from '../../ports/opfs';
import {services, takeSelectedFiles} from '../environment';

export interface VideoReport {
  codec: string | null;
  width: number;
  height: number;
  frameCount: number;
  colorSpace: VideoColorSpaceInit;
  /** Base64 PNG files, in frame order. */
  pngFiles: string[];
}

/** Decodes the selected video with Chromium's own colour conversion, not the app's. Null `frameIndexes` means all. */
export async function inspectVideo(
  frameIndexes: number[] | null,
  outputWidth: number,
  outputHeight?: number,
): Promise<VideoReport> {
  const [file] = await takeSelectedFiles();
  return withInput(file.path!, async input => {
    const track = (await input.getPrimaryVideoTrack())!;
    const width = await track.getDisplayWidth();
    const height = await track.getDisplayHeight();
    const canvas = Object.assign(document.createElement('canvas'), {
      width: outputWidth,
      height: outputHeight ?? Math.round((outputWidth * height) / width),
    });
    const context = canvas.getContext('2d', {willReadFrequently: true})!;
    context.imageSmoothingQuality = 'high';
    const pngFiles: string[] = [];
    let frameCount = 0;
    for await (const sample of new VideoSampleSink(track).samples()) {
      if (frameIndexes === null || frameIndexes.includes(frameCount)) {
        const videoFrame = sample.toVideoFrame();
        const bitmap = await createImageBitmap(videoFrame);
        context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
        pngFiles.push(canvas.toDataURL().split(',')[1]);
        bitmap.close();
        videoFrame.close();
      }
      sample.close();
      frameCount++;
    }
    return {
      codec: await track.getCodec(),
      colorSpace: await track.getColorSpace(),
      width,
      height,
      frameCount,
      pngFiles,
    };
  });
}

/** Returns the film's card picture as a base64 PNG file. */
export async function getPoster(projectId: string): Promise<string> {
  const {skia} = services.ports.gpu;
  const uri = await services.thumbnails.getPosterUri(
    await services.projectStore.getProject(projectId),
  );
  return skia.Image.MakeImageFromEncoded(
    await skia.Data.fromURI(uri),
  )!.encodeToBase64();
}

export interface SoundReport {
  codec: string | null;
  sampleRate: number;
  channelCount: number;
  /** The times at which a sound starts after silence. */
  onsetTimesMs: number[];
  /** The median rate of upward crossings of the onset level. */
  frequencyHz: number;
}

const ONSET_LEVEL = 0.08;
const MIN_SILENCE_MS = 60;

/** Decodes the selected video's sound with Web Audio, not with the app's ports. Null when it has none. */
export async function inspectSound(): Promise<SoundReport | null> {
  const [file] = await takeSelectedFiles();
  const format = await withInput(file.path!, async input => {
    const track = await input.getPrimaryAudioTrack();
    return (
      track && {
        codec: await track.getCodec(),
        sampleRate: await track.getSampleRate(),
        channelCount: await track.getNumberOfChannels(),
      }
    );
  });
  if (!format) {
    return null;
  }
  const {sampleRate} = format;
  const buffer = await new OfflineAudioContext(
    1,
    1,
    sampleRate,
  ).decodeAudioData(await (await openFile(file.path!)).arrayBuffer());
  const onsetTimesMs: number[] = [];
  const periods: number[] = [];
  let lastLoudMs = -Infinity;
  let lastCrossingIndex = 0;
  buffer.getChannelData(0).forEach((value, index, values) => {
    const timeMs = (index * 1000) / sampleRate;
    if (Math.abs(value) > ONSET_LEVEL) {
      if (timeMs - lastLoudMs > MIN_SILENCE_MS) {
        onsetTimesMs.push(timeMs);
      }
      lastLoudMs = timeMs;
    }
    if (value > ONSET_LEVEL && values[index - 1] <= ONSET_LEVEL) {
      periods.push(index - lastCrossingIndex);
      lastCrossingIndex = index;
    }
  });
  return {
    ...format,
    onsetTimesMs,
    frequencyHz: sampleRate / getPercentile(periods, 50),
  };
}
