import {VideoSampleSink} from 'mediabunny';
import {withInput} from '../../ports/mediaInput';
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
