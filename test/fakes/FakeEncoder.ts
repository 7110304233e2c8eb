import {
  appendFileSync,
  copyFileSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import {samplePixel} from '../helpers/pixels';
import {readSurface} from '../helpers/skia';

/** Writes one line of JSON per frame: the colour of its centre pixel. */
export class FakeEncoder {
  supportsFormat = async () => true;

  async openPart(path) {
    writeFileSync(path, '');
    // A surface is read as late as the port allows, so a caller that reuses it too soon is found out.
    let pendingSurface;
    async function replacePendingSurface(surface) {
      if (pendingSurface) {
        appendFileSync(
          path,
          `${JSON.stringify(samplePixel(readSurface(pendingSurface)))}\n`,
        );
      }
      pendingSurface = surface;
    }
    return {
      addFrame: replacePendingSurface,
      finish: () => replacePendingSurface(undefined),
      abort: async () => undefined,
    };
  }

  async encodeSound(pcmPath, soundPath) {
    copyFileSync(pcmPath, soundPath);
  }

  async assembleParts(partPaths, _soundPath, outputPath) {
    writeFileSync(
      outputPath,
      partPaths.map(path => readFileSync(path, 'utf8')).join(''),
    );
  }
}

export function readEncodedColors(path) {
  return readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}
