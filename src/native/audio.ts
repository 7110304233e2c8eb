import type {MediaAudio} from 'kinoply-media';
import type {AudioOutput, AudioPort} from '@/services/ports/media';
import {withPortErrors} from './errors';
import {toArrayBuffer} from './toArrayBuffer';

export function createAudio(audio: MediaAudio): AudioPort {
  return withPortErrors<AudioPort>({
    extractPcm: (path, pcmPath) => audio.extractPcm(path, pcmPath),
    stretchPcm: (pcmPath, outputPath, speed) =>
      audio.stretchPcm(pcmPath, outputPath, speed),
    openOutput() {
      const player = audio.openPlayer();
      return withPortErrors<AudioOutput>({
        enqueueSamples: samples =>
          player.enqueueSamples(toArrayBuffer(samples)),
        getPlayedUs: () => Math.round(player.getPlayedUs()),
        close: () => player.close(),
      });
    },
  });
}
